import { DEFAULT_STRIDE_METERS, metersForSteps, paceOf } from '@kilopaw/rules';

import type { Mark } from './running-on';

// Pedometers report in bursts up to ten seconds apart.
const PACE_WINDOW_MS = 15_000;
const STANDING_AFTER_MS = 12_000;
const SLOWEST_SECONDS_PER_KM = 30 * 60;

type StepTally = {
  /** Steps that come during a pause are left out. */
  add(t: number, newSteps: number): void;
  pause(): void;
  resume(t: number): void;
  steps(): number;
  meters(): number;
  /** At the default stride, since a runner's longer one would make a walk look like a run. */
  marks(): Mark[];
  /** Seconds per kilometre just now, or null when standing or paused. */
  currentPace(now: number): number | null;
};

export function createStepTally(startedAt: number, strideMeters: number): StepTally {
  const marks: Mark[] = [];
  let steps = 0;
  let isPaused = false;
  let recent = [{ t: startedAt, steps }];

  return {
    add(t, newSteps) {
      if (isPaused) return;
      steps += newSteps;
      marks.push({ t, meters: steps * DEFAULT_STRIDE_METERS });
      const windowStart = recent.findLastIndex((moment) => moment.t <= t - PACE_WINDOW_MS);
      recent = [...recent.slice(Math.max(0, windowStart)), { t, steps }];
    },
    pause() {
      isPaused = true;
    },
    resume(t) {
      isPaused = false;
      recent = [{ t, steps }];
    },
    steps: () => steps,
    meters: () => metersForSteps(steps, strideMeters),
    marks: () => marks,
    currentPace(now) {
      const first = recent[0];
      const last = recent.at(-1);
      if (isPaused || !first || !last || now - last.t > STANDING_AFTER_MS) return null;
      const pace = paceOf({
        meters: (last.steps - first.steps) * strideMeters,
        activeSeconds: (last.t - first.t) / 1000,
      });
      return pace !== null && pace <= SLOWEST_SECONDS_PER_KM ? pace : null;
    },
  };
}
