import { Linking } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

import { createHealth } from './adapter';

jest.mock('react-native-health-connect');

const healthConnect = jest.mocked(HealthConnect);
const { SDK_AVAILABLE, SDK_UNAVAILABLE, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED } =
  HealthConnect.SdkAvailabilityStatus;

const READ_EXERCISE = { accessType: 'read', recordType: 'ExerciseSession' } as const;
const READ_DISTANCE = { accessType: 'read', recordType: 'Distance' } as const;

beforeEach(() => {
  jest.clearAllMocks();
  healthConnect.getSdkStatus.mockResolvedValue(SDK_AVAILABLE);
  healthConnect.getGrantedPermissions.mockResolvedValue([READ_EXERCISE, READ_DISTANCE]);
});

it('is granted with both exercise and distance', async () => {
  expect(await createHealth().permissionState()).toBe('granted');
});

it('is not granted with exercise alone', async () => {
  healthConnect.getGrantedPermissions.mockResolvedValue([READ_EXERCISE]);

  expect(await createHealth().permissionState()).toBe('not-granted');
});

it('asks only to read exercise and distance', async () => {
  healthConnect.getGrantedPermissions.mockResolvedValueOnce([]);

  expect(await createHealth().requestPermission()).toBe('granted');
  expect(healthConnect.requestPermission).toHaveBeenCalledWith([READ_EXERCISE, READ_DISTANCE]);
});

it('reports a refusal', async () => {
  healthConnect.getGrantedPermissions.mockResolvedValue([]);

  expect(await createHealth().requestPermission()).toBe('not-granted');
});

it.each([
  ['store-missing', SDK_UNAVAILABLE],
  ['store-outdated', SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED],
])('reports %s without starting a client', async (state, status) => {
  healthConnect.getSdkStatus.mockResolvedValue(status);

  expect(await createHealth().requestPermission()).toBe(state);
  expect(healthConnect.initialize).not.toHaveBeenCalled();
});

it('opens Health Connect’s own settings', async () => {
  await createHealth().openSettings();

  expect(healthConnect.openHealthConnectSettings).toHaveBeenCalled();
});

it('opens the Play Store instead while Health Connect needs an update', async () => {
  healthConnect.getSdkStatus.mockResolvedValue(SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED);

  await createHealth().openSettings();

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('apps.healthdata'));
  expect(healthConnect.openHealthConnectSettings).not.toHaveBeenCalled();
});
