import { createTrack, type Fix } from '@kilopaw/rules';

import { sensorStateOf } from './live-run';
import type { OpenRun } from './open-run';

// A turn or a stumble is over sooner than this.
const LEAST_STANDSTILL_MS = 2000;
const LONGEST_UNNOTICED_STANDSTILL_MS = 10_000;
// Setting off is noticed late, and later still by a phone that reports no speed.
const NOTICE_DELAY_MS = { withSpeed: 2000, withoutSpeed: 6000 };

type AutoControl = { control: 'pause' | 'resume'; at: number };

/** Makes a judge for one run, to be given each batch of fixes once the run has taken it. */
export function createAutoPause(run: OpenRun): (fixes: Fix[]) => AutoControl | undefined {
  // The run's own track gets a pause's fixes late, so a second one, never resumed, senses motion.
  const motionTrack = createTrack(run.header.startedAt);
  motionTrack.pause(run.header.startedAt);
  let movedAt = -Infinity;

  function judgeRunning(now: number): AutoControl | undefined {
    // Someone who presses Go or Resume while standing wants the clock to run.
    const hasMoved = movedAt > run.progress().status.switchedAt;
    const isStanding = motionTrack.motion(now) === 'still' && now - movedAt >= LEAST_STANDSTILL_MS;
    if (!hasMoved || !isStanding) return undefined;

    const earliest = now - LONGEST_UNNOTICED_STANDSTILL_MS;
    const lastGain = run.progress().marksSince(earliest).at(-1);
    return { control: 'pause', at: lastGain?.t ?? earliest };
  }

  function judgeAutoPaused(now: number): AutoControl | undefined {
    // A signal too weak to show movement must not keep the rest of the run from counting.
    const mayBeMoving = movedAt === now || sensorStateOf(run, now) === 'weak';
    if (!mayBeMoving) return undefined;

    const { lastFix } = run.progress().status;
    const delayMs = lastFix?.speed ? NOTICE_DELAY_MS.withSpeed : NOTICE_DELAY_MS.withoutSpeed;
    return { control: 'resume', at: now - delayMs };
  }

  return (fixes) => {
    // The phone may be lying at home while the watch is out running.
    if (run.header.startedBy === 'watch') return undefined;

    const now = run.now();
    motionTrack.addFixes(fixes);
    if (motionTrack.motion(now) === 'moving') movedAt = now;

    const { pausedBy } = run.progress().status;
    if (pausedBy === null) return judgeRunning(now);
    return pausedBy === 'auto-pause' ? judgeAutoPaused(now) : undefined;
  };
}
