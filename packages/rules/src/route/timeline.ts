import type { Recording, RoutePoint } from '../types';
import { metersBetween, secondsBetween } from './geometry';

export type RunTotals = Pick<Recording, 'startedAt' | 'endedAt' | 'activeSeconds' | 'meters'>;

/** How far a run had come, and after how much active time, at the moment `t`. */
export type Mark = { t: number; meters: number; seconds: number };

/** Marks in order, from nothing at the start to the run's own distance and time at the end. */
export type Timeline = [Mark, ...Mark[]];

/** A route that is further than this share from a run's figures shows only a part of the run. */
const MAX_ROUTE_MISMATCH = 0.1;

export function evenTimeline(run: RunTotals): [Mark, Mark] {
  return [
    { t: Date.parse(run.startedAt), meters: 0, seconds: 0 },
    { t: Date.parse(run.endedAt), meters: run.meters, seconds: run.activeSeconds },
  ];
}

/**
 * Lays a run's figures along its route, or gives nothing where the route does not tell the whole
 * run. Active time that no stretch accounts for goes first before and after the route (the wait
 * for a fix, a ride home), and then into the gaps between stretches.
 */
export function routeTimeline(run: RunTotals, route: RoutePoint[] = []): Timeline | undefined {
  const marks = marksAlong(route);
  const first = marks[0];
  const last = marks.at(-1);
  if (!first || !last || !tellsWholeRun(last, run)) return undefined;

  const [start, end] = evenTimeline(run);
  const spareSeconds = Math.max(0, run.activeSeconds - last.seconds);
  const headSeconds = clamp(secondsBetween(start, first), spareSeconds);
  const tailSeconds = clamp(secondsBetween(last, end), spareSeconds - headSeconds);
  const gapSeconds = spareSeconds - headSeconds - tailSeconds;
  const gapShares = gapSharesAlong(route);
  const timeScale = Math.min(1, run.activeSeconds / last.seconds);

  const scaled = marks.map((mark, index) => ({
    t: mark.t,
    meters: (mark.meters / last.meters) * run.meters,
    seconds: headSeconds + mark.seconds * timeScale + gapSeconds * (gapShares[index] ?? 0),
  }));
  return [start, ...scaled, end];
}

/**
 * Returns a function that gives the mark where the run first reached a distance or a moment. It
 * only walks forwards, so ask it for values in rising order.
 */
export function walkTimeline(timeline: Timeline, by: 'meters' | 't'): (value: number) => Mark {
  let behind = timeline[0];
  let aheadIndex = 1;

  return (value) => {
    let ahead = timeline[aheadIndex];
    while (ahead && ahead[by] < value) {
      behind = ahead;
      aheadIndex += 1;
      ahead = timeline[aheadIndex];
    }
    if (!ahead || value <= behind[by]) return behind;
    return markBetween(behind, ahead, (value - behind[by]) / (ahead[by] - behind[by]));
  };
}

/** Each point of a route with the distance and the time within stretches up to it. */
export function marksAlong(route: RoutePoint[]): Mark[] {
  let meters = 0;
  let milliseconds = 0;
  return route.map((point, index) => {
    const previous = route[index - 1];
    if (previous && !point.startsStretch) {
      meters += metersBetween(previous, point);
      milliseconds += Math.max(0, point.t - previous.t);
    }
    return { t: point.t, meters, seconds: milliseconds / 1000 };
  });
}

/**
 * The share of a route's gaps that lies before each point. A gap weighs its length times its
 * duration, so that a ride, which is active time, far outweighs a pause, which is not.
 */
function gapSharesAlong(route: RoutePoint[]): number[] {
  let total = 0;
  const weights = route.map((point, index) => {
    const previous = route[index - 1];
    if (previous && point.startsStretch) {
      total += Math.max(1, metersBetween(previous, point) * secondsBetween(previous, point));
    }
    return total;
  });
  return weights.map((weight) => weight / Math.max(1, total));
}

function tellsWholeRun(routeEnd: Mark, run: RunTotals): boolean {
  return (
    routeEnd.seconds > 0 &&
    routeEnd.seconds <= run.activeSeconds * (1 + MAX_ROUTE_MISMATCH) &&
    Math.abs(routeEnd.meters - run.meters) < run.meters * MAX_ROUTE_MISMATCH
  );
}

function markBetween(from: Mark, to: Mark, share: number): Mark {
  return {
    t: from.t + (to.t - from.t) * share,
    meters: from.meters + (to.meters - from.meters) * share,
    seconds: from.seconds + (to.seconds - from.seconds) * share,
  };
}

function clamp(value: number, most: number): number {
  return Math.max(0, Math.min(value, most));
}
