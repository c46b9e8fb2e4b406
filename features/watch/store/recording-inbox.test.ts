import { fixesAlong, moving, PET_ID, USER_ID } from '@kilopaw/rules/testing';

import { userKey } from '@/features/auth/utils/user-key';
import { aRecordingMessage } from '@/test/support/watch-builders';
import { aPhoneWithWatch } from '@/test/support/watch-phone';

import { writeMessage } from '../protocol/messages';

const FIVE_KM = writeMessage(aRecordingMessage({}, { ownerId: USER_ID, petId: PET_ID }), 0);

/** The watch holds a finished 5 km run, and the phone has heard nothing of it. */
async function afterRunningWithoutPhone() {
  const pair = await aPhoneWithWatch();
  await pair.disconnect();
  await pair.startOn('watch');
  await pair.run(5);
  await pair.press('stop', 'watch');
  return pair;
}

/** Both recorded a run and lost each other after 1 km. The phone has 3 km and the watch 3.15. */
async function afterLosingEachOther() {
  const pair = await aPhoneWithWatch();
  pair.watch.setSpeed(3.5);
  await pair.startOn('phone');
  await pair.run(1);
  await pair.disconnect();
  await pair.run(2);
  await pair.press('stop', 'watch');
  await pair.press('stop', 'phone');
  return pair;
}

describe('a run on the watch alone', () => {
  it('counts once, with the watch tag', async () => {
    const pair = await afterRunningWithoutPhone();

    await pair.connect();

    const { runs, user } = pair.phone.onServer();
    expect(runs).toMatchObject([{ source: 'watch', counted: true, petId: PET_ID, hasRoute: true }]);
    expect(user).toMatchObject({ totalMeters: 5000, gems: 50 });
  });

  it('leaves the watch once the phone has stored it, even offline', async () => {
    const pair = await afterRunningWithoutPhone();
    pair.phone.standIns.network.setOffline(true);

    await pair.connect();
    await pair.phone.restart();

    expect(pair.runsWaitingOnWatch()).toBe(0);
    expect(pair.phone.view().runs).toMatchObject([{ meters: 5000, syncState: 'pending' }]);
  });

  it('is collected at the next start if it arrives while the app is closed', async () => {
    const pair = await afterRunningWithoutPhone();
    pair.phone.kill();
    await pair.connect();
    await pair.disconnect();

    await pair.phone.open();

    expect(pair.phone.onServer().user.totalMeters).toBe(5000);
  });

  describe('that reaches a full phone', () => {
    async function afterFailingToStoreIt() {
      const pair = await afterRunningWithoutPhone();
      vi.spyOn(console, 'warn').mockImplementation(() => {});
      pair.phone.standIns.network.setOffline(true);
      pair.phone.standIns.storage.setFull(true);
      await pair.connect();
      await pair.phone.services.watch.refresh();
      return pair;
    }

    it('stays on the watch', async () => {
      const pair = await afterFailingToStoreIt();

      expect(pair.runsWaitingOnWatch()).toBe(1);
    });

    it('leaves the watch once the phone has room', async () => {
      const { phone, runsWaitingOnWatch } = await afterFailingToStoreIt();
      phone.standIns.storage.setFull(false);

      await phone.services.watch.refresh();
      await phone.settle();

      expect(runsWaitingOnWatch()).toBe(0);
    });
  });

  describe('that arrives while a guest is signed in', () => {
    async function afterItArrived() {
      const { phone, connect } = await afterRunningWithoutPhone();
      await phone.services.auth.signOut();
      await phone.signIn('guest');
      await connect();
      return phone;
    }

    it('is not shown to the guest', async () => {
      const phone = await afterItArrived();

      expect(phone.view().runs).toEqual([]);
    });

    it('goes to its owner at their next sign-in', async () => {
      const phone = await afterItArrived();

      await phone.services.auth.signOut();
      await phone.signIn();

      expect(phone.onServer().user.totalMeters).toBe(5000);
    });
  });

  it('is erased from both devices when its account has been deleted', async () => {
    const pair = await afterRunningWithoutPhone();
    await pair.phone.services.sync.deleteAccount();

    await pair.connect();

    expect(pair.runsWaitingOnWatch()).toBe(0);
    expect(await pair.phone.standIns.storage.keysStartingWith(userKey(USER_ID, ''))).toEqual([]);
  });

  it.each([
    ['our own watch app', 'app.kilopaw.watch'],
    ['another app', 'com.strava'],
  ])('counts once when %s also wrote it to the health store', async (_writer, sourceId) => {
    const { phone, connect } = await afterRunningWithoutPhone();
    await connect();
    const endedAt = phone.standIns.clock.now();
    const startedAt = endedAt - 1_500_000;
    phone.standIns.health.addWorkout({ sourceId, startedAt, endedAt, meters: 5020 });

    await phone.services.healthImport.turnOn();
    await phone.services.healthImport.check();
    await phone.settle();

    expect(phone.onServer().user).toMatchObject({ healthImport: true, totalMeters: 5000 });
  });
});

