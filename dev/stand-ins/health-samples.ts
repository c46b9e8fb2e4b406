import type { WorkoutSampleTyped } from '@kingstinct/react-native-healthkit';
import type { AggregateResult, RecordResult } from 'react-native-health-connect';

// Replies of the two health libraries: of the libraries' own types, with the fields and values
// that their native code builds. They are not in a test file, so that tsc checks them.
// Each describes 10 km from 07:00 to 07:55 UTC.

const START = '2026-06-10T07:00:00Z';
const END = '2026-06-10T07:55:00Z';

export const GARMIN_PACKAGE = 'com.garmin.android.apps.connectmobile';

type Session = RecordResult<'ExerciseSession'>;
type DistanceRecord = RecordResult<'Distance'>;

/** Kotlin sends null for each value that the library's types call optional. */
export type FromKotlin<Reply> = {
  [Key in keyof Reply]: undefined extends Reply[Key] ? Reply[Key] | null : Reply[Key];
};

/** As `toJSON` in WorkoutProxy.swift builds it. */
export function aHealthKitWorkout(changes: Partial<WorkoutSampleTyped> = {}): WorkoutSampleTyped {
  return {
    uuid: '6F1B0C52-3A0E-4C7D-9B55-0D6C1E2F8A41',
    workoutActivityType: 37,
    startDate: new Date(START),
    endDate: new Date(END),
    duration: { unit: 's', quantity: 3180.4 },
    totalDistance: { unit: 'meters', quantity: 10_000 },
    hasUndeterminedDuration: false,
    metadata: {},
    activities: [],
    sampleType: {
      identifier: 'HKWorkoutTypeIdentifier',
      allowsRecalibrationForEstimates: false,
      isMinimumDurationRestricted: false,
      isMaximumDurationRestricted: false,
    },
    sourceRevision: {
      source: { name: 'Connect', bundleIdentifier: 'com.garmin.connect.mobile' },
      version: '5.9.0',
      operatingSystemVersion: '18.5.0',
      productType: 'iPhone16,1',
    },
    ...changes,
  };
}

/** As `parseRecord` in ReactExerciseSessionRecord.kt builds it, less the route that we never read. */
export function anExerciseSession(changes: Partial<Session> = {}): FromKotlin<Session> {
  return {
    startTime: START,
    startZoneOffset: null,
    endTime: END,
    endZoneOffset: null,
    notes: null,
    title: null,
    exerciseType: 56,
    laps: [],
    segments: [],
    ...changes,
    metadata: {
      id: '0b9d7c1e-52a4-4f0b-8f43-6a1d2c3e4f50',
      clientRecordVersion: 0,
      dataOrigin: GARMIN_PACKAGE,
      lastModifiedTime: '2026-06-10T08:02:11.482Z',
      recordingMethod: 1,
      ...changes.metadata,
    },
  };
}

/** As `parseRecord` in ReactDistanceRecord.kt builds it. */
export function aDistanceRecord(
  meters: number,
  changes: Partial<DistanceRecord> = {},
): DistanceRecord {
  return {
    startTime: START,
    endTime: END,
    distance: aLength(meters),
    metadata: { dataOrigin: GARMIN_PACKAGE, recordingMethod: 1 },
    ...changes,
  };
}

/** As `parseAggregationResult` there builds it: no records make a length of 0. */
export function aDistanceTotalOf(records: DistanceRecord[]): AggregateResult<'Distance'> {
  return {
    DISTANCE: aLength(records.reduce((meters, record) => meters + record.distance.inMeters, 0)),
    dataOrigins: records.flatMap((record) => record.metadata?.dataOrigin ?? []),
  };
}

function aLength(meters: number): DistanceRecord['distance'] {
  return {
    inMeters: meters,
    inKilometers: meters / 1000,
    inMiles: meters / 1609.34,
    inInches: meters / 0.0254,
    inFeet: meters / 0.3048,
  };
}
