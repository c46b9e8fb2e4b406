import { ApiError, type UserApi } from '@kilopaw/api-client';

import type { Storage } from '@/device/storage/types';
import { userKey } from '@/features/auth/store/user-key';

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

/** Leaves only the account's random id, so that a run still on a watch is not stored later. */
export async function eraseOnPhone(storage: Storage, userId: string): Promise<void> {
  await storage.remove(await storage.keysStartingWith(userKey(userId, '')));
  await storage.set(erasedKey(userId), 'true');
}

export async function wasErased(storage: Storage, userId: string): Promise<boolean> {
  return (await storage.get(erasedKey(userId))) !== null;
}

function erasedKey(userId: string): string {
  return `erased/${userId}`;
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
