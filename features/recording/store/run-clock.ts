import type { Clock } from '@/device/clock/types';

import type { RunEntry } from './run-log';

// Two clocks read one after the other never agree exactly.
const SLACK_MS = 2000;

/** The wall clock, plus however far it has been set back during the run. */
export type RunClock = {
  now(): number;
  aheadMs(): number;
  /** Moves a time that a sensor or a watch stamped onto this clock. */
  place(stampedAt: number): number;
};

export function createRunClock(clock: Clock, startedAt: number, entries: RunEntry[]): RunClock {
  // Every lead that this clock has had over the wall clock, oldest first.
  const leads = [0];
  for (const entry of entries) {
    if (entry.type === 'clock' && entry.aheadMs > aheadMs()) leads.push(entry.aheadMs);
  }
  let last = { time: entries.at(-1)?.t ?? startedAt, monotonic: clock.monotonicNow() };

  function aheadMs(): number {
    return leads.at(-1) ?? 0;
  }

  // The monotonic clock stops while a phone sleeps, so it only gives the least time that passed.
  function now(): number {
    const monotonic = clock.monotonicNow();
    const earliest = last.time + (monotonic - last.monotonic);
    const setBackMs = Math.round(earliest - (clock.now() + aheadMs()));
    if (setBackMs > SLACK_MS) leads.push(aheadMs() + setBackMs);

    last = { time: Math.round(clock.now() + aheadMs()), monotonic };
    return last.time;
  }

  // A stamp may be from before the clock was set back, or from satellites, which ignore it.
  function place(stampedAt: number): number {
    const present = now();
    const lead = leads.findLast((candidate) => stampedAt + candidate <= present + SLACK_MS);
    return lead === undefined ? present : stampedAt + lead;
  }

  return { now, aheadMs, place };
}
