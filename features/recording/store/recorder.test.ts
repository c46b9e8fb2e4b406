import { stretchesOf } from '@kilopaw/rules';
import { anId, aPet, moving, PET_ID, standing } from '@kilopaw/rules/testing';

import { aRecordingPhone, MINUTES } from '@/test/support/recording';

describe('an outdoor run', () => {
  it('reaches the server with its distance, time and route', async () => {
    const phone = await aRecordingPhone();

    await phone.goAlong([moving(5000)]);

    expect(await phone.finish()).toMatchObject({
      meters: 5000,
      activeSeconds: 1500,
      hasRoute: true,
    });
  });

  it('starts once when Go is pressed twice', async () => {
    const phone = await aRecordingPhone();

    await Promise.all([phone.go(), phone.go()]);

    expect(phone.bufferKeys().filter((key) => key.endsWith('header'))).toHaveLength(1);
  });

  it('does not start when the system refuses location', async () => {
    const phone = await aRecordingPhone();
    phone.standIns.location.set({ access: 'denied' });

    await expect(phone.go()).rejects.toThrow();

    expect(phone.live()).toBeNull();
  });

  it('goes to the pet that was active at Go', async () => {
    const other = aPet({ id: anId(), name: 'Miso' });
    const phone = await aRecordingPhone({ account: { pets: [other, aPet()] } });
    await phone.goAlong([moving(1000)]);

    await phone.services.sync.updateSettings({ activePetId: other.id });

    expect((await phone.finish()).petId).toBe(PET_ID);
  });

  it('leaves no buffer after Stop', async () => {
    const phone = await aRecordingPhone();
    await phone.goAlong([moving(1000)]);

    await phone.stop();

    expect(phone.bufferKeys()).toEqual([]);
  });

  it('switches the GPS off at Stop', async () => {
    const phone = await aRecordingPhone();
    await phone.goAlong([moving(1000)]);

    await phone.stop();

    expect(phone.standIns.location.isStarted()).toBe(false);
  });

  it('measures a noisy 20 km the same to the metre live, on Summary and on the server', async () => {
    const phone = await aRecordingPhone();
    await phone.goAlong([moving(20_000)], { noiseMeters: 3 });
    const liveMeters = phone.live().meters;

    await phone.stop();
    const summaryMeters = phone.view().runs[0].meters;
    const serverMeters = (await phone.finish()).meters;

    expect([summaryMeters, serverMeters]).toEqual([liveMeters, liveMeters]);
  });

  it.each([
    ['15 minutes at 30 km/h', [moving(7500, 30 / 3.6)]],
    ['10 minutes at 90 km/h and 15 parked', [moving(15_000, 25), standing(15 * MINUTES)]],
  ])('leaves out %s, and notes the ride', async (_name, ride) => {
    const phone = await aRecordingPhone();
    await phone.goAlong([moving(5000), ...ride]);

    const run = await phone.finish();

    expect(Math.abs(run.meters - 5000)).toBeLessThanOrEqual(100);
    expect(run.rideMeters).toBeGreaterThan(7000);
  });
});

describe('the signal', () => {
  it('is weak when accuracy is worse than 30 m', async () => {
    const phone = await aRecordingPhone();

    await phone.goAlong([moving(100)], { acc: 31 });

    expect(phone.live().sensor).toBe('weak');
  });

  it('is good at 30 m', async () => {
    const phone = await aRecordingPhone();

    await phone.goAlong([moving(100)], { acc: 30 });

    expect(phone.live().sensor).toBe('good');
  });

  it('is weak after ten minutes without a fix, and the run stays open', async () => {
    const phone = await aRecordingPhone();
    await phone.goAlong([moving(1000)]);

    await phone.advance(10 * MINUTES);
    phone.services.recorder.tick();

    expect(phone.live()).toMatchObject({ sensor: 'weak', pausedBy: null, activeSeconds: 900 });
  });

  it('credits the straight line across ten minutes without a fix', async () => {
    const phone = await aRecordingPhone();

    await phone.goAlong([moving(1000), { ...moving(2000), hasSignal: false }, moving(1000)]);

    expect(phone.live().meters).toBe(4000);
  });

  it('gives the same distance as single fixes and in batches of a minute', async () => {
    const [single, batched] = [await aRecordingPhone(), await aRecordingPhone()];

    await single.goAlong([moving(5000)], { noiseMeters: 2, batchSize: 1 });
    await batched.goAlong([moving(5000)], { noiseMeters: 2, batchSize: 60 });

    expect(batched.live().meters).toBe(single.live().meters);
  });

  it('ignores a first fix that is an hour old and 3 km away', async () => {
    const phone = await aRecordingPhone();
    const withStaleFix = (fixes) => [
      { ...fixes[0], lat: fixes[0].lat - 0.027, t: fixes[0].t - 3_600_000 },
      ...fixes,
    ];

    await phone.goAlong([moving(5000)], { alter: withStaleFix });

    expect(phone.live().meters).toBe(5000);
  });

  it('loses no distance to one fix dated tomorrow', async () => {
    const phone = await aRecordingPhone();
    const withFutureFix = (fixes) => fixes.with(25, { ...fixes[25], t: fixes[25].t + 86_400_000 });

    await phone.goAlong([moving(1000)], { alter: withFutureFix });

    expect(phone.live().meters).toBeCloseTo(1000, -2);
  });
});

