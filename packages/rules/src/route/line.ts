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

/** The triangle that a new fix makes with the line's last step. A new stretch has no such step. */
type Corner = { onwardMeters: number; lastStep?: { meters: number; shortcutMeters: number } };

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

    const tip = vertices.at(-1);
    const base = tip?.point.startsStretch ? undefined : vertices.at(-2);
    if (!tip || reading.startsStretch) {
      // A stretch of one point is no line, and is often a bad fix.
      if (!base) vertices.pop();
      append(reading);
    } else if (!isStandingStill(reading)) {
      const corner = measureCorner(base, tip, reading);
      if (!isBelievable(corner, reading)) return;
      if (straightens(corner, reading)) vertices.pop();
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
    if (!tip) {
      vertices.push({ point, meters: 0 });
    } else if (startsStretch) {
      vertices.push({ point: { ...point, startsStretch }, meters: tip.meters });
    } else {
      vertices.push({ point, meters: tip.meters + metersBetween(tip.point, point) });
    }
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

function measureCorner(base: Vertex | undefined, tip: Vertex, reading: Reading): Corner {
  return {
    onwardMeters: metersBetween(tip.point, reading),
    lastStep: base && {
      meters: tip.meters - base.meters,
      shortcutMeters: metersBetween(base.point, reading),
    },
  };
}

/** A fix that carries on ahead is believed at once; a sharp turn, once it has gone far enough. */
function isBelievable({ onwardMeters, lastStep }: Corner, reading: Reading): boolean {
  if (onwardMeters === 0) return false;
  if (onwardMeters > turnMeters(reading)) return true;
  if (!lastStep) return reportsMoving(reading);

  const rightAngleShortcutMeters = Math.hypot(lastStep.meters, onwardMeters);
  return lastStep.shortcutMeters > rightAngleShortcutMeters;
}

/** A short step is drawn out to the new fix, unless that comes back: then its tip is a turn. */
function straightens({ lastStep }: Corner, reading: Reading): boolean {
  if (!lastStep) return false;
  return lastStep.meters < straightMeters(reading) && lastStep.shortcutMeters > lastStep.meters;
}
