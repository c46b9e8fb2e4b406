import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Storage } from '@/device/storage/types';

// The look belongs to the phone, not to an account, so it also holds on Welcome.
const STORAGE_KEY = 'appearance';
const MODES = ['system', 'light', 'dark'] as const;

export type AppearanceMode = (typeof MODES)[number];

export type Appearance = {
  store: StoreApi<{ mode: AppearanceMode }>;
  /** The stored choice has been read. */
  ready: Promise<void>;
  /** Applies at once, and rejects if the choice could not be stored. */
  setMode(mode: AppearanceMode): Promise<void>;
};

export function createAppearance(storage: Storage): Appearance {
  const store = createStore<{ mode: AppearanceMode }>(() => ({ mode: 'system' }));

  async function setMode(mode: AppearanceMode): Promise<void> {
    store.setState({ mode });
    await storage.set(STORAGE_KEY, mode);
  }

  return { store, ready: readMode(storage).then((mode) => store.setState({ mode })), setMode };
}

async function readMode(storage: Storage): Promise<AppearanceMode> {
  // Unreadable storage leaves the app following the system, which needs no explaining.
  const stored = await storage.get(STORAGE_KEY).catch(() => null);
  return MODES.find((mode) => mode === stored) ?? 'system';
}
