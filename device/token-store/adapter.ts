import type { Session } from '@kilopaw/api-client';
import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './types';

const KEY = 'session';

// The default, WHEN_UNLOCKED, would stop uploads from a phone in a pocket.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStore(): TokenStore {
  return {
    async read() {
      const text = await SecureStore.getItemAsync(KEY, OPTIONS);
      return text === null ? null : (JSON.parse(text) as Session);
    },
    write: (session) => SecureStore.setItemAsync(KEY, JSON.stringify(session), OPTIONS),
    clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
  };
}