describe('a pause', () => {
  async function oneKilometreEitherSideOfAPause() {
    const phone = await aRecordingPhone();
    await phone.go();
    await phone.advance(300);
    await phone.pause();
    await phone.advance(150);
    await phone.resume();
    await phone.advance(300);
    return phone;
  }

  it('leaves out the 500 m and the time in between', async () => {
    const phone = await oneKilometreEitherSideOfAPause();

    expect(await phone.finish()).toMatchObject({ meters: 2000, activeSeconds: 600 });
  });

  it('leaves a gap in the line', async () => {
    const phone = await oneKilometreEitherSideOfAPause();

    const route = await phone.services.sync.loadRoute((await phone.finish()).id);

    expect(stretchesOf(route)).toHaveLength(2);
  });

  it('is where a run ends if it is stopped while paused', async () => {
    const phone = await aRecordingPhone({ now: '2026-07-01T08:00:00.000Z' });
    await phone.goAlong([moving(1000)]);
    await phone.pause();

    await phone.advance(20 * MINUTES, 60);

    expect((await phone.finish()).endedAt).toBe('2026-07-01T08:05:00.000Z');
  });
});

describe('a command that arrives a minute late', () => {
  const aMinuteAgo = (phone) => ({ at: phone.standIns.clock.now() - 60_000, by: 'watch' as const });

  it.each(['pause', 'stop'] as const)('takes back what followed a %s', async (control) => {
    const phone = await aRecordingPhone();
    await phone.goAlong([moving(1200)]);

    await phone.services.recorder[control](aMinuteAgo(phone));

    expect(await phone.finish()).toMatchObject({ meters: 1000, activeSeconds: 300 });
  });

  it('brings back what followed a resume, also after a kill', async () => {
    const phone = await aRecordingPhone();
    await phone.go();
    await phone.advance(300);
    await phone.pause();
    await phone.advance(120);

    await phone.services.recorder.resume(aMinuteAgo(phone));
    await phone.restart();

    expect(phone.live()).toMatchObject({ meters: 1200, activeSeconds: 360 });
  });
});

describe('a clock set back ten minutes, five minutes into a run', () => {
  async function afterTheChange() {
    const phone = await aRecordingPhone();
    await phone.go();
    await phone.advance(5 * MINUTES);
    phone.standIns.clock.setBack(600_000);
    return phone;
  }

  it('costs no time or distance', async () => {
    const phone = await afterTheChange();

    await phone.advance(25 * MINUTES);

    expect(await phone.finish()).toMatchObject({
      activeSeconds: 1800,
      meters: 6000,
      counted: true,
    });
  });

  it('is remembered across a kill', async () => {
    const phone = await afterTheChange();
    await phone.advance(20 * MINUTES);

    phone.kill();
    await phone.advance(5 * MINUTES);
    await phone.open();

    expect(phone.live().activeSeconds).toBe(1800);
  });
});

describe('Summary', () => {
  it('holds the upload back', async () => {
    const phone = await aRecordingPhone();
    await phone.goAlong([moving(1000)]);

    await phone.stop();
    await phone.services.sync.refresh();

    expect(phone.onServer().runs).toEqual([]);
  });

  it('discards a run for good', async () => {
    const phone = await aRecordingPhone();
    await phone.goAlong([moving(1000)]);
    await phone.stop();

    await phone.services.recorder.discard();
    await phone.restart();

    expect([...phone.view().runs, ...phone.onServer().runs]).toEqual([]);
  });
});

describe('a sign-in that expires in mid-run', () => {
  async function expiredAfterOneKilometre() {
    const phone = await aRecordingPhone();
    await phone.go();
    await phone.advance(300);
    phone.server.expireSessions();
    await phone.services.sync.refresh();
    return phone;
  }

  it('does not interrupt the run, even across a kill', async () => {
    const phone = await expiredAfterOneKilometre();

    await phone.restart();
    await phone.advance(300);

    expect(phone.live()).toMatchObject({ meters: 2000, pausedBy: null });
  });

  it('uploads the run at the next sign-in', async () => {
    const phone = await expiredAfterOneKilometre();
    await phone.finish();

    await phone.signIn();

    expect(phone.onServer().runs).toMatchObject([{ meters: 1000 }]);
  });
});
