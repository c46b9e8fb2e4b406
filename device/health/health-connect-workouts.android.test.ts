import {
  aggregateRecord,
  readRecords,
  type ReadRecordsOptions,
  type ReadRecordsResult,
  type RecordResult,
} from 'react-native-health-connect';

import {
  aDistanceRecord,
  aDistanceTotalOf,
  anExerciseSession,
  GARMIN_PACKAGE,
  type FromKotlin,
} from '@/dev/stand-ins/health-samples';

import { createWorkoutReader } from './health-connect-workouts';

jest.mock('react-native-health-connect');

type Session = RecordResult<'ExerciseSession'>;

beforeEach(() => jest.clearAllMocks());

function aPage(records: FromKotlin<Session>[], pageToken: string | null = null) {
  return { records, pageToken } as ReadRecordsResult<'ExerciseSession'>;
}

function storeHolds({
  sessions = [anExerciseSession()],
  distances = [aDistanceRecord(10_000)],
  givesTotals = true,
}) {
  const writtenBy = ({ dataOriginFilter }: ReadRecordsOptions) =>
    distances.filter(
      (record) => dataOriginFilter?.includes(record.metadata?.dataOrigin ?? '') ?? true,
    );
  jest
    .mocked(aggregateRecord<'Distance'>)
    .mockImplementation(async (request) => aDistanceTotalOf(givesTotals ? writtenBy(request) : []));
  jest
    .mocked(readRecords)
    .mockImplementation(async (type, options) =>
      type === 'Distance' ? { records: writtenBy(options) } : aPage(sessions),
    );
}

async function readOne() {
  const [workout] = await createWorkoutReader()(0);
  return workout;
}

function read(changes: Partial<Session> = {}) {
  storeHolds({ sessions: [anExerciseSession(changes)] });
  return readOne();
}

describe('sessions', () => {
  it('reads a run', async () => {
    expect(await read()).toEqual({
      id: '0b9d7c1e-52a4-4f0b-8f43-6a1d2c3e4f50',
      sourceId: GARMIN_PACKAGE,
      sourceName: 'Garmin Connect',
      startedAt: Date.parse('2026-06-10T07:00:00Z'),
      endedAt: Date.parse('2026-06-10T07:55:00Z'),
      activeSeconds: 3300,
      meters: 10_000,
      isIndoor: false,
      isTypedIn: false,
    });
  });

  it('marks a treadmill run as indoor', async () => {
    expect(await read({ exerciseType: 57 })).toMatchObject({ isIndoor: true });
  });

  it('leaves out a bike ride', async () => {
    expect(await read({ exerciseType: 8 })).toBeUndefined();
  });

  it('marks a run that was typed in', async () => {
    expect(await read({ metadata: { recordingMethod: 3 } })).toMatchObject({ isTypedIn: true });
  });

  it('keeps the time zone where the run started', async () => {
    const startZoneOffset = { id: '+09:00', totalSeconds: 32_400 };

    expect(await read({ startZoneOffset })).toMatchObject({ utcOffsetMinutes: 540 });
  });

  it('takes pauses off the active time', async () => {
    const pause = {
      startTime: '2026-06-10T07:20:00Z',
      endTime: '2026-06-10T07:25:00Z',
      segmentType: 39,
      repetitions: 0,
    };

    expect(await read({ segments: [pause] })).toMatchObject({ activeSeconds: 3000 });
  });

  it.each([
    ['com.sec.android.app.shealth', 'Samsung Health'],
    ['com.strava', 'Strava'],
    ['fi.polar.polarflow', 'Polar'],
    ['android', 'Health Connect'],
  ])('calls %s "%s"', async (dataOrigin, sourceName) => {
    expect(await read({ metadata: { dataOrigin } })).toMatchObject({ sourceName });
  });

  it.each([null, ''])('reads every page until the token %p', async (lastToken) => {
    storeHolds({});
    jest
      .mocked(readRecords)
      .mockResolvedValueOnce(aPage([anExerciseSession({ metadata: { id: 'first' } })], 'page-2'))
      .mockResolvedValueOnce(aPage([anExerciseSession({ metadata: { id: 'second' } })], lastToken));

    const workouts = await createWorkoutReader()(Date.parse('2026-05-11T00:00:00Z'));

    expect(workouts.map((workout) => workout.id)).toEqual(['first', 'second']);
    expect(readRecords).toHaveBeenLastCalledWith('ExerciseSession', {
      timeRangeFilter: { operator: 'after', startTime: '2026-05-11T00:00:00.000Z' },
      pageToken: 'page-2',
    });
  });
});

describe('distance', () => {
  it('is 10 km when two apps each wrote 10 km for one exercise', async () => {
    const fromStrava = aDistanceRecord(10_000, { metadata: { dataOrigin: 'com.strava' } });
    storeHolds({ distances: [aDistanceRecord(10_000), fromStrava] });

    expect(await readOne()).toMatchObject({ meters: 10_000 });
  });

  it('is found at the next read when its record arrives late', async () => {
    const listWorkouts = createWorkoutReader();
    storeHolds({ distances: [] });
    expect(await listWorkouts(0)).toMatchObject([{ meters: 0 }]);

    storeHolds({ distances: [aDistanceRecord(10_000)] });

    expect(await listWorkouts(0)).toMatchObject([{ meters: 10_000 }]);
  });

  it('is not asked for again once it is known', async () => {
    const listWorkouts = createWorkoutReader();
    storeHolds({});

    await listWorkouts(0);
    await listWorkouts(0);

    expect(aggregateRecord).toHaveBeenCalledTimes(1);
  });

  describe('where the store gives no total', () => {
    const firstLap = aDistanceRecord(4000, { endTime: '2026-06-10T07:22:00Z' });
    const secondLap = aDistanceRecord(6000, { startTime: '2026-06-10T07:22:00Z' });

    it('is the sum of the app’s records', async () => {
      storeHolds({ givesTotals: false, distances: [firstLap, secondLap] });

      expect(await readOne()).toMatchObject({ meters: 10_000 });
    });

    it('does not add the run’s total to its laps', async () => {
      storeHolds({ givesTotals: false, distances: [firstLap, aDistanceRecord(10_000), secondLap] });

      expect(await readOne()).toMatchObject({ meters: 10_000 });
    });

    it('leaves out a record that runs past the workout', async () => {
      const restOfDay = aDistanceRecord(14_000, { endTime: '2026-06-10T23:59:59Z' });
      storeHolds({ givesTotals: false, distances: [restOfDay, firstLap, secondLap] });

      expect(await readOne()).toMatchObject({ meters: 10_000 });
    });
  });
});
