import { MIN_COUNTED_METERS } from '@kilopaw/rules';

// 10:00 /km, which a walk home does not reach.
const SLOWEST_RUN_METERS_PER_SECOND = 1000 / 600;

/** How far the runner had come at a moment. */
export type Mark = { t: number; meters: number };

/**
 * Tells a runner who ran on from one who is done. The function takes marks in time order, and
 * gives the moment at which the last 200 m began if they were covered at a running pace.
 */
export function createRunningSpotter(): (mark: Mark) => number | undefined {
  let legStart: Mark | undefined;

  return (mark) => {
    legStart ??= mark;
    const meters = mark.meters - legStart.meters;
    if (meters < MIN_COUNTED_METERS) return undefined;

    const legStartedAt = legStart.t;
    const seconds = (mark.t - legStartedAt) / 1000;
    legStart = mark;
    return meters / seconds >= SLOWEST_RUN_METERS_PER_SECOND ? legStartedAt : undefined;
  };
}

export function showsRunning(marks: Mark[]): boolean {
  const spotRunning = createRunningSpotter();
  return marks.some((mark) => spotRunning(mark) !== undefined);
}
