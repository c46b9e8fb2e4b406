import { ApiError, type UserApi } from '@kilopaw/api-client';
import type { Account } from '@kilopaw/rules';
import type { QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Device } from '@/device/types';
import { userKey } from '@/features/auth/utils/user-key';

import type { QueuedChange } from './changes';
import { keysOfLargeValue, readLargeValue, writeLargeValue } from './large-value';
import { createQueue, type Queue } from './queue';
import { createRetryLoop, type RetryLoop } from './retry-loop';
import { affectsEveryRequest, createSender } from './sender';

const STORAGE_NOTICE =
  'This phone’s storage is full or failing. Free some space to keep your runs safe.';

export type SyncState = {
  /** The account as the server last gave it. */
  account: Account | null;
  changes: QueuedChange[];
  /** Why the last attempt to reach the server failed. */
  problem: ApiError | null;
  /** Something else that the runner should know, until they dismiss it. */
  notice: string | null;
};

export const NOTHING_SYNCED: SyncState = {
  account: null,
  changes: [],
  problem: null,
  notice: null,
};

/** One user's cached account and queue, and the loop that keeps both in step with the server. */
export type UserSync = {
  userId: string;
  api: UserApi;
  store: StoreApi<SyncState>;
  ready: Promise<void>;
  queue: Queue;
  loop: RetryLoop;
  fetchAccount(): Promise<void>;
  /** Erases the cached account. The queue stays, to upload at the owner's next sign-in. */
  forgetAccount(): Promise<void>;
};

type UserSyncOptions = {
  userId: string;
  api: UserApi;
  device: Pick<Device, 'clock' | 'storage'>;
  queryClient: QueryClient;
  isHeld(runId: string): boolean;
};

export function createUserSync({
  userId,
  api,
  device,
  queryClient,
  isHeld,
}: UserSyncOptions): UserSync {
  const { clock, storage } = device;
  const accountKey = userKey(userId, 'account');
  const store = createStore(() => NOTHING_SYNCED);
  const queue = createQueue(storage, userId);
  const sender = createSender({
    api,
    queue,
    isHeld,
    onEditRefused: (message) => store.setState({ notice: `A change was not saved. ${message}` }),
  });
  // An older reply must never replace a newer one.
  const accountLock = new Mutex();
  let cachedAccount: Account | null = null;
  let isQueueLoaded = false;

  queue.store.subscribe(({ changes }) => store.setState({ changes }));
  const ready = open();

  async function open(): Promise<void> {
    await loadQueue().catch(noteStorageFailure);
    await loadAccount().catch(noteStorageFailure);
  }

  async function loadQueue(): Promise<void> {
    await queue.load();
    isQueueLoaded = true;
  }

  async function loadAccount(): Promise<void> {
    cachedAccount = await readLargeValue<Account>(storage, accountKey);
    store.setState({ account: cachedAccount });
  }

  async function sendAndFetch(): Promise<void> {
    await ready;
    if (!isQueueLoaded) await loadQueue().catch(console.warn);
    await queue.save().catch(noteStorageFailure);
    try {
      await sender.sendWaiting();
    } catch (error) {
      if (!affectsEveryRequest(error)) await fetchAccount();
      throw error;
    }
    await fetchAccount();
  }

  function fetchAccount(): Promise<void> {
    return accountLock.runExclusive(async () => {
      const deliveredIds = [...sender.deliveredIds];
      const account = await api.getMe();
      store.setState({ account, problem: null });
      await cacheAccount(account).catch(noteStorageFailure);
      // Only now, so that a kill in between leaves a run in both places and never in neither.
      deliveredIds.forEach((id) => sender.deliveredIds.delete(id));
      await queue.remove(deliveredIds).catch(noteStorageFailure);
    });
  }

  async function cacheAccount(account: Account): Promise<void> {
    if (account === cachedAccount) return;
    await writeLargeValue(storage, accountKey, account);
    cachedAccount = account;
  }

  function forgetAccount(): Promise<void> {
    return accountLock.runExclusive(async () => {
      cachedAccount = null;
      store.setState({ account: null, problem: null, notice: null });
      await storage.remove(await keysOfLargeValue(storage, accountKey));
    });
  }

  function noteOutcome(error: Error | null): void {
    if (error === null || error instanceof ApiError) store.setState({ problem: error });
    else noteStorageFailure(error);
  }

  function noteStorageFailure(error: unknown): void {
    console.warn(error);
    store.setState({ notice: STORAGE_NOTICE });
  }

  const loop = createRetryLoop({
    queryClient,
    queryKey: ['sync', userId],
    clock,
    work: sendAndFetch,
    onOutcome: noteOutcome,
  });
  return { userId, api, store, ready, queue, loop, fetchAccount, forgetAccount };
}
