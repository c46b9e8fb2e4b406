import { secondsBetween } from './geometry';
import { isStandingStill } from './noise';
import type { Reading } from './readings';
import { MIN_MOVING_SPEED, reportedSpeed, reportsMoving } from './speeds';

export type Motion = 'moving' | 'still' | 'unknown';

export const WEAK_ACCURACY_METERS = 30;
const SIGNAL_LOST_SECONDS = 10;
const STILL_AFTER_SECONDS = 3;
/** In metres a second. Positions that move this fast overrule a speed that has stuck at 0. */
const SLOW_RUN_SPEED = 2;

type MotionSensor = {
  add(reading: Reading): void;
  motion(now: number): Motion;
  /** In metres a second, and 0 unless the runner is moving. */
  speed(now: number): number;
};

export function createMotionSensor(): MotionSensor {
  let latest: Reading | undefined;
  let stoppedAt: Reading | undefined;
  let known: Motion = 'unknown';
  let hasReportedMoving = false;

  function add(reading: Reading): void {
    latest = reading;
    hasReportedMoving ||= reportsMoving(reading);
    stoppedAt = showsMovement(reading) ? undefined : (stoppedAt ?? reading);
    if (!stoppedAt) known = 'moving';
    else if (secondsBetween(stoppedAt, reading) >= STILL_AFTER_SECONDS) known = 'still';
  }

  /** A working speed reading shows a stop several seconds before the positions do. */
  function showsMovement(reading: Reading): boolean {
    if (reportsMoving(reading)) return true;
    if (isStandingStill(reading)) return false;
    // It takes more to end a stop than to begin one, or shuffling about would do each in turn.
    if (known === 'still' && reading.recentSpeed < MIN_MOVING_SPEED) return false;

    const hasWorkingSpeed = hasReportedMoving && reportedSpeed(reading) !== undefined;
    return !hasWorkingSpeed || reading.recentSpeed > SLOW_RUN_SPEED;
  }

  function motion(now: number): Motion {
    if (!latest || latest.acc > WEAK_ACCURACY_METERS) return 'unknown';
    return secondsBetween(latest, { t: now }) > SIGNAL_LOST_SECONDS ? 'unknown' : known;
  }

  return {
    add,
    motion,
    speed: (now) => (latest && motion(now) === 'moving' ? latest.recentSpeed : 0),
  };
}
