import {
  factsOfRecording,
  mergeRecording,
  trimRecording,
  type Recording,
  type RunFacts,
} from '@kilopaw/rules';

import type { Queries } from '../db/database';
import { insertRecording, loadTrimmedTo, saveRun, type RunKey } from '../db/stored-runs';
import { changeAccount } from './accounts';
import type { Context } from './context';
import { requirePet } from './lookups';
import { Refusal } from './refusal';
import { runWithTotals, withRun, type RunWithTotals } from './run-facts';

/** After a conflict nothing has changed, and `stored` holds the run that was in the way. */
export type Upload = { stored: RunWithTotals; isConflict: boolean };

export async function uploadRecording(
  context: Context,
  key: RunKey,
  recording: Recording,
): Promise<Upload> {
  const isInTheWay = (run: RunFacts): boolean => conflicts(run, key.runId, recording);

  const account = await changeAccount(context, key.userId, async (tx, facts) => {
    if (facts.deletedRunIds.includes(key.runId)) throw new Refusal('run-deleted');

    const storedRun = facts.runs.find((run) => run.id === key.runId);
    const isRepeat = storedRun?.recordedBy.includes(recording.source);
    if (isRepeat || facts.runs.some(isInTheWay)) return facts;

    if (recording.petId) requirePet(facts, recording.petId);
    return withRun(facts, await addRecording(tx, key, storedRun, recording));
  });

  const conflictingRun = account.runs.find(isInTheWay);
  return {
    stored: runWithTotals(account, conflictingRun?.id ?? key.runId),
    isConflict: conflictingRun !== undefined,
  };
}

async function addRecording(
  tx: Queries,
  key: RunKey,
  storedRun: RunFacts | undefined,
  uploaded: Recording,
): Promise<RunFacts> {
  const trimmedTo = storedRun && (await loadTrimmedTo(tx, key));
  const recording = trimmedTo ? trimRecording(uploaded, trimmedTo) : uploaded;
  const recordingFacts = factsOfRecording(recording);
  const facts = mergeRecording(storedRun, key.runId, recordingFacts);

  await saveRun(tx, key, { facts });
  await insertRecording(tx, key, { ...recording, meters: recordingFacts.meters });
  return facts;
}

/** A workout is imported under one run id, and shares that id with no recording of our own. */
function conflicts(run: RunFacts, runId: string, recording: Recording): boolean {
  const isImport = recording.source === 'import';
  const wasImported = run.source === 'import';
  if (run.id === runId) return isImport !== wasImported;

  const isSameWorkout = run.externalId !== undefined && run.externalId === recording.externalId;
  return isImport && wasImported && isSameWorkout;
}
