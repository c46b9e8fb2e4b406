import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Sync } from '@/features/sync/store/sync';

import { viewAccount, type AccountView } from './account-view';

export type AccountState = { view: AccountView | null };

export type AccountService = {
  /** The view is null while nobody is signed in, and until a new phone has restored. */
  store: StoreApi<AccountState>;
  /** The cache has been read. */
  ready: Promise<void>;
};

export function createAccount(sync: Sync): AccountService {
  const store = createStore<AccountState>(() => ({ view: null }));

  sync.store.subscribe(({ account, changes }, previous) => {
    if (account === previous.account && changes === previous.changes) return;
    store.setState({ view: account && viewAccount(account, changes) });
  });
  return { store, ready: sync.ready };
}
