import type { RoutePoint } from '../types';
import { METERS_PER_UNIT, type Units } from '../units';
import { routeTimeline, walkTimeline, type RunTotals } from './timeline';

export type Split = {
  meters: number;
  activeSeconds: number;
  /** False for the piece that is left after the last whole kilometre or mile. */
  isWhole: boolean;
};

/**
 * A run by kilometre or mile. The splits add up to its distance and its active time. A run with no
 * route that tells all of it has none, since every one would only repeat the average pace.
 */
export function splitsOf(run: RunTotals, route: RoutePoint[] | undefined, units: Units): Split[] {
  const timeline = routeTimeline(run, route);
  if (!timeline) return [];

  const unitMeters = METERS_PER_UNIT[units];
  const markAt = walkTimeline(timeline, 'meters');
  const splits: Split[] = [];
  let done = { meters: 0, seconds: 0 };
  while (done.meters < run.meters) {
    const boundaryMeters = Math.round((splits.length + 1) * unitMeters);
    // A last piece that would read "0.00" joins the split before it.
    const isLast = run.meters - boundaryMeters < unitMeters / 100;
    const next = isLast
      ? { meters: run.meters, seconds: run.activeSeconds }
      : { meters: boundaryMeters, seconds: Math.round(markAt(boundaryMeters).seconds) };
    splits.push({
      meters: next.meters - done.meters,
      activeSeconds: next.seconds - done.seconds,
      isWhole: next.meters >= boundaryMeters,
    });
    done = next;
  }
  return splits;
}

/** The quickest whole split, where there is a slower one to beat. The earliest wins a tie. */
export function fastestSplit(splits: Split[]): Split | undefined {
  const whole = splits.filter((split) => split.isWhole);
  const paces = whole.map((split) => split.activeSeconds / split.meters);
  const quickestPace = Math.min(...paces);
  if (paces.every((pace) => pace === quickestPace)) return undefined;
  return whole[paces.indexOf(quickestPace)];
}
