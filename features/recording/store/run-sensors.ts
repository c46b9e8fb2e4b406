import type { RunMode } from '@kilopaw/rules';

import type { Location, LocationAccess } from '@/device/location/types';
import type { Steps, StepsAccess } from '@/device/steps/types';
import type { Device } from '@/device/types';

import type { RunIdentity } from './recorder-types';

type Sensors = Pick<Device, 'location' | 'steps'>;

export type SensorAccess = LocationAccess | StepsAccess;

export function sensorFor(device: Sensors, mode: RunMode): Location | Steps {
  return mode === 'outdoor' ? device.location : device.steps;
}

/** Starts a run's sensor without asking the runner anything. Resolves to whether it started. */
export async function tryToStartSensor(device: Sensors, run: RunIdentity): Promise<boolean> {
  const sensor = sensorFor(device, run.mode);
  try {
    if ((await sensor.access()) !== 'granted') return false;
    await sensor.start(run.startedAt);
    return true;
  } catch (error) {
    console.warn('The system refused to start a sensor.', error);
    return false;
  }
}

/** A sensor that fails to stop is stopped again at the next launch. */
export async function stopSensors(device: Sensors): Promise<void> {
  await Promise.allSettled([device.location.stop(), device.steps.stop()]);
}
