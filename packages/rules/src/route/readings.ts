import { sumOf } from '../sum-of';
import type { Fix } from '../types';
import { offsetFrom, secondsBetween, type Offset } from './geometry';
import { createJitterMeter } from './jitter';
import type { AnchoredFix } from './jumps';
import { reportsMoving } from './speeds';

/** A fix, with what the last ten seconds of fixes say about the runner and the signal. */
export type Reading = AnchoredFix & {
  /** Ten, or more where the fixes are sparse. */
  spanSeconds: number;
  /** The distance to the furthest of those fixes. */
  reachMeters: number;
  /** The length of the path through all of them. */
  pathMeters: number;
  /** In metres a second: the phone's own reading while it reports moving, else by the reach. */
  recentSpeed: number;
  /** GPS noise, in metres a second. */
  jitter: number;
};

const RECENT_SECONDS = 10;

type Step = { from: Fix; to: Fix; offset: Offset; meters: number };

/** Returns a function that takes fixes in time order and gives each one's reading. */
export function createReader(): (fix: AnchoredFix) => Reading {
  const steps: Step[] = [];
  const measureJitter = createJitterMeter();
  let jitter = Infinity;
  let previous: Fix | undefined;

  function addStep(from: Fix, to: Fix): void {
    const offset = offsetFrom(from, to);
    const meters = Math.hypot(offset.eastMeters, offset.northMeters);
    jitter = measureJitter(meters / secondsBetween(from, to));
    steps.push({ from, to, offset, meters });
    while (steps[0] && secondsBetween(steps[0].to, to) >= RECENT_SECONDS) steps.shift();
  }

  return (fix) => {
    if (previous) addStep(previous, fix);
    previous = fix;

    const seconds = secondsBetween(steps[0]?.from ?? fix, fix);
    const reachMeters = reachOf(steps);
    return {
      ...fix,
      spanSeconds: Math.max(RECENT_SECONDS, seconds),
      reachMeters,
      pathMeters: sumOf(steps, (step) => step.meters),
      recentSpeed: meanReportedSpeed(steps) ?? reachMeters / Math.max(1, seconds),
      jitter,
    };
  };
}

/** Retraces the steps, which needs no trigonometry, as this runs for every fix. */
function reachOf(steps: Step[]): number {
  let east = 0;
  let north = 0;
  let furthestSquared = 0;
  for (const { offset } of [...steps].reverse()) {
    east += offset.eastMeters;
    north += offset.northMeters;
    furthestSquared = Math.max(furthestSquared, east * east + north * north);
  }
  return Math.sqrt(furthestSquared);
}

function meanReportedSpeed(steps: Step[]): number | undefined {
  if (steps.length === 0 || !steps.every((step) => reportsMoving(step.to))) return undefined;
  return sumOf(steps, (step) => step.to.speed ?? 0) / steps.length;
}
