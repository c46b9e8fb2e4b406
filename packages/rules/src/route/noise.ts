import type { RoutePoint } from '../types';
import type { Reading } from './readings';
import { reportsMoving } from './speeds';

// What tells movement from noise. docs/distance.md gives the accuracy that these values reach on
// real recordings: measure it again after changing one.

/** In metres a second. */
const STANDING_REACH_SPEED = 0.35;
/** Turning round halves a runner's reach. Scatter around one spot takes it to about a fifth. */
const SCATTER_REACH_SHARE = 3 / 8;

/** Coordinates are rounded to 11 cm, which alone causes up to this much jitter. */
const ROUNDING_JITTER = 0.1;
/** A runner's own changes of speed cause up to this much. */
const RUNNING_JITTER = 0.3;
const SCATTER_METERS_PER_JITTER = 15;
/** Wander counts in full up to 1 m/s, and for a sixteenth at 2 m/s. */
const WANDER_SPEED_POWER = 4;

const WORST_ERROR_IN_ACCURACIES = 3;
const WIDEST_WOBBLE_METERS = 15;
const STEP_METERS_PER_WANDER = 8;
const LONGEST_STEP_METERS = 50;

export function isStandingStill(reading: Reading): boolean {
  const { reachMeters, pathMeters, spanSeconds } = reading;
  if (reportsMoving(reading)) return false;
  if (reachMeters < STANDING_REACH_SPEED * spanSeconds) return true;
  return !isFlawless(reading) && reachMeters < pathMeters * SCATTER_REACH_SHARE;
}

/** Not standing, and going further than the fix's own error could explain. */
export function isClearlyMoving(reading: Reading): boolean {
  return !isStandingStill(reading) && (isFlawless(reading) || reading.reachMeters >= reading.acc);
}

/** A fix is all but sure to lie within this distance of the truth. */
export function worstErrorMeters({ acc }: RoutePoint): number {
  return WORST_ERROR_IN_ACCURACIES * acc;
}

/** How far noise can take a fix from the line. A fix that is further off makes a corner. */
export function wobbleMeters(reading: Reading): number {
  return Math.min(WIDEST_WOBBLE_METERS, wanderMeters(reading) + scatterMeters(reading));
}

/** Up to this length, a step with no corner in it is drawn straight. */
export function straightMeters(reading: Reading): number {
  const meters = STEP_METERS_PER_WANDER * wanderMeters(reading) + scatterMeters(reading);
  return Math.min(LONGEST_STEP_METERS, meters);
}

/** A position wanders slowly within its accuracy. That lengthens a walk, but hardly a run. */
function wanderMeters(reading: Reading): number {
  if (isFlawless(reading)) return 0;
  return reading.acc / Math.max(1, reading.recentSpeed) ** WANDER_SPEED_POWER;
}

/** A length that the scatter from one fix to the next does not reach. */
function scatterMeters({ jitter }: Reading): number {
  return SCATTER_METERS_PER_JITTER * Math.max(0, jitter - RUNNING_JITTER);
}

export function isFlawless({ jitter }: Reading): boolean {
  return jitter < ROUNDING_JITTER;
}
