import type { ApiError } from '@kilopaw/api-client';
import { useStore } from 'zustand';

import { deletedRunIdsIn, uploadsIn, type QueuedChange } from '../store/changes';
import { useSync } from './use-sync';

export type SyncStatus = {
  problem: ApiError | null;
  notice: string | null;
  /** The last request got no answer from the server. */
  isOffline: boolean;
  unsyncedRunCount: number;
};

export function useSyncStatus(): SyncStatus {
  const { problem, notice, changes } = useStore(useSync().store);
  return {
    problem,
    notice,
    isOffline: problem?.status === 0,
    unsyncedRunCount: countUnsyncedRuns(changes),
  };
}

function countUnsyncedRuns(changes: QueuedChange[]): number {
  const runIds = new Set(uploadsIn(changes).map((upload) => upload.runId));
  deletedRunIdsIn(changes).forEach((runId) => runIds.delete(runId));
  return runIds.size;
}
