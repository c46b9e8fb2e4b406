import type { StoreApi } from 'zustand/vanilla';

import type { WatchConnection } from '@/device/watch-link/types';

/** Why a recording is still in the inbox. The watch keeps its own copy meanwhile. */
export type InboxProblem = 'newer' | 'malformed' | 'not-stored';

export type WatchState = {
  /** Null until the system has answered. */
  connection: WatchConnection | null;
  inboxProblem: InboxProblem | null;
};

export type WatchStore = StoreApi<WatchState>;
