import fc from 'fast-check';

import { aPhone } from '@/test/support/phone';
import { aRunState } from '@/test/support/watch-builders';
import { aPhoneWithWatch } from '@/test/support/watch-phone';

import { writeMessage } from '../protocol/messages';

const SIDES = ['phone', 'watch'] as const;

describe.each(SIDES)('controls on the %s', (side) => {
  const otherSide = side === 'phone' ? 'watch' : 'phone';

  it('start one run on both', async () => {
    const pair = await aPhoneWithWatch();

    await pair.startOn(side, 'indoor');

    expect(pair.watchRun()).toMatchObject({ runId: pair.live().runId, mode: 'indoor' });
  });

  it('pause both', async () => {
    const pair = await aPhoneWithWatch();
    await pair.startOn(otherSide);

    await pair.press('pause', side);

    expect(pair.statuses()).toEqual({ phone: 'paused', watch: 'paused' });
  });

  it('resume both', async () => {
    const pair = await aPhoneWithWatch();
    await pair.startOn(otherSide);
    await pair.press('pause', otherSide);

    await pair.press('resume', side);

    expect(pair.statuses()).toEqual({ phone: 'running', watch: 'running' });
  });

  it('stop both', async () => {
    const pair = await aPhoneWithWatch();
    await pair.startOn(otherSide);

    await pair.press('stop', side);

    expect(pair.statuses()).toEqual({ phone: 'stopped', watch: 'stopped' });
  });

  it('reach the other side late, even after the app was killed', async () => {
    const pair = await aPhoneWithWatch();
    await pair.startOn(otherSide);
    await pair.disconnect();
    await pair.press('stop', side);
    await pair.phone.restart();

    await pair.connect();

    expect(pair.statuses()).toEqual({ phone: 'stopped', watch: 'stopped' });
  });
});

describe('crossed commands', () => {
  it('make one run of a start on each side', async () => {
    const pair = await aPhoneWithWatch();
    await pair.disconnect();
    await pair.startOn('phone');
    await pair.startOn('watch');
    await pair.run(1);

    await pair.connect();

    expect(pair.watchRun().runId).toBe(pair.live().runId);
  });

  it('settle to one state, however presses, disconnects and kills interleave', async () => {
    const press = fc.record({
      side: fc.constantFrom(...SIDES),
      control: fc.oneof(
        { weight: 12, arbitrary: fc.constantFrom('pause', 'resume') },
        { weight: 1, arbitrary: fc.constant('stop') },
      ),
    });
    const moment = fc.record({
      isInReach: fc.boolean(),
      presses: fc.array(press, { maxLength: 3 }),
      secondsAfter: fc.nat(4),
      isKilled: fc.boolean(),
    });

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...SIDES), fc.array(moment), async (starter, moments) => {
        const pair = await aPhoneWithWatch();
        await pair.startOn(starter);

        for (const { isInReach, presses, secondsAfter, isKilled } of moments) {
          await (isInReach ? pair.connect() : pair.disconnect());
          await Promise.all(presses.map(({ control, side }) => pair.press(control, side)));
          await pair.phone.advance(secondsAfter);
          if (isKilled) await pair.phone.restart();
        }
        await pair.connect();

        expect(pair.statuses().phone).toBe(pair.statuses().watch);
      }),
      { seed: 7, numRuns: 100 },
    );
  });
});

