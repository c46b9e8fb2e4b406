import type { RoutePoint } from '@kilopaw/rules';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Storage } from '@/device/storage/types';
import { userKey } from '@/features/auth/utils/user-key';

import type { Change, QueuedChange } from './changes';
import { keysOfLargeValue, readLargeValue, writeLargeValue } from './large-value';

export type NewChange = { id: string; change: Change; route?: RoutePoint[] };

/** One user's changes, oldest first, in memory and in storage. Routes stay in storage only. */
export type Queue = {
  store: StoreApi<{ changes: QueuedChange[] }>;
  /** Takes in what is stored. Rejects if any of it is unreadable, after taking in the rest. */
  load(): Promise<void>;
  /** An id is queued once. If storage fails, this rejects and the changes wait in memory. */
  add(newChanges: NewChange[]): Promise<void>;
  /** Tries again to store what waits in memory. */
  save(): Promise<void>;
  setFailure(id: string, failure: string | undefined): Promise<void>;
  remove(ids: string[]): Promise<void>;
  readRoute(id: string): Promise<RoutePoint[] | undefined>;
};

export function createQueue(storage: Storage, userId: string): Queue {
  const store = createStore(() => ({ changes: [] as QueuedChange[] }));
  const storageLock = new Mutex();
  const unstoredRoutes = new Map<string, RoutePoint[]>();
  const unstoredIds = new Set<string>();

  const changes = (): QueuedChange[] => store.getState().changes;
  const changeKey = (id: string): string => userKey(userId, `queue/${id}`);
  const routeKey = (id: string): string => userKey(userId, `queued-route/${id}`);

  async function load(): Promise<void> {
    const keys = await storage.keysStartingWith(changeKey(''));
    const reads = await Promise.allSettled(keys.map(readChange));
    const stored = reads.filter((read) => read.status === 'fulfilled').map((read) => read.value);
    const byId = new Map([...stored, ...changes()].map((change) => [change.id, change]));
    store.setState({ changes: [...byId.values()].sort((a, b) => a.position - b.position) });

    const failedRead = reads.find((read) => read.status === 'rejected');
    if (failedRead) throw failedRead.reason;
  }

  async function readChange(key: string): Promise<QueuedChange> {
    return JSON.parse((await storage.get(key)) ?? '') as QueuedChange;
  }

  async function add(newChanges: NewChange[]): Promise<void> {
    const byId = new Map(changes().map((change) => [change.id, change]));
    let position = changes().at(-1)?.position ?? 0;
    for (const { id, change, route } of newChanges) {
      if (byId.has(id)) continue;
      position += 1;
      byId.set(id, { ...change, id, position });
      unstoredIds.add(id);
      if (route) unstoredRoutes.set(id, route);
    }
    store.setState({ changes: [...byId.values()] });
    await save();
  }

  async function setFailure(id: string, failure: string | undefined): Promise<void> {
    store.setState({
      changes: changes().map((change) => (change.id === id ? { ...change, failure } : change)),
    });
    unstoredIds.add(id);
    await save();
  }

  function save(): Promise<void> {
    return storageLock.runExclusive(writeUnstored);
  }

  async function writeUnstored(): Promise<void> {
    for (const change of changes().filter(({ id }) => unstoredIds.has(id))) {
      // The route goes first, so that a stored upload always has its route.
      const route = unstoredRoutes.get(change.id);
      if (route) await writeLargeValue(storage, routeKey(change.id), route);
      await storage.set(changeKey(change.id), JSON.stringify(change));
      forgetUnstored(change.id);
    }
  }

  async function remove(ids: string[]): Promise<void> {
    if (ids.length === 0) return;

    const leaving = new Set(ids);
    store.setState({ changes: changes().filter((change) => !leaving.has(change.id)) });
    ids.forEach(forgetUnstored);
    await storageLock.runExclusive(async () => {
      const routeKeys = await Promise.all(ids.map((id) => keysOfLargeValue(storage, routeKey(id))));
      await storage.remove([...ids.map(changeKey), ...routeKeys.flat()]);
    });
  }

  function forgetUnstored(id: string): void {
    unstoredIds.delete(id);
    unstoredRoutes.delete(id);
  }

  async function readRoute(id: string): Promise<RoutePoint[] | undefined> {
    const route =
      unstoredRoutes.get(id) ?? (await readLargeValue<RoutePoint[]>(storage, routeKey(id)));
    return route ?? undefined;
  }

  return {
    store,
    load: () => storageLock.runExclusive(load),
    add,
    save,
    setFailure,
    remove,
    readRoute: (id) => storageLock.runExclusive(() => readRoute(id)),
  };
}
