import { RUN_SOURCES, type RecordingFacts, type RunFacts } from '../types';

/**
 * Adds one source's recording to a run. The recording with more metres gives the distance, times
 * and source, and the watch gives the heart rate. The result is the same in either arrival order.
 */
export function mergeRecording(
  stored: RunFacts | undefined,
  id: string,
  recording: RecordingFacts,
): RunFacts {
  if (!stored) return { ...recording, id, recordedBy: [recording.source], hidden: false };
  if (stored.recordedBy.includes(recording.source)) return stored;

  const [leader, other] = leads(recording, stored) ? [recording, stored] : [stored, recording];
  const [watch, phone] = recording.source === 'watch' ? [recording, stored] : [stored, recording];
  const sources = [...stored.recordedBy, recording.source];
  return {
    ...leader,
    id,
    petId: leader.petId ?? other.petId,
    avgHeartRate: watch.avgHeartRate ?? phone.avgHeartRate,
    recordedBy: RUN_SOURCES.filter((source) => sources.includes(source)),
    title: stored.title,
    hidden: stored.hidden,
  };
}

function leads(recording: RecordingFacts, stored: RecordingFacts): boolean {
  if (recording.meters === stored.meters) return recording.source === 'phone';
  return recording.meters > stored.meters;
}