describe('a run shared with a watch', () => {
  it("shows the watch's heart rate on the phone", async () => {
    const pair = await aPhoneWithWatch();
    await pair.startOn('phone');

    await pair.run(1);

    expect(pair.live().heartRate).toBe(150);
  });

  it('shows no heart rate once the watch is out of reach', async () => {
    const pair = await aPhoneWithWatch();
    await pair.startOn('phone');
    await pair.run(1);

    await pair.disconnect();

    expect(pair.live()).toMatchObject({ heartRate: undefined, watch: 'out-of-reach' });
  });

  it("shows the watch's figures on a phone that was locked at the start", async () => {
    const pair = await aPhoneWithWatch();
    pair.phone.standIns.lifecycle.setForeground(false);
    await pair.startOn('watch');

    await pair.run(2);

    expect(pair.live()).toMatchObject({ sensor: 'off', meters: 2000, secondsPerKm: 300 });
  });

  it("shows the watch's time on a phone that missed a pause", async () => {
    const pair = await aPhoneWithWatch();
    await pair.disconnect();
    await pair.startOn('watch');
    await pair.run(1);
    await pair.press('pause', 'watch');
    await pair.phone.advance(120);
    await pair.press('resume', 'watch');

    await pair.connect();

    expect(pair.live()).toMatchObject({ meters: 1000, activeSeconds: 300 });
  });

  it('is joined by a watch that comes into reach later', async () => {
    const pair = await aPhoneWithWatch();
    await pair.disconnect();
    await pair.startOn('phone');
    await pair.run(1);

    await pair.connect();

    expect(pair.watchRun().runId).toBe(pair.live().runId);
  });

  it('is not joined once it has been left open overnight', async () => {
    const pair = await aPhoneWithWatch();
    await pair.disconnect();
    await pair.startOn('phone');
    pair.phone.kill();
    await pair.phone.advance(12 * 3600, 3600);
    await pair.phone.open();

    await pair.connect();

    expect(pair.watchRun()).toBeUndefined();
  });

  it('runs on when a phone left at home pauses by itself', async () => {
    const pair = await aPhoneWithWatch();
    await pair.startOn('phone');

    await pair.phone.services.recorder.pause({ by: 'auto-pause' });
    await pair.run(1);

    expect(pair.statuses()).toEqual({ phone: 'paused', watch: 'running' });
  });

  it('carries on in a phone that was dead while the watch ran on', async () => {
    const pair = await aPhoneWithWatch();
    await pair.startOn('phone');
    pair.phone.kill();
    await pair.run(3);

    await pair.phone.open();
    await pair.phone.advance(3);

    expect(pair.live()).toMatchObject({ pausedBy: null, meters: 3010 });
  });

  it('is still known to be on the watch after a kill, so that Discard can say so', async () => {
    const pair = await aPhoneWithWatch();
    await pair.startOn('phone');
    await pair.run(1);
    await pair.disconnect();
    await pair.phone.restart();

    await pair.press('stop', 'phone');

    expect(pair.phone.services.recorder.store.getState().finished.hadWatch).toBe(true);
  });

  it('is not followed by a phone signed in to another account', async () => {
    const pair = await aPhoneWithWatch();
    const run = aRunState({ ownerId: 'someone-else' });

    pair.watch.deliverLive(writeMessage({ type: 'live', run }, run.startedAt));
    await pair.phone.settle();

    expect(pair.live()).toBeNull();
  });

  it('is still controlled after unreadable messages', async () => {
    const pair = await aPhoneWithWatch();
    await pair.startOn('phone');
    pair.watch.deliverLive('{"version":1,');
    pair.watch.deliverLive('{"version":2}');

    await pair.press('pause', 'watch');

    expect(pair.statuses().phone).toBe('paused');
  });
});

describe('a start on the phone', () => {
  it('opens the watch app', async () => {
    const pair = await aPhoneWithWatch();
    const openWatchApp = vi.spyOn(pair.watch, 'openWatchApp');

    await pair.startOn('phone', 'indoor');

    expect(openWatchApp).toHaveBeenCalledWith('indoor');
  });

  it('leaves the watch out of the whole run once the runner has said so', async () => {
    const pair = await aPhoneWithWatch();
    await pair.phone.services.watch.setJoinsPhoneRuns(false);
    await pair.phone.restart();

    await pair.startOn('phone');
    await pair.press('pause', 'phone');
    await pair.press('resume', 'phone');

    expect(pair.watchRun()).toBeUndefined();
  });

  it('sends nothing when no watch is paired', async () => {
    const phone = await aPhone();
    const publish = vi.spyOn(phone.standIns.watchLink, 'publish');

    await phone.services.recorder.start('outdoor');
    await phone.settle();

    expect(publish).not.toHaveBeenCalled();
  });
});
