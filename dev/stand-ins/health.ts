import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/device/clock/types';
import type { HealthPermission, HealthSource, Workout } from '@/device/health/types';
import type { Storage } from '@/device/storage/types';

const STORAGE_KEY = 'health';
const SECONDS_PER_METER = 0.33;

type HealthCondition = 'working' | 'missing' | 'outdated' | 'locked' | 'throwing' | 'silent';

type HealthMemory = {
  workouts: Workout[];
  condition: HealthCondition;
  /** Whether the store keeps a refusal to itself, as on iOS. */
  hidesAnswer: boolean;
  /** What the runner will answer when asked. */
  willAllow: boolean;
  access: 'unasked' | 'allowed' | 'refused';
};

export type StandInHealth = HealthSource & {
  store: StoreApi<HealthMemory>;
  set(change: Partial<HealthMemory>): void;
  /** By default a 10 km run from Garmin Connect that has just ended. */
  addWorkout(workout?: Partial<Workout>): Workout;
  changeWorkout(id: string, change: Partial<Workout>): void;
};

type World = { clock: Clock; storage: Storage };

export function createStandInHealth({ clock, storage }: World): StandInHealth {
  const store = createStore<HealthMemory>(() => ({
    workouts: [],
    condition: 'working',
    hidesAnswer: false,
    willAllow: true,
    access: 'unasked',
  }));
  const loaded = storage.get(STORAGE_KEY).then((stored) => {
    if (stored) store.setState(JSON.parse(stored) as HealthMemory);
  });

  function set(change: Partial<HealthMemory>): void {
    store.setState(change);
    void storage.set(STORAGE_KEY, JSON.stringify(store.getState()));
  }

  async function open(): Promise<HealthMemory> {
    await loaded;
    const memory = store.getState();
    if (memory.condition === 'throwing') throw new Error('The health store failed.');
    if (memory.condition === 'silent') return new Promise(() => {});
    return memory;
  }

  return {
    name: 'Health',
    store,
    set,

    async permissionState() {
      return permissionOf(await open());
    },

    async requestPermission() {
      const memory = await open();
      if (permissionOf(memory) === 'not-granted') {
        set({ access: memory.willAllow ? 'allowed' : 'refused' });
      }
      return permissionOf(store.getState());
    },

    async listWorkouts(since) {
      const { access, workouts } = await open();
      return access === 'allowed' ? workouts.filter((workout) => workout.startedAt >= since) : [];
    },

    // A runner who goes to the settings puts things right there.
    async openSettings() {
      set({ condition: 'working', access: 'allowed' });
    },

    addWorkout(given = {}) {
      const { workouts } = store.getState();
      const id = `workout-${clock.now()}-${workouts.length}`;
      const workout = aWorkoutEndingBy(clock.now(), { id, ...given });
      set({ workouts: [...workouts, workout] });
      return workout;
    },

    changeWorkout(id, change) {
      const { workouts } = store.getState();
      set({ workouts: workouts.map((each) => (each.id === id ? { ...each, ...change } : each)) });
    },
  };
}

/** A workout whose times fit its distance. Unless a start or an end is given, it ends at `now`. */
export function aWorkoutEndingBy(now: number, given: Partial<Workout>): Workout {
  const meters = given.meters ?? 10_000;
  const durationMs = Math.round(meters * SECONDS_PER_METER) * 1000;
  const startedAt = given.startedAt ?? (given.endedAt ?? now) - durationMs;
  const endedAt = given.endedAt ?? startedAt + durationMs;
  return {
    id: `workout-${startedAt}`,
    sourceId: 'com.garmin.android.apps.connectmobile',
    sourceName: 'Garmin Connect',
    startedAt,
    endedAt,
    activeSeconds: (endedAt - startedAt) / 1000,
    meters,
    isIndoor: false,
    isTypedIn: false,
    ...given,
  };
}

function permissionOf({ condition, access, hidesAnswer }: HealthMemory): HealthPermission {
  if (condition === 'missing') return 'store-missing';
  if (condition === 'outdated') return 'store-outdated';
  if (access === 'unasked') return 'not-granted';
  if (condition === 'locked') return 'store-locked';
  if (hidesAnswer) return 'undisclosed';
  return access === 'allowed' ? 'granted' : 'not-granted';
}
