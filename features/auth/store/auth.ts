import type { Api } from '@kilopaw/api-client';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Device } from '@/device/types';

// Kept outside the keychain, which cannot be read until the phone has been unlocked once.
const USER_ID_KEY = 'auth/user-id';

export type AuthState = {
  /** With `expired` the user is still known, so that their run and their queue carry on. */
  status: 'starting' | 'signed-out' | 'signed-in' | 'expired';
  userId: string | null;
};

export type Auth = {
  store: StoreApi<AuthState>;
  ready: Promise<void>;
  /** Changes nothing if the runner closes the sign-in page. */
  signIn(): Promise<void>;
  signOut(): Promise<void>;
  /** Signs out without telling the server, for an account that no longer exists there. */
  forget(): Promise<void>;
  /** The server has refused the refresh token. */
  expire(): void;
  /** Corrects a start that took the last user as signed in because the keychain was locked. */
  rereadKeychain(): Promise<void>;
};

type AuthDevice = Pick<Device, 'signIn' | 'storage' | 'tokenStore'>;

export function createAuth({ device, api }: { device: AuthDevice; api: Api }): Auth {
  const { storage, tokenStore } = device;
  const store = createStore<AuthState>(() => ({ status: 'starting', userId: null }));

  async function open(): Promise<void> {
    const lastUserId = (await storage.get(USER_ID_KEY).catch(console.warn)) ?? null;
    try {
      const session = await tokenStore.read();
      if (session) await enter(session.userId);
      else store.setState({ status: lastUserId ? 'expired' : 'signed-out', userId: lastUserId });
    } catch {
      // A locked keychain is not a sign-out. Requests read it again once it opens.
      store.setState({ status: lastUserId ? 'signed-in' : 'signed-out', userId: lastUserId });
    }
  }

  async function enter(userId: string): Promise<void> {
    await storage.set(USER_ID_KEY, userId).catch(console.warn);
    store.setState({ status: 'signed-in', userId });
  }

  async function signIn(): Promise<void> {
    const grant = await device.signIn.prompt(api.authorizeUrl);
    if (!grant) return;

    const session = await api.createSession(grant);
    await tokenStore.write(session);
    await enter(session.userId);
  }

  async function signOut(): Promise<void> {
    const { userId } = store.getState();
    // Signing out must work offline too. The tokens are erased here, and lapse on the server.
    if (userId) await api.asUser(userId).endSession().catch(console.warn);
    await tokenStore.clear();
    await leave();
  }

  async function forget(): Promise<void> {
    // Tokens that cannot be erased are harmless, as they ended with the account.
    await tokenStore.clear().catch(console.warn);
    await leave();
  }

  async function leave(): Promise<void> {
    await storage.remove([USER_ID_KEY]).catch(console.warn);
    store.setState({ status: 'signed-out', userId: null });
  }

  function expire(): void {
    if (store.getState().status !== 'signed-in') return;
    store.setState({ status: 'expired' });
    tokenStore.clear().catch(console.warn);
  }

  async function rereadKeychain(): Promise<void> {
    const before = store.getState();
    const session = await tokenStore.read();
    if (before.status !== 'signed-in' || store.getState() !== before) return;

    if (!session) store.setState({ status: 'expired' });
    else if (session.userId !== before.userId) await enter(session.userId);
  }

  return { store, ready: open(), signIn, signOut, forget, expire, rereadKeychain };
}
