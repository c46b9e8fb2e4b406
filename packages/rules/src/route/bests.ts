import { BEST_DISTANCES, type BestDistance, type BestSeconds, type RoutePoint } from '../types';
import {
  evenTimeline,
  routeTimeline,
  walkTimeline,
  type RunTotals,
  type Timeline,
} from './timeline';

export const BESTS: Record<BestDistance, { name: string; meters: number }> = {
  '1k': { name: '1K', meters: 1_000 },
  '5k': { name: '5K', meters: 5_000 },
  '10k': { name: '10K', meters: 10_000 },
  half: { name: 'Half', meters: 21_097 },
  marathon: { name: 'Marathon', meters: 42_195 },
};

/** A run's quickest time over each distance that it covers; without a route, at its average pace. */
export function bestSecondsOf(run: RunTotals, route: RoutePoint[] | undefined): BestSeconds {
  const timeline = routeTimeline(run, route) ?? evenTimeline(run);
  const bestSeconds: BestSeconds = {};
  for (const distance of BEST_DISTANCES) {
    const { meters } = BESTS[distance];
    if (run.meters >= meters) bestSeconds[distance] = quickestSeconds(timeline, meters, run.meters);
  }
  return bestSeconds;
}

/** The pace is even between two marks, so the quickest piece starts or ends at one of them. */
function quickestSeconds(timeline: Timeline, meters: number, runMeters: number): number {
  const startAt = walkTimeline(timeline, 'meters');
  const endAt = walkTimeline(timeline, 'meters');
  let quickest = Infinity;
  for (const mark of timeline) {
    if (mark.meters >= meters) {
      quickest = Math.min(quickest, mark.seconds - startAt(mark.meters - meters).seconds);
    }
    if (mark.meters + meters <= runMeters) {
      quickest = Math.min(quickest, endAt(mark.meters + meters).seconds - mark.seconds);
    }
  }
  return Math.max(0, Math.round(quickest));
}
