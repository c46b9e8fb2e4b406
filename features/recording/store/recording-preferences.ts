import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Storage } from '@/device/storage/types';

const STORAGE_KEY = 'recording-preferences';

const preferencesSchema = z.object({ spokenCues: z.boolean(), autoPause: z.boolean() });

export type Preferences = z.infer<typeof preferencesSchema>;

/** These belong to the phone, not the account. */
export type RecordingPreferences = {
  store: StoreApi<Preferences>;
  /** Takes effect at once. Rejects if it could not be stored. */
  update(change: Partial<Preferences>): Promise<void>;
};

export function createRecordingPreferences(storage: Storage): RecordingPreferences {
  const store = createStore<Preferences>(() => ({ spokenCues: false, autoPause: false }));

  async function load(): Promise<void> {
    const text = await storage.get(STORAGE_KEY);
    if (text !== null) store.setState(preferencesSchema.parse(JSON.parse(text)));
  }

  load().catch((error: unknown) => console.warn('Recording preferences were unreadable.', error));

  return {
    store,
    update(change) {
      store.setState(change);
      return storage.set(STORAGE_KEY, JSON.stringify(store.getState()));
    },
  };
}
