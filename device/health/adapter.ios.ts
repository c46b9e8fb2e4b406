import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isProtectedDataAvailableAsync,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
  type WorkoutSampleTyped,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { nameOfHealthKitSource } from './source-names';
import type { HealthPermission, HealthSource, Workout } from './types';
import { utcOffsetMinutesIn } from './utc-offset';

const ACCESS = {
  toRead: ['HKWorkoutTypeIdentifier', 'HKQuantityTypeIdentifierDistanceWalkingRunning'],
} as const;
const NO_LIMIT = 0;
const HEALTH_APP_URL = 'x-apple-health://';

export function createHealth(): HealthSource {
  return { name: 'Apple Health', permissionState, requestPermission, listWorkouts, openSettings };
}

async function permissionState(): Promise<HealthPermission> {
  if (!isHealthDataAvailable()) return 'store-missing';

  const status = await getRequestStatusForAuthorization(ACCESS);
  if (status !== AuthorizationRequestStatus.unnecessary) return 'not-granted';
  return (await isProtectedDataAvailableAsync()) ? 'undisclosed' : 'store-locked';
}

async function requestPermission(): Promise<HealthPermission> {
  // The request's own result says only that the sheet was shown.
  if (isHealthDataAvailable()) await requestAuthorization(ACCESS);
  return permissionState();
}

async function listWorkouts(since: number): Promise<Workout[]> {
  const proxies = await queryWorkoutSamples({
    filter: {
      workoutActivityType: WorkoutActivityType.running,
      date: { startDate: new Date(since) },
    },
    ascending: true,
    limit: NO_LIMIT,
  });
  return proxies.map((proxy) => toWorkout(proxy.toJSON()));
}

// Health access is set in the Health app. Kilopaw's own page in Settings does not list it.
async function openSettings(): Promise<void> {
  await Linking.openURL(HEALTH_APP_URL);
}

function toWorkout(sample: WorkoutSampleTyped): Workout {
  const { HKIndoorWorkout, HKTimeZone, HKWasUserEntered } = sample.metadata;
  return {
    id: sample.uuid,
    sourceId: sample.sourceRevision.source.bundleIdentifier,
    sourceName: nameOfHealthKitSource(sample.sourceRevision),
    startedAt: sample.startDate.getTime(),
    endedAt: sample.endDate.getTime(),
    utcOffsetMinutes: HKTimeZone ? utcOffsetMinutesIn(HKTimeZone, sample.startDate) : undefined,
    // The library converts every duration to seconds and every distance to metres.
    activeSeconds: sample.duration.quantity,
    meters: sample.totalDistance?.quantity ?? 0,
    isIndoor: HKIndoorWorkout === true,
    isTypedIn: HKWasUserEntered === true,
  };
}
