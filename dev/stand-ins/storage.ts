import type { Storage } from '@/device/storage/types';

const ANDROID_MAX_VALUE_LENGTH = 2_000_000;

export type MemoryStorage = Storage & { values: Map<string, string> };

export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  return {
    values,
    async get(key) {
      const value = values.get(key) ?? null;
      if (value && value.length > ANDROID_MAX_VALUE_LENGTH) throw new Error('The row is too big.');
      return value;
    },
    async set(key, value) {
      values.set(key, value);
    },
    async remove(keys) {
      keys.forEach((key) => values.delete(key));
    },
    async keysStartingWith(prefix) {
      return [...values.keys()].filter((key) => key.startsWith(prefix));
    },
  };
}

export type StandInStorage = Storage & { isFull(): boolean; setFull(isFull: boolean): void };

export function createStandInStorage(disk: Storage): StandInStorage {
  let isFull = false;
  return {
    ...disk,
    async set(key, value) {
      if (isFull) throw new Error('The database or disk is full.');
      await disk.set(key, value);
    },
    isFull: () => isFull,
    setFull(value) {
      isFull = value;
    },
  };
}

/** A corner of a store, so that the stand-ins' own memory stays apart from the app's. */
export function withKeyPrefix(disk: Storage, prefix: string): Storage {
  return {
    get: (key) => disk.get(prefix + key),
    set: (key, value) => disk.set(prefix + key, value),
    remove: (keys) => disk.remove(keys.map((key) => prefix + key)),
    async keysStartingWith(start) {
      const keys = await disk.keysStartingWith(prefix + start);
      return keys.map((key) => key.slice(prefix.length));
    },
  };
}
