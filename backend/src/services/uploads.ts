import { setImmediate } from 'node:timers/promises';

import {
  factsOfRecording,
  mergeRecording,
  trimRecording,
  type Recording,
  type RecordingFacts,
  type RunFacts,
} from '@kilopaw/rules';

import { loadFactsToSettle } from '../db/account-facts';
import type { Queries } from '../db/database';
import {
  insertRecording,
  loadImportedRun,
  loadRun,
  packRecording,
  saveRun,
  type PackedRecording,
  type RunKey,
} from '../db/stored-runs';
import { withUserLocked } from './accounts';
import type { Context } from './context';
import { requirePet } from './lookups';
import { Refusal } from './refusal';
import { settleWithRun, type RunWithTotals } from './settle-run';

/** After a conflict nothing has changed, and `stored` holds the run that was in the way. */
type Upload = { stored: RunWithTotals; isConflict: boolean };

type Prepared = { facts: RecordingFacts; packed: PackedRecording };

export function uploadRecording(
  context: Context,
  key: RunKey,
  recording: Recording,
): Promise<Upload> {
  return withUserLocked(context, key.userId, async (tx, user) => {
    // The query is sent first, so the route is measured and packed while PostgreSQL works.
    const [facts, prepared] = await Promise.all([
      loadFactsToSettle(tx, user),
      setImmediate().then(() => prepare(recording)),
    ]);
    if (facts.deletedRunIds.includes(key.runId)) throw new Refusal('run-deleted');

    const isKnownRun = facts.runs.some(({ run }) => run.id === key.runId);
    const stored = isKnownRun ? await loadRun(tx, key) : undefined;

    const inTheWay = await findConflict(tx, key, stored?.facts, recording);
    if (inTheWay) return { stored: await settleWithRun(tx, facts, inTheWay), isConflict: true };

    if (stored?.facts.recordedBy.includes(recording.source)) {
      return { stored: await settleWithRun(tx, facts, stored.facts), isConflict: false };
    }

    if (recording.petId) requirePet(facts, recording.petId);
    const trimmedTo = stored?.trimmedTo;
    const toAdd = trimmedTo ? prepare(trimRecording(recording, trimmedTo)) : prepared;
    const run = mergeRecording(stored?.facts, key.runId, toAdd.facts);
    await saveRun(tx, key, { facts: run });
    await insertRecording(tx, key, toAdd.packed);
    return { stored: await settleWithRun(tx, facts, run), isConflict: false };
  });
}

function prepare(recording: Recording): Prepared {
  const facts = factsOfRecording(recording);
  return { facts, packed: packRecording({ ...recording, meters: facts.meters }) };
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
