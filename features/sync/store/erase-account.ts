import { ApiError, type UserApi } from '@kilopaw/api-client';

/** Deletes the account on the server. Resolves only once it is known to be gone. */
export async function eraseAccount(api: UserApi): Promise<void> {
  try {
    await api.deleteMe();
  } catch (error) {
    // If only the reply was lost, the account's tokens have ended with it.
    if (statusOf(error) === 0 && (await areTokensRefused(api))) return;
    throw error;
  }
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
