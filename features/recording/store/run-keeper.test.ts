import { moving } from '@kilopaw/rules/testing';

import { aRecordingPhone, HOURS, MINUTES, type RecordingPhone } from '@/test/support/recording';

async function oneKilometreIn() {
  const phone = await aRecordingPhone();
  await phone.go();
  await phone.advance(5 * MINUTES);
  return phone;
}

async function leaveDead(phone: RecordingPhone, seconds: number) {
  phone.kill();
  await phone.advance(seconds, 10 * MINUTES);
  await phone.open();
}

describe('a kill', () => {
  it('reopens into the run, still going', async () => {
    const phone = await oneKilometreIn();
    const before = phone.live();

    await phone.restart();

    expect(phone.live()).toEqual(before);
  });

  it('reopens paused an hour after a pause, and ends as one run of 3 km', async () => {
    const phone = await oneKilometreIn();
    await phone.advance(5 * MINUTES);
    await phone.pause();

    await leaveDead(phone, 1 * HOURS);
    expect(phone.live().pausedBy).toBe('runner');
    await phone.advance(5);
    await phone.resume();
    await phone.advance(5 * MINUTES);
    await phone.finish();

    expect(phone.onServer().runs).toMatchObject([{ meters: 3000 }]);
  });

  it('gives 3 km in 18 minutes when an unpaused run is reopened the next day', async () => {
    const phone = await aRecordingPhone();
    await phone.goAlong([moving(3000, 3000 / 1080)]);

    await leaveDead(phone, 24 * HOURS);

    expect(await phone.finish()).toMatchObject({ meters: 3000, activeSeconds: 1080 });
  });

  it.each([
    [10, null],
    [11, 'recovery'],
  ])('of %i minutes leaves the run paused by %s', async (minutes, pausedBy) => {
    const phone = await oneKilometreIn();

    await leaveDead(phone, minutes * MINUTES);

    expect(phone.live().pausedBy).toBe(pausedBy);
  });

  it('does not take a long tunnel for time spent dead', async () => {
    const phone = await oneKilometreIn();
    phone.standIns.location.set({ signal: 'lost' });
    await phone.advance(15 * MINUTES, 60);
    phone.services.recorder.tick();
    await phone.settle();

    await phone.restart();

    expect(phone.live().pausedBy).toBeNull();
  });

  it('resumes all of eight hours from a store that cannot read a value over 2 MB', async () => {
    const phone = await aRecordingPhone();
    await phone.goAlong([moving(72_000, 2.5)], { batchSize: 60 });

    await phone.restart();

    expect(await phone.finish()).toMatchObject({ meters: 72_000, activeSeconds: 8 * HOURS });
  });

  it('between Stop and Done keeps the run, once', async () => {
    const phone = await oneKilometreIn();
    await phone.stop();

    await phone.restart();

    expect(phone.onServer().runs).toMatchObject([{ meters: 1000 }]);
  });

  it.each([1, 2, 3, 4, 5, 6])('at storage change %i of Stop keeps the run, once', async (fatal) => {
    const phone = await oneKilometreIn();
    killAtStorageChange(phone, fatal);
    void phone.stop();
    await phone.settle();

    vi.restoreAllMocks();
    await phone.restart();
    await phone.finish();

    expect(phone.onServer().runs).toMatchObject([{ meters: 1000 }]);
  });

  it('costs a damaged chunk only its own fixes', async () => {
    const phone = await aRecordingPhone();
    await phone.goAlong([moving(1000)]);
    phone.disk.values.set(phone.bufferKeys()[3], '[{"type":"fi');

    await phone.restart();

    expect(phone.live().meters).toBe(1000);
  });

  it('says so when the permission went with it', async () => {
    const phone = await oneKilometreIn();
    phone.standIns.location.set({ access: 'denied' });

    await phone.restart();

    expect(phone.live()).toMatchObject({ sensor: 'blocked', meters: 1000 });
  });

  it('never shows the run to another account', async () => {
    const phone = await oneKilometreIn();
    await phone.services.auth.signOut();
    await phone.restart();

    await phone.signIn('someone else');

    expect(phone.live()).toBeNull();
  });
});

