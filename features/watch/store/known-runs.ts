import { z } from 'zod';

import type { Storage } from '@/device/storage/types';
import { userKey } from '@/features/auth/utils/user-key';

import { runStateSchema, type RunState } from '../protocol/run-state';

const RUNS_REMEMBERED = 20;

/** The control states of recent runs. A watch that missed a stop can still be told of it later. */
export type KnownRuns = {
  find(ownerId: string, runId: string): Promise<RunState | undefined>;
  remember(run: RunState): Promise<void>;
};

/** Works on from memory when storage fails, since run controls must not depend on free space. */
export function createKnownRuns(storage: Storage): KnownRuns {
  const runsByOwner = new Map<string, RunState[]>();

  async function load(ownerId: string): Promise<RunState[]> {
    try {
      const text = await storage.get(keyOf(ownerId));
      return z.array(runStateSchema).parse(JSON.parse(text ?? '[]'));
    } catch (error) {
      console.warn('The runs shared with the watch could not be read.', error);
      return [];
    }
  }

  async function runsOf(ownerId: string): Promise<RunState[]> {
    const runs = runsByOwner.get(ownerId) ?? (await load(ownerId));
    runsByOwner.set(ownerId, runs);
    return runs;
  }

  return {
    async find(ownerId, runId) {
      const runs = await runsOf(ownerId);
      return runs.find((run) => run.runId === runId);
    },
    async remember(run) {
      const others = (await runsOf(run.ownerId)).filter(({ runId }) => runId !== run.runId);
      const runs = [...others, run].slice(-RUNS_REMEMBERED);
      runsByOwner.set(run.ownerId, runs);
      try {
        await storage.set(keyOf(run.ownerId), JSON.stringify(runs));
      } catch (error) {
        console.warn('The run shared with the watch could not be stored.', error);
      }
    },
  };
}

function keyOf(ownerId: string): string {
  return userKey(ownerId, 'watch/known-runs');
}
