import type { Session } from '@kilopaw/api-client';

import type { Storage } from '@/device/storage/types';
import type { TokenStore } from '@/device/token-store/types';

const KEY = 'keychain';

export type StandInTokenStore = TokenStore & { setLocked(isLocked: boolean): void };

export function createStandInTokenStore(storage: Storage): StandInTokenStore {
  let isLocked = false;

  function keychain(): Storage {
    if (isLocked) throw new Error('The keychain is locked.');
    return storage;
  }

  return {
    read: async () => JSON.parse((await keychain().get(KEY)) ?? 'null') as Session | null,
    write: async (session) => keychain().set(KEY, JSON.stringify(session)),
    clear: async () => keychain().remove([KEY]),
    setLocked(value) {
      isLocked = value;
    },
  };
}
