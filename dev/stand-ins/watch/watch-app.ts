import type { RunMode } from '@kilopaw/rules';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Storage } from '@/device/storage/types';
import type { PhoneMessage, Runner, WatchMessage } from '@/features/watch/protocol/messages';
import { afterCommand, type RunState, type RunStatus } from '@/features/watch/protocol/run-state';

import type { StandInClock } from '../clock';
import { runAfterHearing } from './joining';
import { extendWorkout, figuresOf, recordingMessageOf, type Workout } from './workout';

const LIVE_EVERY_MS = 3000;
const FINISHED_RUNS_REMEMBERED = 20;

export type WatchAppState = {
  pairing: 'unpaired' | 'connected' | 'disconnected';
  runner: Runner | null;
  workout: Workout | null;
  /** Finished workouts that no receipt has named yet. */
  outbox: Workout[];
  finishedRunIds: string[];
  metersPerSecond: number;
};

type WatchApp = {
  store: StoreApi<WatchAppState>;
  start(mode: RunMode): void;
  command(status: RunStatus): void;
  hear(text: string): void;
  /** Sends what a watch app sends when it opens or the phone comes into reach. */
  greet(): void;
};

type Dependencies = {
  clock: StandInClock;
  storage: Storage;
  newId(): string;
  send(message: WatchMessage): void;
};

const NEW_WATCH: WatchAppState = {
  pairing: 'unpaired',
  runner: null,
  workout: null,
  outbox: [],
  finishedRunIds: [],
  metersPerSecond: 10 / 3,
};

/** The watch's half of docs/watch.md, as the Swift and Kotlin cores implement it. */
export function createWatchApp({ clock, storage, newId, send }: Dependencies): WatchApp {
  const store = createSavedStore(storage);
  let msSinceLive = 0;

  function sendLive(): void {
    const { workout } = store.getState();
    msSinceLive = 0;
    send({ type: 'live', run: workout?.run, figures: workout ? figuresOf(workout) : undefined });
  }

  function setRun(run: RunState): void {
    const { workout: current, runner } = store.getState();
    const workout = current ? { ...current, run } : runner && newWorkout(run, runner);
    store.setState({ workout });
    sendLive();
    if (workout && run.status === 'stopped') finish(workout);
  }

  function newWorkout(run: RunState, { strideMeters }: Runner): Workout {
    const startedAt = Math.round(clock.now());
    const utcOffsetMinutes = clock.utcOffsetMinutes(startedAt);
    return { run, startedAt, utcOffsetMinutes, strideMeters, legs: [] };
  }

  function finish(workout: Workout): void {
    store.setState(({ outbox, finishedRunIds }) => ({
      workout: null,
      outbox: [...outbox, workout],
      finishedRunIds: [...finishedRunIds, workout.run.runId].slice(-FINISHED_RUNS_REMEMBERED),
    }));
    send(recordingMessageOf(workout));
  }

  function hearControl(heard: RunState, sentAt: number): void {
    const { runner, finishedRunIds, workout } = store.getState();
    const before = workout?.run;
    const ageSeconds = (clock.now() - sentAt) / 1000;
    const ownerId = runner?.ownerId;
    const run = runAfterHearing({ ownerId, finishedRunIds, before, heard, ageSeconds });
    if (run && JSON.stringify(run) !== JSON.stringify(before)) setRun(run);
  }

  clock.onAdvance((elapsedMs) => {
    const { workout, metersPerSecond } = store.getState();
    if (!workout) return;
    store.setState({ workout: extendWorkout(workout, elapsedMs / 1000, metersPerSecond) });
    msSinceLive += elapsedMs;
    if (msSinceLive >= LIVE_EVERY_MS) sendLive();
  });

  return {
    store,
    start(mode) {
      const { runner, workout } = store.getState();
      if (!runner || workout) return;
      const { ownerId, petId } = runner;
      const now = Math.round(clock.now());
      const identity = { runId: newId(), ownerId, petId, mode, startedAt: now };
      setRun({ ...identity, status: 'running', changedAt: now });
    },
    command(status) {
      const { workout } = store.getState();
      if (workout) setRun(afterCommand(workout.run, status, clock.now()));
    },
    hear(text) {
      const message = JSON.parse(text) as PhoneMessage & { sentAt: number };
      if (message.type === 'profile') store.setState({ runner: message.runner ?? null });
      if (message.type === 'control') hearControl(message.run, message.sentAt);
      if (message.type === 'receipt') {
        const { outbox } = store.getState();
        store.setState({ outbox: outbox.filter(({ run }) => !message.runIds.includes(run.runId)) });
      }
    },
    greet() {
      sendLive();
      for (const workout of store.getState().outbox) send(recordingMessageOf(workout));
    },
  };
}

function createSavedStore(storage: Storage): StoreApi<WatchAppState> {
  return createStore<WatchAppState>()(
    persist(() => NEW_WATCH, {
      name: 'watch',
      storage: createJSONStorage(() => ({
        getItem: storage.get,
        setItem: storage.set,
        removeItem: (key) => storage.remove([key]),
      })),
    }),
  );
}