describe('a headless start', () => {
  it('keeps the fixes that woke it', async () => {
    const phone = await oneKilometreIn();
    phone.kill();
    phone.standIns.lifecycle.setForeground(false);

    const opening = phone.open();
    phone.standIns.clock.advance(60_000);
    await opening;
    await phone.restart();

    expect(phone.live().meters).toBe(1200);
  });

  it('starts the GPS again only once the app is in front', async () => {
    const phone = await oneKilometreIn();
    const start = vi.spyOn(phone.standIns.location, 'start');
    phone.standIns.lifecycle.setForeground(false);
    await phone.restart();
    expect(start).not.toHaveBeenCalled();

    phone.standIns.lifecycle.setForeground(true);
    await phone.settle();

    expect(start).toHaveBeenCalledOnce();
  });

  it('switches off a GPS that has no run', async () => {
    const phone = await aRecordingPhone();
    await phone.standIns.location.start();

    await phone.restart();

    expect(phone.standIns.location.isStarted()).toBe(false);
  });
});

describe('a run that reopens paused in a pocket', () => {
  async function afterBeingDeadFor(seconds: number) {
    const phone = await oneKilometreIn();
    phone.standIns.lifecycle.setForeground(false);
    await leaveDead(phone, seconds);
    await phone.advance(1);
    return phone;
  }

  it('carries on from there if the runner is still running', async () => {
    const phone = await afterBeingDeadFor(11 * MINUTES);

    await phone.advance(10 * MINUTES);

    expect(await phone.finish()).toMatchObject({ meters: 3000, activeSeconds: 15 * MINUTES });
  });

  it('stays paused for a walk', async () => {
    const phone = await afterBeingDeadFor(11 * MINUTES);
    phone.standIns.location.set({ secondsPerKm: 12 * MINUTES });

    await phone.advance(10 * MINUTES);

    expect(phone.live().pausedBy).toBe('recovery');
  });

  it('stays paused after more than an hour', async () => {
    const phone = await afterBeingDeadFor(61 * MINUTES);

    await phone.advance(10 * MINUTES);

    expect(phone.live().pausedBy).toBe('recovery');
  });
});

it('saves a run that is under way at a sign-out for its owner, even with full storage', async () => {
  const phone = await oneKilometreIn();
  phone.standIns.storage.setFull(true);
  await phone.advance(5 * MINUTES);

  await phone.services.auth.signOut();
  await phone.signIn();

  expect(phone.onServer().runs).toMatchObject([{ meters: 2000 }]);
});

describe('whoever signs in next', () => {
  async function changeAccount(phone: RecordingPhone) {
    await phone.services.auth.signOut();
    await phone.signIn('someone else');
  }

  it('does not see a run that was under way', async () => {
    const phone = await oneKilometreIn();

    await changeAccount(phone);
    await phone.advance(5);

    expect(phone.live()).toBeNull();
  });

  it('does not see a Summary that was open', async () => {
    const phone = await oneKilometreIn();
    await phone.stop();

    await changeAccount(phone);

    expect(phone.state().finished).toBeNull();
  });
});

describe('full storage', () => {
  async function fullForTheSecondKilometre() {
    const phone = await oneKilometreIn();
    phone.standIns.storage.setFull(true);
    await phone.advance(5 * MINUTES);
    return phone;
  }

  it('is reported while recording goes on', async () => {
    const phone = await fullForTheSecondKilometre();

    expect(phone.state()).toMatchObject({ isStorageFailing: true, live: { meters: 2000 } });
  });

  it('gets all that it missed once it has room', async () => {
    const phone = await fullForTheSecondKilometre();
    await phone.pause();
    phone.standIns.storage.setFull(false);
    await phone.advance(1);

    await phone.restart();

    expect(phone.live()).toMatchObject({ meters: 2000, pausedBy: 'runner' });
  });

  it('does not keep the whole run from the server', async () => {
    const phone = await fullForTheSecondKilometre();

    expect((await phone.finish()).meters).toBe(2000);
  });

  it('is tried again at Done', async () => {
    const phone = await fullForTheSecondKilometre();
    phone.standIns.network.setOffline(true);
    await phone.stop();
    phone.standIns.storage.setFull(false);

    await phone.services.recorder.keep();
    await phone.restart();

    expect(phone.view().runs).toMatchObject([{ meters: 2000, syncState: 'pending' }]);
  });

  it('does not bring back a run that was discarded', async () => {
    const phone = await fullForTheSecondKilometre();
    await phone.stop();

    await phone.services.recorder.discard();
    await phone.restart();

    expect(phone.live()).toBeNull();
  });
});

function killAtStorageChange(phone: RecordingPhone, fatal: number) {
  const { storage } = phone.standIns;
  let count = 0;
  for (const method of ['set', 'remove'] as const) {
    const change: (...args: unknown[]) => Promise<void> = storage[method];
    vi.spyOn(storage, method).mockImplementation((...args: unknown[]) => {
      count += 1;
      if (count < fatal) return change(...args);
      phone.kill();
      return new Promise(() => {});
    });
  }
}
