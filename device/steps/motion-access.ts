import { Pedometer } from 'expo-sensors';

import type { StepsAccess } from './types';

export async function motionAccess(): Promise<StepsAccess> {
  if (!(await Pedometer.isAvailableAsync())) return 'unavailable';
  const { status } = await Pedometer.getPermissionsAsync();
  return status;
}

export async function requestMotionAccess(): Promise<StepsAccess> {
  if (!(await Pedometer.isAvailableAsync())) return 'unavailable';
  const { status } = await Pedometer.requestPermissionsAsync();
  return status;
}
