import * as ExpoLocation from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createLocation } from './adapter';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('./notification-permission');
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const expoLocation = jest.mocked(ExpoLocation);

beforeEach(() => {
  jest.clearAllMocks();
  expoLocation.hasServicesEnabledAsync.mockResolvedValue(true);
});

function permissionIs(answer: object) {
  const permission = { granted: true, status: 'granted', ...answer };
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue(
    permission as ExpoLocation.LocationPermissionResponse,
  );
}

async function deliveriesOf(data: unknown) {
  const listener = jest.fn();
  createLocation().onFixes(listener);
  const task = jest.mocked(TaskManager.defineTask).mock.lastCall?.[1];
  await task?.({ data, error: null, executionInfo: { eventId: '1', taskName: 'task' } });
  return listener.mock.calls.flat();
}

function aLocation(coords: object) {
  return {
    timestamp: 1_780_000_000_000.4,
    coords: { latitude: 52, longitude: 4, accuracy: 6, speed: 3, ...coords },
  };
}

it('defines its task at once, as a headless start needs', () => {
  createLocation();

  expect(TaskManager.defineTask).toHaveBeenCalledTimes(1);
});

it('asks for every fix, in a service that outlives the app’s window', async () => {
  await createLocation().start();

  expect(expoLocation.startLocationUpdatesAsync.mock.lastCall?.[1]).toMatchObject({
    accuracy: ExpoLocation.Accuracy.BestForNavigation,
    distanceInterval: 0,
    timeInterval: 1000,
    activityType: ExpoLocation.ActivityType.Fitness,
    pausesUpdatesAutomatically: false,
    foregroundService: { killServiceOnDestroy: false },
  });
});

it('delivers a batch as fixes with whole milliseconds', async () => {
  const batches = await deliveriesOf({ locations: [aLocation({})] });

  expect(batches).toEqual([[{ lat: 52, lng: 4, t: 1_780_000_000_000, acc: 6, speed: 3 }]]);
});

it('leaves out a speed that iOS marks as unknown', async () => {
  const [[fix]] = await deliveriesOf({ locations: [aLocation({ speed: -1 })] });

  expect(fix.speed).toBeUndefined();
});

it('passes on that a location was mocked', async () => {
  const [[fix]] = await deliveriesOf({ locations: [{ ...aLocation({}), mocked: true }] });

  expect(fix.mocked).toBe(true);
});

it('delivers nothing for an error without data', async () => {
  expect(await deliveriesOf(null)).toEqual([]);
});

it.each([
  ['granted', { android: { accuracy: 'fine' } }],
  ['approximate', { android: { accuracy: 'coarse' } }],
  ['approximate', { ios: { accuracy: 'reduced' } }],
  ['denied', { granted: false, status: 'denied' }],
])('reads access as %s from %j', async (access, answer) => {
  permissionIs(answer);

  expect(await createLocation().access()).toBe(access);
});

it('tells location switched off from a refusal', async () => {
  permissionIs({ granted: false, status: 'denied' });
  expoLocation.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await createLocation().access()).toBe('switched-off');
});

it('does not stop updates that never started, which would throw', async () => {
  expoLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await createLocation().stop();

  expect(expoLocation.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
