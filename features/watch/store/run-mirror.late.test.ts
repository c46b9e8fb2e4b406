import type { RunMode } from '@kilopaw/rules';

import { aPhoneWithWatch, type Control } from '@/test/support/watch-phone';

const WALKING_SECONDS_PER_KM = 720;

/** Ten minutes into a run on both, with the phone out of reach. */
async function afterPressingOnWatch(control: Control, mode: RunMode = 'outdoor') {
  const pair = await aPhoneWithWatch({ account: { user: { strideMeters: 1.2 } } });
  pair.watch.setSpeed(2);
  await pair.startOn('phone', mode);
  await pair.run(2);
  await pair.disconnect();
  await pair.press(control, 'watch');
  return pair;
}

async function finishOnPhone(pair) {
  await pair.press('stop', 'phone');
  await pair.leaveSummary();
  return pair.phone.onServer().runs;
}

describe.each(['pause', 'stop'] as const)('a %s that the phone hears of late', (control) => {
  it('leaves out the walk that followed it', async () => {
    const pair = await afterPressingOnWatch(control);
    pair.phone.standIns.location.set({ secondsPerKm: WALKING_SECONDS_PER_KM });
    await pair.phone.advance(600, 60);

    await pair.connect();

    expect(await finishOnPhone(pair)).toMatchObject([{ meters: 2000, activeSeconds: 600 }]);
  });

  it('leaves out the walk from the treadmill, however long the stride', async () => {
    const pair = await afterPressingOnWatch(control, 'indoor');
    pair.phone.standIns.steps.set({ stepsPerMinute: 110 });
    await pair.phone.advance(600, 60);

    await pair.connect();

    expect(await finishOnPhone(pair)).toMatchObject([{ steps: 10 * 170 }]);
  });

  it('costs a runner who ran on with the phone nothing, before or after it is heard', async () => {
    const pair = await afterPressingOnWatch(control);
    await pair.run(1);

    await pair.connect();
    await pair.run(1);

    expect(await finishOnPhone(pair)).toMatchObject([{ meters: 4000, activeSeconds: 1200 }]);
  });

  it('costs no steps that a locked phone has yet to report', async () => {
    const pair = await afterPressingOnWatch(control, 'indoor');
    pair.phone.standIns.steps.set({ isScreenLocked: true });
    await pair.phone.advance(300, 60);

    await pair.connect();

    expect(await finishOnPhone(pair)).toMatchObject([{ steps: 15 * 170 }]);
  });
});

describe('once the runner has run on with the phone', () => {
  it('a paused watch resumes', async () => {
    const pair = await afterPressingOnWatch('pause');
    await pair.run(1);

    await pair.connect();

    expect(pair.statuses()).toEqual({ phone: 'running', watch: 'running' });
  });

  it('a pause on the phone does not bring the watch’s stop back', async () => {
    const pair = await afterPressingOnWatch('stop');
    await pair.run(1);
    await pair.connect();

    await pair.press('pause', 'phone');

    expect(pair.live()).toMatchObject({ meters: 3000, pausedBy: 'runner' });
  });
});
