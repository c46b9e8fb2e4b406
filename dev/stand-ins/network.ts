import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Network } from '@/device/network/types';
import type { Storage } from '@/device/storage/types';

const KEY = 'offline';

export type StandInNetwork = Network & {
  store: StoreApi<{ isOffline: boolean }>;
  /** Airplane mode, which stays on across a reload. */
  setOffline(isOffline: boolean): void;
  dropListeners(): void;
};

export function createStandInNetwork(send: typeof fetch, storage: Storage): StandInNetwork {
  const store = createStore(() => ({ isOffline: false }));
  const listeners = new Set<() => void>();
  const loaded = storage.get(KEY).then((text) => {
    if (text === 'true') store.setState({ isOffline: true });
  });

  return {
    store,
    async fetch(input, init) {
      await loaded;
      if (store.getState().isOffline) throw new TypeError('Network request failed');
      return send(input, init);
    },
    onReconnect: (listener) => listeners.add(listener),
    setOffline(isOffline) {
      store.setState({ isOffline });
      void storage.set(KEY, String(isOffline));
      if (!isOffline) listeners.forEach((listener) => listener());
    },
    dropListeners: () => listeners.clear(),
  };
}
