import type { PetFacts } from '@kilopaw/rules';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Workout } from '@/device/health/types';
import type { Device } from '@/device/types';
import type { AccountService } from '@/features/account/store/account';
import type { AccountView } from '@/features/account/store/account-view';
import type { Sync } from '@/features/sync/store/sync';

import {
  isFromAnotherApp,
  notYetImported,
  petIdAtStart,
  siftWorkouts,
  toRecording,
} from '../utils/workouts';
import {
  lookBackTo,
  readImportLog,
  withArrivals,
  writeImportLog,
  type ImportLog,
} from './import-log';
import { initialImportState, type ImportState } from './import-state';
import { askForAccess, readStore, type StoreProblem } from './read-store';

/** None of these rejects. What went wrong is the store's `problem`. */
export type HealthImport = {
  store: StoreApi<ImportState>;
  /** Queues the workouts that are new. Does nothing while import is off. */
  check(): Promise<void>;
  /** Asks for access if need be, and leaves import as it was without it. */
  turnOn(): Promise<void>;
  turnOff(): Promise<void>;
  dismissArrivals(): Promise<void>;
  dismissAccessOffer(): Promise<void>;
};

type Dependencies = {
  device: Pick<Device, 'health' | 'clock' | 'lifecycle' | 'storage' | 'system'>;
  sync: Pick<Sync, 'saveRecordings' | 'updateSettings'>;
  account: Pick<AccountService, 'store'>;
};

export function createHealthImport({ device, sync, account }: Dependencies): HealthImport {
  const store = createStore<ImportState>(() => initialImportState(null));
  const checksByUserId = new Map<string, Promise<void>>();
  // A workout that was sent and is not in the account was refused. The next start tries it again.
  const sentWorkoutIds = new Set<string>();
  let logLoaded = Promise.resolve();

  function importingView(userId: string | null): AccountView | null {
    const { view } = account.store.getState();
    return view?.user.id === userId && view.user.healthImport ? view : null;
  }

  async function check(): Promise<void> {
    const { userId } = store.getState();
    const firstPet = importingView(userId)?.pets[0];
    // Health Connect refuses reads from the background, and HealthKit from a locked phone.
    if (!userId || !firstPet || !device.lifecycle.isForeground()) return;

    const running = checksByUserId.get(userId) ?? importNewWorkouts(userId, firstPet);
    checksByUserId.set(userId, running);
    store.setState({ isChecking: true });
    await running.catch(() => store.setState({ problem: 'store-failed' }));
    checksByUserId.delete(userId);
    store.setState({ isChecking: false });
  }

  async function importNewWorkouts(userId: string, firstPet: PetFacts): Promise<void> {
    await logLoaded;
    const now = device.clock.now();
    const reading = await readStore(device.health, {
      since: lookBackTo(store.getState().log, firstPet, now),
      hasConsent: store.getState().log.wasTurnedOnHere === true,
    });
    // The runner may have signed out, or turned import off, while the store was answering.
    const view = importingView(userId);
    if (!view) return;
    if ('problem' in reading) return reportStoreProblem(reading.problem);

    const { importable, skipped } = siftWorkouts(reading.workouts, firstPet, now);
    const hasFoundAny = reading.workouts.some(isFromAnotherApp);
    const problem = reading.mayBeRefused && !hasFoundAny ? 'nothing-visible' : null;
    const unsent: Workout[] = [];
    for (const workout of notYetImported(importable, view.runs)) {
      if (sentWorkoutIds.has(workout.id)) skipped.push({ workout, reason: 'refused' });
      else unsent.push(workout);
    }
    store.setState({ problem, skipped });

    const countedIds = await queue(view, unsent);
    if (store.getState().userId !== userId) return;
    const log = withArrivals(store.getState().log, countedIds, view.pets);
    await updateLog({ ...log, checkedAt: now, foundAt: hasFoundAny ? now : log.foundAt });
  }

  /** Resolves to the ids of the new runs that count. */
  async function queue(view: AccountView, workouts: Workout[]): Promise<string[]> {
    if (workouts.length === 0) return [];

    workouts.forEach((workout) => sentWorkoutIds.add(workout.id));
    const recordings = workouts.map((workout) => ({
      runId: device.system.newId(),
      recording: {
        ...toRecording(workout, device.clock),
        petId: petIdAtStart(workout, view.petActivations),
      },
    }));
    await sync.saveRecordings(view.user.id, recordings).catch(reportNotSaved);

    const newIds = new Set(recordings.map(({ runId }) => runId));
    const runs = account.store.getState().view?.runs ?? [];
    return runs.filter((run) => run.counted && newIds.has(run.id)).map((run) => run.id);
  }

  async function turnOn(): Promise<void> {
    await logLoaded;
    const { userId } = store.getState();
    await updateLog({ wasTurnedOnHere: true });
    const problem = await askForAccess(device.health);
    if (store.getState().userId !== userId) return;
    store.setState({ problem: problem === 'not-granted' ? 'refused' : problem });
    if (problem) return;

    await sync.updateSettings({ healthImport: true }).catch(reportNotSaved);
    await check();
  }

  async function turnOff(): Promise<void> {
    await sync.updateSettings({ healthImport: false }).catch(reportNotSaved);
  }

  async function updateLog(change: ImportLog): Promise<void> {
    store.setState(({ log }) => ({ log: { ...log, ...change } }));
    const { userId, log } = store.getState();
    if (userId) await writeImportLog(device.storage, userId, log).catch(reportNotSaved);
  }

  async function loadLog(userId: string): Promise<void> {
    const log = await readImportLog(device.storage, userId);
    if (store.getState().userId === userId) store.setState({ log });
  }

  function reportStoreProblem(problem: StoreProblem): void {
    // After a refusal the system may not show its sheet again, so the way to the settings stays.
    const isStillRefused = problem === 'not-granted' && store.getState().problem === 'refused';
    if (!isStillRefused) store.setState({ problem });
  }

  function reportNotSaved(): void {
    store.setState({ problem: 'not-saved' });
  }

  function followAccount(view: AccountView | null, previous: AccountView | null): void {
    const userId = view?.user.id ?? null;
    if (userId !== store.getState().userId) {
      store.setState(initialImportState(userId));
      sentWorkoutIds.clear();
      if (userId) logLoaded = loadLog(userId);
      void check();
    } else if (view?.user.healthImport !== previous?.user.healthImport) {
      store.setState({ problem: null, skipped: [] });
      void check();
    }
  }

  followAccount(account.store.getState().view, null);
  account.store.subscribe((state, previous) => followAccount(state.view, previous.view));
  device.lifecycle.onChange(() => void check());

  return {
    store,
    check,
    turnOn,
    turnOff,
    dismissArrivals: () => updateLog({ arrivals: undefined }),
    dismissAccessOffer: () => updateLog({ isAccessOfferDismissed: true }),
  };
}
