import { moving, standing } from '@kilopaw/rules/testing';

import { aRecordingPhone, HOURS, MINUTES } from '@/test/support/recording';

const WITH_A_TRAFFIC_LIGHT = [moving(1000), standing(90), moving(1000)];

async function withAutoPause() {
  const phone = await aRecordingPhone();
  await phone.services.recorder.preferences.update({ autoPause: true });
  return phone;
}

async function waitingAtALight() {
  const phone = await withAutoPause();
  await phone.go();
  await phone.advance(60, 1);
  phone.standIns.location.set({ isStanding: true });
  await phone.advance(30, 1);
  return phone;
}

it('is off until turned on', async () => {
  const phone = await aRecordingPhone();

  await phone.goAlong(WITH_A_TRAFFIC_LIGHT, { batchSize: 1 });

  expect(phone.live().activeSeconds).toBe(690);
});

it('stays on after a restart', async () => {
  const phone = await withAutoPause();

  await phone.restart();

  expect(phone.services.recorder.preferences.store.getState().autoPause).toBe(true);
});

it('stops the clock for all but a few seconds of a traffic light', async () => {
  const phone = await withAutoPause();

  await phone.goAlong(WITH_A_TRAFFIC_LIGHT, { batchSize: 1 });

  expect(Math.abs(phone.live().activeSeconds - 600)).toBeLessThanOrEqual(5);
});

it('loses no distance at a traffic light', async () => {
  const phone = await withAutoPause();

  await phone.goAlong(WITH_A_TRAFFIC_LIGHT, { batchSize: 1 });

  expect(phone.live().meters).toBe(2000);
});

it('loses under 1% over five lights with noisy fixes and no reported speed', async () => {
  const [automatic, plain] = [await withAutoPause(), await aRecordingPhone()];
  const legs = Array.from({ length: 5 }, () => [moving(400), standing(60), moving(100)]).flat();
  const feed = { batchSize: 1, noiseMeters: 1, reportedSpeed: 'none' } as const;

  await automatic.goAlong(legs, feed);
  await plain.goAlong(legs, feed);

  expect(automatic.live().activeSeconds).toBeLessThan(plain.live().activeSeconds - 200);
  expect(automatic.live().meters).toBeGreaterThan(plain.live().meters * 0.99);
});

it('shows the same after a kill as before it', async () => {
  const phone = await withAutoPause();
  await phone.goAlong(WITH_A_TRAFFIC_LIGHT, { batchSize: 1, noiseMeters: 2 });
  const before = phone.live();

  await phone.restart();

  expect(phone.live()).toEqual(before);
});

it.each(['weak', 'lost'] as const)('does not pause for a %s signal', async (signal) => {
  const phone = await withAutoPause();
  await phone.go();
  await phone.advance(60, 1);

  phone.standIns.location.set({ signal, isStanding: true });
  await phone.advance(2 * MINUTES, 1);

  expect(phone.live().pausedBy).toBeNull();
});

it('resumes when the signal gets too weak to tell', async () => {
  const phone = await waitingAtALight();

  phone.standIns.location.set({ signal: 'weak', isStanding: false });
  await phone.advance(30, 1);

  expect(phone.live().pausedBy).toBeNull();
});

it('does not end a pause that the runner made', async () => {
  const phone = await waitingAtALight();
  await phone.pause();

  phone.standIns.location.set({ isStanding: false });
  await phone.advance(30, 1);

  expect(phone.live().pausedBy).toBe('runner');
});

it('lets a runner who is still standing resume', async () => {
  const phone = await waitingAtALight();

  await phone.resume();
  await phone.advance(30, 1);

  expect(phone.live().pausedBy).toBeNull();
});

it('does not resume for a walk hours after the app died', async () => {
  const phone = await waitingAtALight();
  phone.kill();
  await phone.advance(3 * HOURS, 1 * HOURS);
  await phone.open();

  phone.standIns.location.set({ isStanding: false });
  await phone.advance(30, 1);

  expect(phone.live().pausedBy).toBe('recovery');
});
