import { ApiError, type UserApi } from '@kilopaw/api-client';

import type { Storage } from '@/device/storage/types';
import type { Auth } from '@/features/auth/store/auth';
import { userKey } from '@/features/auth/utils/user-key';

const MARK_PREFIX = 'erased/';

/** Resolves only once the account is known to be gone. */
export async function eraseOnServer(api: UserApi): Promise<void> {
  try {
    await api.deleteMe();
  } catch (error) {
    // If only the reply was lost, the account's tokens have ended with it.
    if (statusOf(error) === 0 && (await areTokensRefused(api))) return;
    throw error;
  }
}

/**
 * Leaves only a mark with the account's random id. It keeps a run that is still on a watch from
 * being stored later, and lets the next start finish an erasure that a kill cut short.
 */
export async function eraseOnPhone(storage: Storage, auth: Auth, userId: string): Promise<void> {
  await storage.set(MARK_PREFIX + userId, 'true').catch(console.warn);
  await removeTraces(storage, auth, userId);
}

export async function finishErasures(storage: Storage, auth: Auth): Promise<void> {
  await auth.ready;
  for (const mark of await storage.keysStartingWith(MARK_PREFIX)) {
    await removeTraces(storage, auth, mark.slice(MARK_PREFIX.length));
  }
}

export async function wasErased(storage: Storage, userId: string): Promise<boolean> {
  return (await storage.get(MARK_PREFIX + userId)) !== null;
}

async function removeTraces(storage: Storage, auth: Auth, userId: string): Promise<void> {
  if (auth.store.getState().userId === userId) await auth.forget();
  await storage.remove(await storage.keysStartingWith(userKey(userId, '')));
}

async function areTokensRefused(api: UserApi): Promise<boolean> {
  try {
    await api.getMe();
    return false;
  } catch (error) {
    return statusOf(error) === 401;
  }
}

function statusOf(error: unknown): number | undefined {
  return error instanceof ApiError ? error.status : undefined;
}
