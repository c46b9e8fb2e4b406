import { sumOf } from '../sum-of';
import type { Fix } from '../types';
import { offsetFrom, secondsBetween, type Offset } from './geometry';
import type { AnchoredFix } from './jumps';
import { reportsMoving } from './speeds';

/** A fix, with what the last ten seconds of fixes say about the runner and the signal. */
export type Reading = AnchoredFix & {
  /** The distance to the furthest of those fixes. */
  reachMeters: number;
  /** The length of the path through all of them. */
  pathMeters: number;
  /** In metres a second: the phone's own reading while it reports moving, else by the reach. */
  recentSpeed: number;
  /**
   * The median change in speed from one fix to the next, in metres a second. A runner's own speed
   * hardly changes, so this measures GPS noise, whatever accuracy the phone claims.
   */
  jitter: number;
};

const RECENT_SECONDS = 10;
const JITTER_SAMPLES = 15;
/** A poor signal is assumed until there are enough fixes to tell. */
const ASSUMED_JITTER = { metersPerSecond: 3, forSeconds: 5 };

type Step = { from: Fix; to: Fix; offset: Offset; meters: number; speed: number };

/** Returns a function that takes fixes in time order and gives each one's reading. */
export function createReader(): (fix: AnchoredFix) => Reading {
  const steps: Step[] = [];
  const speedChanges: number[] = [];
  let previous: Fix | undefined;

  function addStep(from: Fix, to: Fix): void {
    const offset = offsetFrom(from, to);
    const meters = Math.hypot(offset.eastMeters, offset.northMeters);
    const speed = meters / secondsBetween(from, to);
    const lastStep = steps.at(-1);
    if (lastStep) speedChanges.push(Math.abs(speed - lastStep.speed));
    if (speedChanges.length > JITTER_SAMPLES) speedChanges.shift();

    steps.push({ from, to, offset, meters, speed });
    while (steps[0] && secondsBetween(steps[0].to, to) >= RECENT_SECONDS) steps.shift();
  }

  return (fix) => {
    if (previous) addStep(previous, fix);
    previous = fix;

    const seconds = secondsBetween(steps[0]?.from ?? fix, fix);
    const reachMeters = reachOf(steps);
    const isJitterKnown = seconds >= ASSUMED_JITTER.forSeconds;
    return {
      ...fix,
      reachMeters,
      pathMeters: sumOf(steps, (step) => step.meters),
      recentSpeed: meanReportedSpeed(steps) ?? reachMeters / Math.max(1, seconds),
      jitter: isJitterKnown ? median(speedChanges) : ASSUMED_JITTER.metersPerSecond,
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

function median(values: number[]): number {
  // A typed array sorts numbers natively, with no comparing function to call for each pair.
  return new Float64Array(values).sort()[Math.floor(values.length / 2)] ?? 0;
}
