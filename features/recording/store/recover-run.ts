import { createTrack, type Fix } from '@kilopaw/rules';

import type { OpenRun } from './open-run';
import { createRunningSpotter } from './running-on';

const MINUTE_MS = 60_000;
const LONGEST_SILENCE_MS = 10 * MINUTE_MS;
// After a longer break, what the sensors report belongs to another outing.
const LONGEST_BREAK_MS = 60 * MINUTE_MS;
// A brisk walk. Pottering about after a run that was never stopped stays below it.
const LEAST_STEPS_A_MINUTE = 100;

/** Catches up on the time that the recorder was dead, or pauses the run where it fell silent. */
export async function recoverRun(run: OpenRun): Promise<void> {
  const { pausedBy } = run.progress().status;
  if (!run.header.usesSensors || (pausedBy && pausedBy !== 'auto-pause')) return;

  if (run.header.mode === 'indoor') await recoverSteps(run);
  if (run.now() - run.aliveAt() <= LONGEST_SILENCE_MS) return;

  const { sensedAt, switchedAt } = run.progress().status;
  await run.addControl('pause', { at: Math.max(sensedAt, switchedAt), by: 'recovery' });
}

/** iOS suspends a locked app during an indoor run. One that wakes much later was as good as dead. */
export async function recoverFromSleep(run: OpenRun): Promise<void> {
  const hasSleptLong = run.header.mode === 'indoor' && run.now() - run.aliveAt() > LONGEST_BREAK_MS;
  if (hasSleptLong) await recoverRun(run);
}

/**
 * A run that reopens paused in a pocket may be far from over. The function takes the fixes that
 * follow, and gives the moment to resume from once they show running.
 */
export function createRecoveryResume(run: OpenRun): (fixes: Fix[]) => number | undefined {
  const sincePause = createTrack(run.header.startedAt);
  const spotRunning = createRunningSpotter();

  return (fixes) => {
    const now = run.now();
    if (now - run.progress().status.switchedAt > LONGEST_BREAK_MS) return undefined;

    sincePause.addFixes(fixes);
    return spotRunning({ t: now, meters: sincePause.meters() });
  };
}

/** iOS may end the app while the screen is locked on a treadmill, but its pedometer counts on. */
async function recoverSteps(run: OpenRun): Promise<void> {
  const now = run.now();
  let t = run.aliveAt() + MINUTE_MS;
  let countBefore = run.progress().status.stepCount;

  while (t <= now && t - run.aliveAt() <= LONGEST_SILENCE_MS) {
    const count = await run.lookUpSteps(t);
    if (count - countBefore >= LEAST_STEPS_A_MINUTE) await run.addSteps(count, t);
    countBefore = count;
    t += MINUTE_MS;
  }
}
