import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WatchConnection } from '@/device/watch-link/types';

/** Why a recording is still in the inbox. The watch keeps its own copy meanwhile. */
export type InboxProblem = 'newer' | 'malformed' | 'not-stored';

export type WatchState = {
  /** Null until the system has answered. */
  connection: WatchConnection | null;
  inboxProblem: InboxProblem | null;
  /** A choice, because on watchOS joining a run ends any other app's workout. */
  joinsPhoneRuns: boolean;
};

export type WatchStore = StoreApi<WatchState>;

export function createWatchStore(): WatchStore {
  return createStore<WatchState>(() => ({
    connection: null,
    inboxProblem: null,
    joinsPhoneRuns: true,
  }));
}

export function hasWatchApp({ connection }: WatchState): boolean {
  return connection === 'installed' || connection === 'reachable';
}
