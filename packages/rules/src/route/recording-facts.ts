import type { Recording, RecordingFacts } from '../types';
import { bestSecondsOf } from './bests';
import { routeMeters } from './geometry';

/** How much longer than its route a phone run may claim to be. */
const MAX_CLAIM_RATIO = 1.01;

export function factsOfRecording(recording: Recording): RecordingFacts {
  const { route, ...figures } = recording;
  const run = { ...figures, meters: Math.round(creditedMeters(recording)) };
  return {
    ...run,
    hasRoute: route !== undefined && route.length > 1,
    bestSeconds: bestSecondsOf(run, route),
  };
}

/** A watch's or another app's own figure stands. A phone's has to be borne out by its route. */
function creditedMeters({ source, mode, meters, route }: Recording): number {
  if (source !== 'phone' || mode !== 'outdoor' || !route) return meters;

  const measuredMeters = routeMeters(route);
  return meters > measuredMeters * MAX_CLAIM_RATIO ? measuredMeters : meters;
}
