import { cleanFixes, metersForSteps, type Recording } from '@kilopaw/rules';

import type { RecordingMessage } from '../protocol/messages';

type WatchRecording = RecordingMessage['recording'];
type Distance = Pick<Recording, 'meters' | 'route' | 'rideMeters' | 'steps' | 'strideMeters'>;

export function toRecording({ run, recording }: RecordingMessage): Recording {
  return {
    source: 'watch',
    mode: run.mode,
    petId: run.petId,
    startedAt: new Date(recording.startedAt).toISOString(),
    endedAt: new Date(recording.endedAt).toISOString(),
    utcOffsetMinutes: recording.utcOffsetMinutes,
    activeSeconds: Math.round(recording.activeSeconds),
    avgHeartRate: recording.avgHeartRate,
    ...(run.mode === 'outdoor' ? outdoorDistance(recording) : indoorDistance(recording)),
  };
}

/** The watch's own figure stands, unless its fixes show a ride or it has no figure at all. */
function outdoorDistance({ startedAt, endedAt, pauses, fixes, meters }: WatchRecording): Distance {
  const cleaned = cleanFixes({
    startedAt,
    endedAt,
    pauses: pauses.map(({ from, to }) => [from, to]),
    fixes,
  });
  const route = cleaned.route.length > 1 ? cleaned.route : undefined;

  if (cleaned.rideMeters > 0) return { ...cleaned, route };
  return { route, meters: meters > 0 ? Math.round(meters) : cleaned.meters };
}

function indoorDistance({ steps, strideMeters, meters }: WatchRecording): Distance {
  if (steps === undefined || strideMeters === undefined) return { meters: Math.round(meters) };
  return { steps, strideMeters, meters: metersForSteps(steps, strideMeters) };
}
