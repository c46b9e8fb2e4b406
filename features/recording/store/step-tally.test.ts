import { aRecordingPhone, HOURS, MINUTES, type RecordingPhone } from '@/test/support/recording';

async function onATreadmill(stepsPerMinute = 0) {
  const phone = await aRecordingPhone();
  phone.standIns.steps.set({ stepsPerMinute });
  await phone.go('indoor');
  return phone;
}

async function take(phone: RecordingPhone, steps: number) {
  await phone.advance(Math.ceil(steps / 3), 60);
  phone.standIns.steps.add(steps);
  await phone.settle();
}

it('makes 5,000 m with no route of 6,410 steps', async () => {
  const phone = await onATreadmill();

  await take(phone, 6410);

  expect(await phone.finish()).toMatchObject({ meters: 5000, strideMeters: 0.78, hasRoute: false });
});

it('leaves out the 400 steps of a pause', async () => {
  const phone = await onATreadmill();

  await take(phone, 1000);
  await phone.pause();
  await take(phone, 400);
  await phone.resume();
  await take(phone, 1000);

  expect(phone.live().meters).toBe(1560);
});

it('counts on when the pedometer restarts', async () => {
  const phone = await onATreadmill();

  for (const steps of [100, 100, 100]) await take(phone, steps);
  phone.standIns.steps.restartCounter();
  await take(phone, 50);

  expect(phone.live().steps).toBe(350);
});

it('counts the steps taken with the screen locked', async () => {
  const phone = await onATreadmill();

  await take(phone, 2000);
  phone.standIns.steps.set({ isScreenLocked: true });
  await take(phone, 2000);
  phone.standIns.steps.set({ isScreenLocked: false });
  await take(phone, 2410);

  expect(phone.live().steps).toBe(6410);
});

it('sorts unreported steps around a pause made while the screen is locked', async () => {
  const phone = await onATreadmill();
  phone.standIns.steps.set({ isScreenLocked: true });

  await take(phone, 1000);
  await phone.pause();
  await take(phone, 400);
  await phone.resume();
  await take(phone, 1000);

  expect((await phone.finish()).steps).toBe(2000);
});

it('keeps half an hour of running during which the app was dead', async () => {
  const phone = await onATreadmill(170);

  phone.kill();
  await phone.advance(30 * MINUTES, 20);
  await phone.open();

  expect(phone.live()).toMatchObject({ steps: 5100, activeSeconds: 1800, pausedBy: null });
});

it('ends at the last running step when reopened after a day of pottering about', async () => {
  const phone = await onATreadmill(170);
  phone.kill();
  await phone.advance(30 * MINUTES, 20);

  phone.standIns.steps.set({ stepsPerMinute: 6 });
  await phone.advance(24 * HOURS, 5 * MINUTES);
  await phone.open();

  expect(await phone.finish()).toMatchObject({ steps: 5100, activeSeconds: 1800 });
});

it('ends at the last running step when the app wakes after a day of pottering about', async () => {
  const phone = await onATreadmill(170);
  phone.standIns.steps.set({ isScreenLocked: true });
  await phone.advance(30 * MINUTES, 20);

  phone.standIns.steps.set({ stepsPerMinute: 6 });
  await phone.advance(24 * HOURS, 5 * MINUTES);
  phone.services.recorder.tick();
  phone.standIns.steps.set({ isScreenLocked: false });

  expect(await phone.finish()).toMatchObject({ steps: 5100, activeSeconds: 1800 });
});

it('keeps two hours of running during which the app was asleep', async () => {
  const phone = await onATreadmill(170);
  phone.standIns.steps.set({ isScreenLocked: true });

  await phone.advance(2 * HOURS, 60);

  expect(await phone.finish()).toMatchObject({ steps: 20_400, activeSeconds: 2 * HOURS });
});

it('takes the pace from the last few steps', async () => {
  const phone = await onATreadmill(120);
  await phone.advance(5 * MINUTES);

  phone.standIns.steps.set({ stepsPerMinute: 180 });
  await phone.advance(30);

  expect(phone.live().secondsPerKm).toBe(427);
});

it('keeps the stride that the run started with', async () => {
  const phone = await onATreadmill();
  await take(phone, 1000);

  await phone.services.sync.updateSettings({ strideMeters: 1 });
  await phone.restart();

  expect(phone.live().meters).toBe(780);
});

it('can be stopped when the pedometer refuses to answer', async () => {
  const phone = await onATreadmill();
  await take(phone, 1000);

  vi.spyOn(phone.standIns.steps, 'countBetween').mockRejectedValue(new Error('Not allowed'));

  expect((await phone.finish()).steps).toBe(1000);
});
