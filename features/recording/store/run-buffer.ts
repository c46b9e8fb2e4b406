import { Mutex } from 'async-mutex';

import type { Storage } from '@/device/storage/types';
import { userKey } from '@/features/auth/utils/user-key';
import { parseStored } from '@/features/sync/utils/parse-stored';

import type { RunEntry, RunHeader, RunLog } from './run-log';

// Only the last chunk is ever rewritten, so a write costs the same in hour 8 as in minute 1.
const ENTRIES_PER_CHUNK = 30;
const HEADER = 'header';

/** A run's log in storage: its header, then numbered chunks of entries. */
export type RunBuffer = {
  /** Rejects if storage fails. The entries are then kept, and go out with the next ones. */
  append(entries: RunEntry[]): Promise<void>;
  erase(): Promise<void>;
};

export type BufferedRun = RunLog & { buffer: RunBuffer };

export function createRunBuffer(storage: Storage, header: RunHeader, firstChunk = 0): RunBuffer {
  const prefix = prefixOf(header);
  const writing = new Mutex();
  const unsealed: RunEntry[] = [];
  let chunkNumber = firstChunk;
  let writtenCount = 0;
  let isHeaderWritten = false;

  async function writeUnsealed(): Promise<void> {
    if (!isHeaderWritten) await storage.set(prefix + HEADER, JSON.stringify(header));
    isHeaderWritten = true;

    while (writtenCount < unsealed.length) {
      const chunk = unsealed.slice(0, ENTRIES_PER_CHUNK);
      await storage.set(prefix + chunkNumber, JSON.stringify(chunk));
      writtenCount = chunk.length;
      if (writtenCount === ENTRIES_PER_CHUNK) sealChunk();
    }
  }

  function sealChunk(): void {
    unsealed.splice(0, ENTRIES_PER_CHUNK);
    writtenCount = 0;
    chunkNumber += 1;
  }

  return {
    append(entries) {
      for (const entry of entries) unsealed.push(entry);
      return writing.runExclusive(writeUnsealed);
    },
    erase() {
      return writing.runExclusive(async () =>
        storage.remove(await storage.keysStartingWith(prefix)),
      );
    },
  };
}

/** The user's runs that were never handed to the upload queue, oldest first. */
export async function readBufferedRuns(storage: Storage, userId: string): Promise<BufferedRun[]> {
  const keys = await storage.keysStartingWith(userKey(userId, 'recording/'));
  const runs: BufferedRun[] = [];
  for (const headerKey of keys.filter((key) => key.endsWith(HEADER))) {
    const header = await readJson<RunHeader>(storage, headerKey);
    if (header) runs.push(await readRun(storage, header, keys));
  }
  return runs.sort((a, b) => a.header.startedAt - b.header.startedAt);
}

async function readRun(storage: Storage, header: RunHeader, keys: string[]): Promise<BufferedRun> {
  const prefix = prefixOf(header);
  const chunkNumbers = keys
    .filter((key) => key.startsWith(prefix) && !key.endsWith(HEADER))
    .map((key) => Number(key.slice(prefix.length)))
    .sort((a, b) => a - b);
  const chunks = await Promise.all(
    chunkNumbers.map((number) => readJson<RunEntry[]>(storage, prefix + number)),
  );
  return {
    header,
    entries: chunks.flatMap((chunk) => chunk ?? []),
    buffer: createRunBuffer(storage, header, (chunkNumbers.at(-1) ?? -1) + 1),
  };
}

async function readJson<Value>(storage: Storage, key: string): Promise<Value | null> {
  return parseStored<Value>(key, await storage.get(key));
}

function prefixOf({ userId, runId }: RunHeader): string {
  return userKey(userId, `recording/${runId}/`);
}
