import { Linking } from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission as showPermissionSheet,
  SdkAvailabilityStatus,
  type Permission,
} from 'react-native-health-connect';

import { createWorkoutReader } from './health-connect-workouts';
import type { HealthPermission, HealthSource } from './types';

const ACCESS: Permission[] = [
  { accessType: 'read', recordType: 'ExerciseSession' },
  { accessType: 'read', recordType: 'Distance' },
];
const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

export function createHealth(): HealthSource {
  return {
    name: 'Health Connect',
    permissionState,
    requestPermission,
    listWorkouts: createWorkoutReader(),
    openSettings,
  };
}

async function permissionState(): Promise<HealthPermission> {
  const status = await getSdkStatus();
  if (needsPlayStore(status)) return 'store-outdated';
  if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'store-missing';

  await initialize();
  const readableTypes = (await getGrantedPermissions())
    .filter((permission) => permission.accessType === 'read')
    .map((permission) => permission.recordType);
  const hasAll = ACCESS.every((permission) => readableTypes.includes(permission.recordType));
  return hasAll ? 'granted' : 'not-granted';
}

async function requestPermission(): Promise<HealthPermission> {
  const state = await permissionState();
  if (state !== 'not-granted') return state;

  await showPermissionSheet(ACCESS);
  return permissionState();
}

async function openSettings(): Promise<void> {
  const status = await getSdkStatus();
  // The library starts the settings activity unchecked, which crashes where there is none.
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) openHealthConnectSettings();
  else await Linking.openURL(PLAY_STORE_URL);
}

/** Before Android 14, Health Connect is an app. This status also means that it is not installed. */
function needsPlayStore(status: number): boolean {
  return status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED;
}
