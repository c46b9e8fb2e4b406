import type { Recording } from '../types';
import { evenTimeline, routeTimeline, walkTimeline } from './timeline';

/**
 * Ends a recording earlier: at the last point of its route up to `endedAt`, or, with no route that
 * tells the whole run, by taking off distance and steps in proportion to the time.
 */
export function trimRecording(recording: Recording, endedAt: string): Recording {
  const askedEndMs = Math.max(Date.parse(endedAt), Date.parse(recording.startedAt));
  if (askedEndMs >= Date.parse(recording.endedAt)) return recording;

  const { route, steps, rideMeters, ...figures } = recording;
  const keptRoute = route?.filter((point) => point.t <= askedEndMs);
  const lastPoint = keptRoute?.at(-1);
  const timeline = routeTimeline(recording, route);
  const endsOnRoute = timeline && lastPoint && lastPoint.t > Date.parse(recording.startedAt);
  const endMs = endsOnRoute ? lastPoint.t : askedEndMs;
  const end = walkTimeline(timeline ?? evenTimeline(recording), 't')(endMs);

  const trimmed: Recording = {
    ...figures,
    endedAt: new Date(endMs).toISOString(),
    activeSeconds: Math.min(recording.activeSeconds, Math.round(end.seconds)),
    meters: Math.round(end.meters),
  };
  if (keptRoute) trimmed.route = keptRoute;
  if (steps !== undefined) {
    trimmed.steps = Math.round((steps * trimmed.meters) / Math.max(1, recording.meters));
  }
  // A ride leaves a gap in the line. With no gap left, it went with the end that was cut off.
  if (rideMeters && keptRoute?.some((point) => point.startsStretch)) {
    trimmed.rideMeters = rideMeters;
  }
  return trimmed;
}
