/**
 * Whether workouts can be read now, and if not, why. `undisclosed` is iOS once it has asked: it
 * never tells an app the answer, and a refusal looks like an empty store.
 */
export type HealthPermission =
  'granted' | 'undisclosed' | 'not-granted' | 'store-missing' | 'store-outdated' | 'store-locked';

/** A running workout in the health store. Times are epoch milliseconds. */
export type Workout = {
  /** The store's own id, which stays the same from one read to the next. */
  id: string;
  /** The bundle identifier or package name of the app that wrote it. */
  sourceId: string;
  sourceName: string;
  startedAt: number;
  endedAt: number;
  /** Missing where the app stored no time zone. */
  utcOffsetMinutes?: number;
  activeSeconds: number;
  /** 0 until the app has written a distance, which can be later than the workout. */
  meters: number;
  isIndoor: boolean;
  isTypedIn: boolean;
};

export type HealthSource = {
  /** What the runner knows the store as. */
  name: string;
  permissionState(): Promise<HealthPermission>;
  /** Shows the system's permission sheet, if the system still offers it. */
  requestPermission(): Promise<HealthPermission>;
  /** Running workouts, outdoor and treadmill, from `since` (epoch milliseconds) on. */
  listWorkouts(since: number): Promise<Workout[]>;
  /** Opens the place where the runner can allow access, or get or update the store. */
  openSettings(): Promise<void>;
};