describe('a run on both', () => {
  it('keeps recording on both through a disconnect, and merges without summing', async () => {
    const pair = await afterLosingEachOther();
    expect(pair.phone.view().user.totalMeters).toBeCloseTo(3000, -2);

    await pair.connect();

    expect(pair.phone.view().runs).toMatchObject([{ source: 'watch', meters: 3150 }]);
  });

  it("takes the phone's distance when it is longer, and the watch's heart rate", async () => {
    const pair = await aPhoneWithWatch();
    pair.watch.setSpeed(3);
    await pair.startOn('watch');
    await pair.run(2);

    await pair.press('stop', 'phone');

    expect(pair.phone.view().runs).toMatchObject([{ source: 'phone', avgHeartRate: 144 }]);
  });

  it("merges when the phone's recording is uploaded first", async () => {
    const pair = await afterLosingEachOther();
    await pair.leaveSummary();

    await pair.connect();

    expect(pair.phone.onServer().runs).toMatchObject([{ meters: 3150, gemsAwarded: 31 }]);
  });

  it("merges when the watch's recording arrives before the phone has finished its own", async () => {
    const pair = await aPhoneWithWatch();
    pair.watch.setSpeed(3.5);
    await pair.startOn('phone');
    await pair.run(3);
    pair.phone.kill();
    await pair.press('stop', 'watch');

    await pair.phone.open();
    await pair.leaveSummary();

    const recordedBy = expect.arrayContaining(['phone', 'watch']);
    expect(pair.phone.onServer().runs).toMatchObject([{ meters: 3150, recordedBy }]);
  });

  it('is a whole marathon when the phone dies at 25 km', async () => {
    const pair = await aPhoneWithWatch();
    const { location, clock } = pair.phone.standIns;
    const phoneFixes = fixesAlong([moving(25_000)], { startedAt: clock.now() });
    location.set({ recording: { startedAt: clock.now(), pauses: [], fixes: phoneFixes } });
    await pair.startOn('phone');
    await pair.run(25);
    pair.phone.kill();
    await pair.run(17.2);
    await pair.press('stop', 'watch');

    await pair.phone.open();
    await pair.leaveSummary();

    const { runs, badges } = pair.phone.onServer();
    expect(runs).toMatchObject([{ source: 'watch', meters: 42_200, activeSeconds: 12_660 }]);
    expect(badges.map((badge) => badge.code)).toContain('marathon');
  });

  it.each([
    ['online', false],
    ['offline', true],
  ])("stays discarded when the watch's copy arrives later, %s", async (_network, isOffline) => {
    const pair = await afterLosingEachOther();
    const { phone } = pair;
    phone.standIns.network.setOffline(isOffline);
    await phone.services.recorder.discard();
    await phone.settle();

    await pair.connect();
    expect(phone.view().runs).toEqual([]);

    phone.standIns.network.setOffline(false);
    await phone.settle();
    expect(phone.onServer().runs).toEqual([]);
    expect(pair.runsWaitingOnWatch()).toBe(0);
  });

  it('uploads nothing while Summary can still discard it', async () => {
    const pair = await afterLosingEachOther();

    await pair.connect();

    expect(pair.phone.onServer().runs).toEqual([]);
  });
});

describe('the inbox', () => {
  it('counts a repeated transfer once', async () => {
    const { phone, watch } = await aPhoneWithWatch();
    watch.deliverToInbox('run.json', FIVE_KM);
    await phone.settle();

    watch.deliverToInbox('run.json', FIVE_KM);
    await phone.settle();

    expect(phone.onServer().user).toMatchObject({ totalMeters: 5000, gems: 50 });
    expect(await watch.listInbox()).toEqual([]);
  });

  it('answers a repeated transfer, in case its first receipt was lost', async () => {
    const pair = await afterRunningWithoutPhone();
    const publish = vi.spyOn(pair.watch, 'publish').mockResolvedValue();
    await pair.connect();
    await pair.disconnect();
    await pair.phone.restart();
    publish.mockRestore();

    await pair.connect();

    expect(pair.runsWaitingOnWatch()).toBe(0);
  });

  it.each([
    ['malformed', FIVE_KM.slice(0, 500)],
    ['newer', '{"version":2,"type":"recording"}'],
  ])('keeps a %s recording, and collects the next', async (inboxProblem, text) => {
    const { phone, watch } = await aPhoneWithWatch();

    watch.deliverToInbox('unreadable.json', text);
    watch.deliverToInbox('run.json', FIVE_KM);
    await phone.settle();

    expect(phone.onServer().user.totalMeters).toBe(5000);
    expect(await watch.listInbox()).toEqual(['unreadable.json']);
    expect(phone.services.watch.store.getState()).toMatchObject({ inboxProblem });
  });
});
