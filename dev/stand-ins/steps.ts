import { createStore, type StoreApi } from 'zustand/vanilla';

import { type CounterReading, stepsInReadings } from '@/device/steps/counter-readings';
import type { Steps, StepsAccess } from '@/device/steps/types';
import type { Storage } from '@/device/storage/types';

import type { StandInClock } from './clock';

export type StepsConditions = {
  /** From `undetermined`, the runner says yes when asked. */
  access: StepsAccess;
  stepsPerMinute: number;
  /** Steps are then counted but not reported, as on iOS. */
  isScreenLocked: boolean;
};

export type StandInSteps = Steps & {
  conditions: StoreApi<StepsConditions>;
  set(conditions: Partial<StepsConditions>): void;
  add(steps: number): void;
  /** Sets the hardware's counter to zero, as restarting a phone does. */
  restartCounter(): void;
  isStarted(): boolean;
  dropListeners(): void;
};

type Counting = { since: number; readings: CounterReading[] };

const STORAGE_KEY = 'steps';

export function createStandInSteps(world: { clock: StandInClock; storage: Storage }): StandInSteps {
  const { clock, storage } = world;
  const conditions = createStore<StepsConditions>(() => ({
    access: 'granted',
    stepsPerMinute: 170,
    isScreenLocked: false,
  }));
  let counter = 0;
  let counting: Counting | null = null;
  let onCount: ((count: number) => void) | undefined;

  const restored = storage.get(STORAGE_KEY).then((text) => {
    counting = JSON.parse(text ?? 'null') as Counting | null;
    counter = counting?.readings.at(-1)?.counter ?? 0;
  });

  function report(): void {
    if (!counting || conditions.getState().isScreenLocked) return;
    onCount?.(stepsInReadings(counting.readings, counting.since, Infinity));
  }

  function add(steps: number): void {
    const counterBefore = Math.round(counter);
    counter += steps;
    if (!counting || Math.round(counter) === counterBefore) return;

    counting.readings.push({ at: clock.now(), counter: Math.round(counter) });
    void storage.set(STORAGE_KEY, JSON.stringify(counting));
    report();
  }

  clock.onAdvance((elapsedMs) => add((conditions.getState().stepsPerMinute * elapsedMs) / 60_000));
  conditions.subscribe(report);

  return {
    access: async () => conditions.getState().access,
    async requestAccess() {
      if (conditions.getState().access === 'undetermined')
        conditions.setState({ access: 'granted' });
      return conditions.getState().access;
    },
    async start(since) {
      await restored;
      counting ??= { since, readings: [{ at: clock.now(), counter: Math.round(counter) }] };
      report();
    },
    async stop() {
      await restored;
      counting = null;
      await storage.remove([STORAGE_KEY]);
    },
    async countBetween(since, until) {
      await restored;
      return stepsInReadings(counting?.readings ?? [], since, until);
    },
    onCount(listener) {
      onCount = listener;
    },
    conditions,
    set: conditions.setState,
    add,
    restartCounter() {
      counter = 0;
    },
    isStarted: () => counting !== null,
    dropListeners() {
      onCount = undefined;
    },
  };
}
