import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import {
  aggregateRecord,
  ExerciseSegmentType,
  ExerciseType,
  initialize,
  readRecords,
  RecordingMethod,
  type ReadRecordsOptions,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';

import { nameOfAndroidApp } from './source-names';
import type { HealthSource, Workout } from './types';

type Session = RecordResult<'ExerciseSession'>;
type UnmeasuredWorkout = Omit<Workout, 'meters'>;

const RUNNING_TYPES: number[] = [ExerciseType.RUNNING, ExerciseType.RUNNING_TREADMILL];

export function createWorkoutReader(): HealthSource['listWorkouts'] {
  // Each distance costs a read from a daily quota, so one that has been found is not asked again.
  const metersById = new Map<string, number>();

  return async function listWorkouts(since: number): Promise<Workout[]> {
    await initialize();
    const sessions = await readEveryPage('ExerciseSession', {
      timeRangeFilter: { operator: 'after', startTime: new Date(since).toISOString() },
    });
    const runs = sessions.filter((session) => RUNNING_TYPES.includes(session.exerciseType));

    const workouts: Workout[] = [];
    for (const workout of runs.map(toUnmeasuredWorkout)) {
      const meters = metersById.get(workout.id) ?? (await readMeters(workout));
      if (meters > 0) metersById.set(workout.id, meters);
      workouts.push({ ...workout, meters });
    }
    return workouts;
  };
}

async function readEveryPage<Type extends RecordType>(
  recordType: Type,
  options: ReadRecordsOptions,
): Promise<RecordResult<Type>[]> {
  let page = await readRecords(recordType, options);
  const records = [...page.records];
  // The last page's token is null on some phones and an empty string on others.
  while (page.pageToken) {
    page = await readRecords(recordType, { ...options, pageToken: page.pageToken });
    records.push(...page.records);
  }
  return records;
}

/** A session holds no distance. That is in separate records, of which only its own app's count. */
async function readMeters({ sourceId, startedAt, endedAt }: UnmeasuredWorkout): Promise<number> {
  const filter: ReadRecordsOptions = {
    dataOriginFilter: [sourceId],
    timeRangeFilter: {
      operator: 'between',
      startTime: new Date(startedAt).toISOString(),
      endTime: new Date(endedAt).toISOString(),
    },
  };
  const { DISTANCE } = await aggregateRecord({ recordType: 'Distance', ...filter });
  if (DISTANCE.inMeters > 0) return DISTANCE.inMeters;

  // On some phones the total comes back empty although the app's records can be read.
  return sumWithoutOverlaps(await readEveryPage('Distance', filter), startedAt, endedAt);
}

/** Takes records oldest first. An app can write a run's laps, its total and the day's total too. */
function sumWithoutOverlaps(records: RecordResult<'Distance'>[], from: number, to: number): number {
  let meters = 0;
  let summedUntil = from;
  for (const record of records) {
    const endedAt = Date.parse(record.endTime);
    if (Date.parse(record.startTime) < summedUntil || endedAt > to) continue;
    meters += record.distance.inMeters;
    summedUntil = endedAt;
  }
  return meters;
}

function toUnmeasuredWorkout(session: Session): UnmeasuredWorkout {
  // The library's type serves writing too. A record that was read always has an id and an origin.
  const { id = '', dataOrigin = '', recordingMethod } = session.metadata ?? {};
  const zoneOffset = session.startZoneOffset;
  return {
    id,
    sourceId: dataOrigin,
    sourceName: nameOfAndroidApp(dataOrigin),
    startedAt: Date.parse(session.startTime),
    endedAt: Date.parse(session.endTime),
    utcOffsetMinutes: zoneOffset ? Math.round(zoneOffset.totalSeconds / 60) : undefined,
    activeSeconds: secondsOf(session) - pausedSecondsOf(session),
    isIndoor: session.exerciseType === ExerciseType.RUNNING_TREADMILL,
    isTypedIn: recordingMethod === RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
  };
}

function pausedSecondsOf({ segments = [] }: Session): number {
  return segments
    .filter((segment) => segment.segmentType === ExerciseSegmentType.PAUSE)
    .reduce((seconds, pause) => seconds + secondsOf(pause), 0);
}

function secondsOf(interval: { startTime: string; endTime: string }): number {
  return differenceInSeconds(interval.endTime, interval.startTime);
}
