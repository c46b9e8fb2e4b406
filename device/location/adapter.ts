import type { Fix } from '@kilopaw/rules';
import * as ExpoLocation from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { askToShowRunNotification } from './notification-permission';
import type { Location, LocationAccess } from './types';

const TASK_NAME = 'kilopaw-run-location';

// On Android, the lesser accuracy presets hide a distance filter of 25 to 100 m.
const EVERY_FIX: ExpoLocation.LocationOptions = {
  accuracy: ExpoLocation.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
};

const RUN_OPTIONS: ExpoLocation.LocationTaskOptions = {
  ...EVERY_FIX,
  activityType: ExpoLocation.ActivityType.Fitness,
  // iOS would otherwise end updates at a long traffic light, and not start them again.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Run in progress',
    notificationBody: 'Kilopaw is measuring your route.',
    killServiceOnDestroy: false,
  },
};

type TaskData = { locations?: ExpoLocation.LocationObject[] } | null;

/** Call this while the entry file loads: an event for a task not yet defined unregisters it. */
export function createLocation(): Location {
  let deliver: ((fixes: Fix[]) => Promise<void>) | undefined;

  TaskManager.defineTask<TaskData>(TASK_NAME, async ({ data }) => {
    // An error comes without locations. The runner sees it as a signal that has gone quiet.
    if (data?.locations) await deliver?.(data.locations.map(toFix));
  });

  return {
    async access() {
      return accessOf(await ExpoLocation.getForegroundPermissionsAsync());
    },
    async requestAccess() {
      const access = await accessOf(await ExpoLocation.requestForegroundPermissionsAsync());
      if (access === 'granted') await askToShowRunNotification();
      return access;
    },
    async preview(listener) {
      const subscription = await ExpoLocation.watchPositionAsync(EVERY_FIX, (location) =>
        listener(toFix(location)),
      );
      return () => subscription.remove();
    },
    start: () => ExpoLocation.startLocationUpdatesAsync(TASK_NAME, RUN_OPTIONS),
    async stop() {
      const hasStarted = await ExpoLocation.hasStartedLocationUpdatesAsync(TASK_NAME);
      if (hasStarted) await ExpoLocation.stopLocationUpdatesAsync(TASK_NAME);
    },
    onFixes(listener) {
      deliver = listener;
    },
  };
}

async function accessOf(
  permission: ExpoLocation.LocationPermissionResponse,
): Promise<LocationAccess> {
  // First, because iOS reports every app as denied while location is switched off.
  if (!(await ExpoLocation.hasServicesEnabledAsync())) return 'switched-off';
  if (!permission.granted) return permission.status;

  const isApproximate =
    permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

function toFix({ coords, timestamp, mocked }: ExpoLocation.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    t: Math.round(timestamp),
    // The distance rule drops a fix whose accuracy is unknown, which both platforms give as 0 or less.
    acc: coords.accuracy ?? 0,
    speed: coords.speed !== null && coords.speed >= 0 ? coords.speed : undefined,
    mocked: mocked || undefined,
  };
}
