import type { Api, UserApi } from '@kilopaw/api-client';
import type { RoutePoint, RunEdit, SettingsEdit } from '@kilopaw/rules';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Device } from '@/device/types';
import type { Auth, AuthState } from '@/features/auth/store/auth';

import { uploadsIn, type Change } from './changes';
import { eraseOnPhone, eraseOnServer, finishErasures, wasErased } from './erase-account';
import type { NewChange } from './queue';
import { loadRoute, uploadsFor, type RunRecording } from './uploads';
import { createUserSync, NOTHING_SYNCED, type SyncState, type UserSync } from './user-sync';

/**
 * Every exchange with the server about an account. Saving, editing, deleting and settings go
 * through the stored queue: they work offline, and reject only if the phone's storage fails, in
 * which case they are still shown and sent from memory.
 */
export type Sync = {
  /** The state of whoever is signed in. */
  store: StoreApi<SyncState>;
  /** The cache and the queue have been read. */
  ready: Promise<void>;
  /** Queues a recording for its owner, who need not be signed in, once per run id and source. */
  saveRecording(run: RunRecording & { userId: string }): Promise<void>;
  saveRecordings(userId: string, recordings: RunRecording[]): Promise<void>;
  /** Keeps a run's uploads back until `release` or the next start of the app. */
  hold(runId: string): void;
  release(runId: string): void;
  editRun(runId: string, edit: RunEdit): Promise<void>;
  deleteRun(runId: string): Promise<void>;
  updateSettings(edit: SettingsEdit): Promise<void>;
  retryRun(runId: string): Promise<void>;
  loadRoute(runId: string): Promise<RoutePoint[]>;
  /** Sends the queue and fetches the account. A failure shows in the store and is retried. */
  refresh(): Promise<void>;
  /** Makes a change that only the server can decide, then fetches the account that it leaves. */
  change<Reply>(send: (api: UserApi) => Promise<Reply>): Promise<Reply>;
  request<Reply>(send: (api: UserApi) => Promise<Reply>): Promise<Reply>;
  dismissNotice(): void;
  deleteAccount(): Promise<void>;
};

type SyncOptions = {
  device: Pick<Device, 'clock' | 'lifecycle' | 'network' | 'sharing' | 'storage' | 'system'>;
  api: Api;
  auth: Auth;
  queryClient: QueryClient;
};

export function createSync({ device, api, auth, queryClient }: SyncOptions): Sync {
  const store = createStore(() => NOTHING_SYNCED);
  const users = new Map<string, UserSync>();
  const heldRunIds = new Set<string>();
  let current: UserSync | null = null;

  function userWithId(userId: string): UserSync {
    const known = users.get(userId);
    if (known) return known;

    const isHeld = (runId: string): boolean => heldRunIds.has(runId);
    const user = createUserSync({ userId, api: api.asUser(userId), device, queryClient, isHeld });
    user.store.subscribe((state) => {
      if (user === current) store.setState(state);
    });
    users.set(userId, user);
    return user;
  }

  function currentUser(): UserSync {
    if (!current) throw new Error('Sign in first.');
    return current;
  }

  function followAuth({ status, userId }: AuthState): void {
    current?.loop.stop();
    if (current && current.userId !== userId) {
      current.forgetAccount().catch(console.warn);
      queryClient.removeQueries();
      device.sharing.forgetFiles();
    }
    current = userId === null ? null : userWithId(userId);
    store.setState(current?.store.getState() ?? NOTHING_SYNCED);
    if (status === 'signed-in') current?.loop.start();
  }

  async function enqueue(user: UserSync, newChanges: NewChange[]): Promise<void> {
    if (newChanges.length === 0) return;
    try {
      await user.queue.add(newChanges);
    } finally {
      void user.loop.attemptNow();
    }
  }

  async function saveRecordings(userId: string, recordings: RunRecording[]): Promise<void> {
    if (userId !== current?.userId && (await wasErased(device.storage, userId))) return;

    const owner = userWithId(userId);
    await owner.ready;
    await enqueue(owner, uploadsFor(recordings, owner.store.getState().account));
  }

  async function saveChange(change: Change): Promise<void> {
    await enqueue(currentUser(), [{ id: device.system.newId(), change }]);
  }

  function updateSettings(edit: SettingsEdit): Promise<void> {
    if (!edit.activePetId) return saveChange({ kind: 'settings', edit });

    // An import goes to the pet that was active at its start, and this change may sync much later.
    const activePetSince = new Date(device.clock.now()).toISOString();
    return saveChange({ kind: 'settings', edit: { ...edit, activePetSince } });
  }

  async function retryRun(runId: string): Promise<void> {
    const { queue } = currentUser();
    for (const upload of uploadsIn(queue.store.getState().changes)) {
      if (upload.runId === runId) await queue.setFailure(upload.id, undefined).catch(console.warn);
    }
    await refresh();
  }

  async function refresh(): Promise<void> {
    await current?.loop.attemptNow();
  }

  async function change<Reply>(send: (api: UserApi) => Promise<Reply>): Promise<Reply> {
    const user = currentUser();
    // A refusal means that the account is not as this phone thinks, so that fetches it too.
    const reply = await send(user.api).catch((error: unknown) => {
      void refresh();
      throw error;
    });
    await user.fetchAccount();
    return reply;
  }

  async function deleteAccount(): Promise<void> {
    const user = currentUser();
    await eraseOnServer(user.api);
    await eraseOnPhone(device.storage, auth, user.userId);
    users.delete(user.userId);
  }

  finishErasures(device.storage, auth).catch(console.warn);
  auth.store.subscribe(followAuth);
  store.subscribe(({ problem }) => {
    if (problem?.code === 'signed-out') auth.rereadKeychain().catch(console.warn);
  });
  device.network.onReconnect(refresh);
  device.lifecycle.onChange((isForeground) => {
    if (isForeground) void refresh();
  });

  return {
    store,
    ready: auth.ready.then(() => current?.ready),
    saveRecording: ({ userId, ...run }) => saveRecordings(userId, [run]),
    saveRecordings,
    hold: (runId) => heldRunIds.add(runId),
    release(runId) {
      heldRunIds.delete(runId);
      void refresh();
    },
    editRun: (runId, edit) => saveChange({ kind: 'edit', runId, edit }),
    deleteRun: (runId) => saveChange({ kind: 'delete', runId }),
    updateSettings,
    retryRun,
    loadRoute: (runId) => loadRoute(currentUser(), runId),
    refresh,
    change,
    request: (send) => send(currentUser().api),
    dismissNotice: () => current?.store.setState({ notice: null }),
    deleteAccount,
  };
}
