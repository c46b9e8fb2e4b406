import type { Fix } from '../types';

/** In metres a second. Anything slower is standing. */
export const MIN_MOVING_SPEED = 0.5;

/** In metres a second. It is 2:34 /km, which only a sprint beats. */
export const MAX_SUSTAINED_SPEED = 6.5;

/** The phone's own speed reading. iOS gives a negative one when it has none. */
export function reportedSpeed({ speed }: Fix): number | undefined {
  return speed !== undefined && speed >= 0 ? speed : undefined;
}

export function reportsStanding(fix: Fix): boolean {
  return (reportedSpeed(fix) ?? Infinity) < MIN_MOVING_SPEED;
}

export function reportsMoving(fix: Fix): boolean {
  return (reportedSpeed(fix) ?? 0) >= MIN_MOVING_SPEED;
}

/** Faster than anyone keeps up on foot: a sprint or a vehicle. */
export function reportsFast(fix: Fix): boolean {
  return (reportedSpeed(fix) ?? 0) > MAX_SUSTAINED_SPEED;
}
