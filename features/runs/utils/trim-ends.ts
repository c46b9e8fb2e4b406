import type { RoutePoint, RunTotals } from '@kilopaw/rules';

const STEP_MS = 10_000;

/**
 * The moments that a run can be trimmed to, earliest first and at least ten seconds apart. They
 * follow the route where there is one, so an hour of forgetting to stop is one step, not hundreds.
 */
export function trimEnds(run: RunTotals, route: RoutePoint[] | undefined): number[] {
  const startMs = Date.parse(run.startedAt);
  const endMs = Date.parse(run.endedAt);
  const moments = route ? route.map((point) => point.t) : everyStep(startMs, endMs);

  const ends: number[] = [];
  for (const moment of moments.reverse()) {
    const nextEnd = ends.at(-1) ?? endMs;
    if (moment > startMs && nextEnd - moment >= STEP_MS) ends.push(moment);
  }
  return ends.reverse();
}

function everyStep(startMs: number, endMs: number): number[] {
  const length = Math.ceil((endMs - startMs) / STEP_MS);
  return Array.from({ length }, (_, index) => startMs + index * STEP_MS);
}
