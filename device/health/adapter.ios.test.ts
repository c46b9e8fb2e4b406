import * as HealthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { aHealthKitWorkout } from '@/dev/stand-ins/health-samples';

import { createHealth } from './adapter';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  isProtectedDataAvailableAsync: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const healthKit = jest.mocked(HealthKit);
const { shouldRequest, unnecessary } = HealthKit.AuthorizationRequestStatus;

beforeEach(() => {
  jest.clearAllMocks();
  healthKit.isHealthDataAvailable.mockReturnValue(true);
  healthKit.isProtectedDataAvailableAsync.mockResolvedValue(true);
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(unnecessary);
});

async function read(changes: Partial<HealthKit.WorkoutSampleTyped> = {}) {
  const proxy = { toJSON: () => aHealthKitWorkout(changes) } as HealthKit.WorkoutProxyTyped;
  healthKit.queryWorkoutSamples.mockResolvedValue([proxy]);
  const [workout] = await createHealth().listWorkouts(0);
  return workout;
}

describe('permission', () => {
  it('is not granted until the sheet has been shown', async () => {
    healthKit.getRequestStatusForAuthorization.mockResolvedValue(shouldRequest);

    expect(await createHealth().permissionState()).toBe('not-granted');
  });

  it('is undisclosed afterwards, whatever the runner answered', async () => {
    expect(await createHealth().requestPermission()).toBe('undisclosed');
  });

  it('is asked only for reading workouts and distance', async () => {
    await createHealth().requestPermission();

    expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
      toRead: ['HKWorkoutTypeIdentifier', 'HKQuantityTypeIdentifierDistanceWalkingRunning'],
    });
  });

  it('is not asked on a device without Health', async () => {
    healthKit.isHealthDataAvailable.mockReturnValue(false);

    expect(await createHealth().requestPermission()).toBe('store-missing');
    expect(healthKit.requestAuthorization).not.toHaveBeenCalled();
  });

  it('reports the store as locked while the phone is', async () => {
    healthKit.isProtectedDataAvailableAsync.mockResolvedValue(false);

    expect(await createHealth().permissionState()).toBe('store-locked');
  });

  it('is changed in the Health app', async () => {
    await createHealth().openSettings();

    expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
  });
});

describe('workouts', () => {
  it('asks for every running workout since the given time', async () => {
    const since = new Date('2026-05-11T00:00:00Z');
    healthKit.queryWorkoutSamples.mockResolvedValue([]);

    await createHealth().listWorkouts(since.getTime());

    expect(healthKit.queryWorkoutSamples).toHaveBeenCalledWith({
      filter: { workoutActivityType: 37, date: { startDate: since } },
      ascending: true,
      limit: 0,
    });
  });

  it('reads a workout that has no metadata', async () => {
    expect(await read()).toEqual({
      id: '6F1B0C52-3A0E-4C7D-9B55-0D6C1E2F8A41',
      sourceId: 'com.garmin.connect.mobile',
      sourceName: 'Garmin Connect',
      startedAt: Date.parse('2026-06-10T07:00:00Z'),
      endedAt: Date.parse('2026-06-10T07:55:00Z'),
      activeSeconds: 3180.4,
      meters: 10_000,
      isIndoor: false,
      isTypedIn: false,
    });
  });

  it('reads a missing distance as 0', async () => {
    expect(await read({ totalDistance: undefined })).toMatchObject({ meters: 0 });
  });

  it('marks a treadmill run as indoor', async () => {
    expect(await read({ metadata: { HKIndoorWorkout: true } })).toMatchObject({ isIndoor: true });
  });

  it('marks a workout that was typed in', async () => {
    expect(await read({ metadata: { HKWasUserEntered: true } })).toMatchObject({ isTypedIn: true });
  });

  it.each([
    ['Asia/Tokyo', 540],
    ['America/Los_Angeles', -420],
    ['Asia/Kathmandu', 345],
    ['Somewhere/Unknown', undefined],
  ])('reads the time zone %s as the offset %s', async (HKTimeZone, minutes) => {
    expect(await read({ metadata: { HKTimeZone } })).toHaveProperty('utcOffsetMinutes', minutes);
  });

  it('keeps the name of a watch’s owner out of the source', async () => {
    const sourceRevision = {
      source: { name: 'Runner’s Apple Watch', bundleIdentifier: 'com.apple.health.81A4C3D2' },
      operatingSystemVersion: '11.5.0',
      productType: 'Watch7,1',
    };

    expect(await read({ sourceRevision })).toMatchObject({ sourceName: 'Apple Watch' });
  });

  it('calls any other app by its own name', async () => {
    const sourceRevision = {
      source: { name: 'Strava', bundleIdentifier: 'com.strava.stravaride' },
      operatingSystemVersion: '18.5.0',
    };

    expect(await read({ sourceRevision })).toMatchObject({ sourceName: 'Strava' });
  });
});
