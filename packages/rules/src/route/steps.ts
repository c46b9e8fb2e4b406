import type { Reading } from './readings';
import { reportsMoving } from './speeds';

// How long a step must be before it shows movement and not noise. docs/distance.md gives the
// accuracy that these values reach on real recordings: measure it again after changing one.

const STANDING_REACH_METERS = 4;
/** Turning round halves a runner's reach. Scatter around one spot takes it to about a fifth. */
const SCATTER_REACH_SHARE = 3 / 8;

/** Coordinates are rounded to 11 cm, which alone causes up to this much jitter. */
const ROUNDING_JITTER = 0.12;
/** A runner's own changes of speed cause up to this much. */
const RUNNING_JITTER = 0.3;
const NOISE_METERS_PER_JITTER = 12;

const WALKING_STEP_IN_ACCURACIES = 4;
const TURN_IN_ACCURACIES = { reportedMoving: 1, otherwise: 1.5 };
const LONGEST_STEP_METERS = 50;

export function isStandingStill(reading: Reading): boolean {
  const { reachMeters, pathMeters } = reading;
  if (reachMeters < STANDING_REACH_METERS) return true;

  const couldBeScatter = !reportsMoving(reading) && !isFlawless(reading);
  return couldBeScatter && reachMeters < pathMeters * SCATTER_REACH_SHARE;
}

/** How far the runner must go in a new direction before a sharp turn is believed. */
export function turnMeters(reading: Reading): number {
  const accuracies = TURN_IN_ACCURACIES[reportsMoving(reading) ? 'reportedMoving' : 'otherwise'];
  return Math.max(noiseMeters(reading), accuracies * reading.acc);
}

/**
 * Up to this length a step is taken as straight. A position wanders as fast whatever the pace, so
 * the share of distance that wandering adds falls with the square of the speed.
 */
export function straightMeters(reading: Reading): number {
  if (isFlawless(reading)) return 0;

  const walkingMeters = WALKING_STEP_IN_ACCURACIES * reading.acc;
  const wanderMeters = walkingMeters / Math.max(1, reading.recentSpeed) ** 2;
  return Math.min(LONGEST_STEP_METERS, wanderMeters + noiseMeters(reading));
}

/** A length that the scatter between fixes does not reach. */
function noiseMeters({ jitter }: Reading): number {
  const meters = NOISE_METERS_PER_JITTER * Math.max(0, jitter - RUNNING_JITTER);
  return Math.min(LONGEST_STEP_METERS, meters);
}

function isFlawless({ jitter }: Reading): boolean {
  return jitter < ROUNDING_JITTER;
}
