import type { Storage } from '@/device/storage/types';

import { parseStored } from '../utils/parse-stored';

// JSON of any size, for a store that cannot read back a value of more than about 2 MB. The key
// itself holds a head that names the chunks. It is written last, and a new value goes to the slot
// that the old one does not use, so a kill in mid-write leaves the old value whole.

const CHUNK_LENGTH = 400_000;
const FIRST_HALF_OF_PAIR = /[\uD800-\uDBFF]/;

type Head = { slot: 'a' | 'b'; chunkCount: number };

export async function writeLargeValue(
  storage: Storage,
  key: string,
  value: unknown,
): Promise<void> {
  const oldHead = await readHead(storage, key);
  const chunks = splitIntoChunks(JSON.stringify(value));
  const head: Head = { slot: oldHead?.slot === 'a' ? 'b' : 'a', chunkCount: chunks.length };

  for (const [index, chunk] of chunks.entries()) {
    await storage.set(chunkKey(key, head, index), chunk);
  }
  await storage.set(key, JSON.stringify(head));
  if (oldHead) await storage.remove(chunkKeys(key, oldHead));
}

/** Resolves to null for a value that is missing or damaged. */
export async function readLargeValue<Value>(storage: Storage, key: string): Promise<Value | null> {
  const head = await readHead(storage, key);
  if (!head) return null;

  const chunks = await Promise.all(chunkKeys(key, head).map((name) => storage.get(name)));
  return parseStored<Value>(key, chunks.join(''));
}

/** Every key to remove in order to erase the value. */
export async function keysOfLargeValue(storage: Storage, key: string): Promise<string[]> {
  const head = await readHead(storage, key);
  return head ? [key, ...chunkKeys(key, head)] : [];
}

async function readHead(storage: Storage, key: string): Promise<Head | null> {
  return parseStored<Head>(key, await storage.get(key));
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + CHUNK_LENGTH;
    // Half an emoji would not survive the store's conversion to UTF-8.
    if (FIRST_HALF_OF_PAIR.test(text.charAt(end - 1))) end += 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function chunkKeys(key: string, head: Head): string[] {
  return Array.from({ length: head.chunkCount }, (_, index) => chunkKey(key, head, index));
}

function chunkKey(key: string, head: Head, index: number): string {
  return `${key}/${head.slot}/${index}`;
}
