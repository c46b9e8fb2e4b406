import type { RoutePoint } from '../types';
import { metersBetween, secondsBetween } from './geometry';
import type { Reading } from './readings';
import { reportsMoving } from './speeds';
import { isStandingStill, straightMeters, turnMeters } from './steps';

/** A fix is all but sure to lie within this many times its stated accuracy. */
const WORST_ERROR_IN_ACCURACIES = 3;
/** A line that is this much longer than the reported speed explains was not all run. */
const UNEXPLAINED_RATIO = 1.5;

/** A point with the length of the line up to it. */
type Vertex = { point: RoutePoint; meters: number };

/** The line's last two points. It has no base while its stretch has only one. */
type LastStep = { base: RoutePoint | undefined; tip: RoutePoint };

export type Line = {
  add(reading: Reading): void;
  /** Removes the points after a moment. */
  takeBackTo(t: number): void;
  meters(): number;
  points(): RoutePoint[];
};

/** The route itself: of the readings that it is given, it keeps those that show real movement. */
export function createLine(): Line {
  let vertices: Vertex[] = [];

  function add(reading: Reading): void {
    if (correctsFirstFix(reading)) vertices = [];

    const tip = vertices.at(-1)?.point;
    const base = tip?.startsStretch ? undefined : vertices.at(-2)?.point;
    if (!tip || reading.startsStretch) {
      // A stretch of one point is no line, and is often a bad fix.
      if (!base) vertices.pop();
      append(reading);
    } else if (!isStandingStill(reading) && isBelievable({ base, tip }, reading)) {
      if (straightens({ base, tip }, reading)) vertices.pop();
      append(reading);
    }
  }

  /** A receiver that is warming up glides from a poor first fix to where the runner really is. */
  function correctsFirstFix(reading: Reading): boolean {
    const first = vertices[0]?.point;
    return (
      first !== undefined &&
      meters() < first.acc * WORST_ERROR_IN_ACCURACIES &&
      reading.acc <= first.acc / 2 &&
      reportsMoving(reading) &&
      meters() > reading.recentSpeed * secondsBetween(first, reading) * UNEXPLAINED_RATIO
    );
  }

  function append({ lat, lng, t, acc, startsStretch }: Reading): void {
    const point = { lat, lng, t, acc };
    const tip = vertices.at(-1);
    if (!tip) vertices.push({ point, meters: 0 });
    else if (startsStretch)
      vertices.push({ point: { ...point, startsStretch }, meters: tip.meters });
    else vertices.push({ point, meters: tip.meters + metersBetween(tip.point, point) });
  }

  function meters(): number {
    return vertices.at(-1)?.meters ?? 0;
  }

  return {
    add,
    takeBackTo(t) {
      vertices.splice(vertices.findLastIndex(({ point }) => point.t <= t) + 1);
    },
    meters,
    points: () => vertices.map(({ point }) => point),
  };
}

/** A fix that carries on ahead is believed at once; a sharp turn, only once it has gone far enough. */
function isBelievable({ base, tip }: LastStep, reading: Reading): boolean {
  const meters = metersBetween(tip, reading);
  if (meters > turnMeters(reading)) return true;
  if (!base) return reportsMoving(reading);

  const rightAngleMeters = Math.hypot(metersBetween(base, tip), meters);
  return metersBetween(base, reading) > rightAngleMeters;
}

/** A short step is drawn out to the new fix, unless that comes back: then its tip is a turn. */
function straightens({ base, tip }: LastStep, reading: Reading): boolean {
  if (!base) return false;

  const stepMeters = metersBetween(base, tip);
  return stepMeters < straightMeters(reading) && metersBetween(base, reading) > stepMeters;
}
