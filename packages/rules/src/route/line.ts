import type { RoutePoint } from '../types';
import { cornersOf } from './corners';
import { metersBetween, routeMeters, secondsBetween } from './geometry';
import { straightMeters, wobbleMeters, worstErrorMeters } from './noise';
import type { Reading } from './readings';
import { reportsMoving } from './speeds';

/** A fix that is this many times as accurate as the first shows that the receiver was warming up. */
const WARM_UP_RATIO = 1.5;
/** A line that is this much longer than the reported speed explains was not all run. */
const UNEXPLAINED_RATIO = 1.2;
const MOST_FIXES_IN_A_STEP = 30;

/** A point with the length of the line up to it. */
type Vertex = { point: RoutePoint; meters: number };

/** A straight piece of the line, with the readings that have come since its start. */
type Step = { from: Vertex; readings: Reading[] };

type Line = {
  add(reading: Reading): void;
  /** Removes the points after a moment. */
  takeBackTo(t: number): void;
  meters(): number;
  points(): RoutePoint[];
};

/** The route itself: straight steps through the readings, which keep corners and skip wobble. */
export function createLine(): Line {
  let vertices: Vertex[] = [];
  /** The last step, for as long as it may be redrawn. */
  let openStep: Step | undefined;

  function add(reading: Reading): void {
    if (correctsFirstFix(reading)) vertices = [];

    const tip = vertices.at(-1);
    if (!tip || reading.startsStretch) startStretch(reading);
    else redrawStep(openStep ?? { from: tip, readings: [] }, reading);
  }

  function startStretch(reading: Reading): void {
    // A stretch of one point is no line, and is often a bad fix.
    if (vertices.length === 1 || vertices.at(-1)?.point.startsStretch) vertices.pop();
    append(reading);
    openStep = undefined;
  }

  /** Draws the step out to a new reading, by way of any bends, unless that shortens the line. */
  function redrawStep(step: Step, reading: Reading): void {
    const onward = [...bendsOf(step, reading), reading];
    let { from } = step;
    if (from.meters + routeMeters([from.point, ...onward]) > meters()) {
      cutAfter(from.point.t);
      onward.forEach(append);
      from = vertices.at(-2) ?? from;
    }
    const readings = [...step.readings, reading].filter(({ t }) => t > from.point.t);
    openStep = readings.length < MOST_FIXES_IN_A_STEP ? { from, readings } : undefined;
  }

  /** A receiver that is warming up glides from a poor first fix to where the runner really is. */
  function correctsFirstFix(reading: Reading): boolean {
    const first = vertices[0]?.point;
    return (
      first !== undefined &&
      meters() < worstErrorMeters(first) &&
      reading.acc <= first.acc / WARM_UP_RATIO &&
      reportsMoving(reading) &&
      meters() > reading.recentSpeed * secondsBetween(first, reading) * UNEXPLAINED_RATIO
    );
  }

  function append({ lat, lng, t, acc, startsStretch }: RoutePoint): void {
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

  function cutAfter(t: number): void {
    vertices.splice(vertices.findLastIndex(({ point }) => point.t <= t) + 1);
  }

  function takeBackTo(t: number): void {
    const stillRun = openStep?.readings.filter((reading) => reading.t <= t) ?? [];
    cutAfter(Math.min(t, openStep?.from.point.t ?? t));
    openStep = undefined;
    stillRun.forEach(add);
  }

  function meters(): number {
    return vertices.at(-1)?.meters ?? 0;
  }

  return { add, takeBackTo, meters, points: () => vertices.map(({ point }) => point) };
}

/**
 * A step bends at its corners, and where it has grown long. That bend is put more than a wobble
 * behind the runner, so that turning back just after it still shows as a corner.
 */
function bendsOf({ from, readings }: Step, latest: Reading): RoutePoint[] {
  const noiseMeters = wobbleMeters(latest);
  const corners = cornersOf([from.point, ...readings, latest], noiseMeters);
  const start = corners.at(-1) ?? from.point;
  const end = readings.findLast((reading) => metersBetween(reading, latest) > noiseMeters);
  const isLong = end && end.t > start.t && metersBetween(start, end) > straightMeters(latest);
  return isLong ? [...corners, end] : corners;
}
