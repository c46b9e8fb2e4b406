import {
  mergeRecording,
  settleAccount,
  type Account,
  type AccountFacts,
  type Pet,
  type Run,
  type RunFacts,
} from '@kilopaw/rules';

import { deletedRunIdsIn, uploadsIn, type QueuedChange } from '@/features/sync/store/changes';

type RunSync = { syncState: 'pending' | 'synced' | 'failed'; failure?: string };

const SYNCED: RunSync = { syncState: 'synced' };

export type RunView = Run & RunSync;

/** The account as it will be once the queue has reached the server. */
export type AccountView = Omit<Account, 'runs'> & {
  runs: RunView[];
  activePet: Pet | undefined;
  /** The part of the balance that the server already knows of, and so can be spent. */
  settledGems: number;
};

export function viewAccount(account: Account, changes: QueuedChange[]): AccountView {
  const settled = changes.length === 0 ? account : settleAccount(applyChanges(account, changes));
  const syncByRunId = syncOfUploads(changes);
  return {
    ...settled,
    // A spread copies a long history several times more slowly.
    runs: settled.runs.map((run) => Object.assign({}, run, syncByRunId.get(run.id) ?? SYNCED)),
    activePet: settled.pets.find((pet) => pet.id === settled.user.activePetId),
    settledGems: Math.min(account.user.gems, settled.user.gems),
  };
}

function applyChanges(account: Account, changes: QueuedChange[]): AccountFacts {
  const runs = new Map<string, RunFacts>(account.runs.map((run) => [run.id, run]));
  const storedExternalIds = new Set(account.runs.flatMap((run) => run.externalId ?? []));
  const deletedRunIds = [...account.deletedRunIds, ...deletedRunIdsIn(changes)];

  for (const { runId, recording } of uploadsIn(changes)) {
    const isStoredImport = recording.externalId && storedExternalIds.has(recording.externalId);
    if (!isStoredImport) runs.set(runId, mergeRecording(runs.get(runId), runId, recording));
  }
  for (const change of changes) {
    if (change.kind !== 'edit') continue;
    const run = runs.get(change.runId);
    if (run) runs.set(run.id, { ...run, ...change.edit });
  }
  deletedRunIds.forEach((runId) => runs.delete(runId));

  return { ...applySettings(account, changes), runs: [...runs.values()], deletedRunIds };
}

function applySettings(account: Account, changes: QueuedChange[]): AccountFacts {
  const user = { ...account.user };
  const petActivations = [...account.petActivations];

  for (const { edit } of changes.filter((change) => change.kind === 'settings')) {
    const { activePetSince, ...settings } = edit;
    Object.assign(user, settings);
    if (settings.activePetId && activePetSince) {
      petActivations.push({ petId: settings.activePetId, activatedAt: activePetSince });
    }
  }
  return { ...account, user, petActivations };
}

function syncOfUploads(changes: QueuedChange[]): Map<string, RunSync> {
  const syncByRunId = new Map<string, RunSync>();
  for (const { runId, failure } of uploadsIn(changes)) {
    if (failure) syncByRunId.set(runId, { syncState: 'failed', failure });
    else if (!syncByRunId.has(runId)) syncByRunId.set(runId, { syncState: 'pending' });
  }
  return syncByRunId;
}
