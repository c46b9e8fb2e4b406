import {
  factsOfRecording,
  mergeRecording,
  trimRecording,
  type Recording,
  type RunFacts,
} from '@kilopaw/rules';

import type { Queries } from '../db/database';
import {
  insertRecording,
  loadImportedRun,
  loadRun,
  saveRun,
  type RunKey,
  type StoredRun,
} from '../db/stored-runs';
import { changeAccount } from './accounts';
import type { Context } from './context';
import { requirePet } from './lookups';
import { Refusal } from './refusal';
import { settleWithRun, type RunWithTotals } from './run-facts';

/** After a conflict nothing has changed, and `stored` holds the run that was in the way. */
export type Upload = { stored: RunWithTotals; isConflict: boolean };

export function uploadRecording(
  context: Context,
  key: RunKey,
  recording: Recording,
): Promise<Upload> {
  return changeAccount(context, key.userId, async (tx, facts) => {
    if (facts.deletedRunIds.includes(key.runId)) throw new Refusal('run-deleted');

    const isKnownRun = facts.runs.some(({ run }) => run.id === key.runId);
    const stored = isKnownRun ? await loadRun(tx, key) : undefined;

    const inTheWay = await findConflict(tx, key, stored?.facts, recording);
    if (inTheWay) return { stored: await settleWithRun(tx, facts, inTheWay), isConflict: true };

    if (stored?.facts.recordedBy.includes(recording.source)) {
      return { stored: await settleWithRun(tx, facts, stored.facts), isConflict: false };
    }

    if (recording.petId) requirePet(facts, recording.petId);
    const run = await addRecording(tx, key, stored, recording);
    return { stored: await settleWithRun(tx, facts, run), isConflict: false };
  });
}

async function addRecording(
  tx: Queries,
  key: RunKey,
  stored: StoredRun | undefined,
  uploaded: Recording,
): Promise<RunFacts> {
  const recording = stored?.trimmedTo ? trimRecording(uploaded, stored.trimmedTo) : uploaded;
  const recordingFacts = factsOfRecording(recording);
  const facts = mergeRecording(stored?.facts, key.runId, recordingFacts);

  await saveRun(tx, key, { facts });
  await insertRecording(tx, key, { ...recording, meters: recordingFacts.meters });
  return facts;
}

/** A workout is imported under one run id, and shares that id with no recording of our own. */
async function findConflict(
  tx: Queries,
  key: RunKey,
  runWithSameId: RunFacts | undefined,
  { source, externalId }: Recording,
): Promise<RunFacts | undefined> {
  const isImport = source === 'import';
  if (runWithSameId) {
    const wasImported = runWithSameId.source === 'import';
    return isImport === wasImported ? undefined : runWithSameId;
  }
  return isImport && externalId ? loadImportedRun(tx, key.userId, externalId) : undefined;
}
