import {
  factsOfRecording,
  mergeRecording,
  settleTotals,
  trimRecording,
  type Recording,
  type RoutePoint,
  type Run,
  type RunEdit,
  type RunFacts,
} from '@kilopaw/rules';
import { isAfter, isBefore } from 'date-fns';

import { inSnapshot } from '../db/database';
import {
  loadRecordings,
  loadRoute,
  replaceRecordings,
  replaceRunWithTombstone,
  saveRun,
  type RunKey,
} from '../db/stored-runs';
import { changeAccount, readFactsToSettle, settleChange } from './accounts';
import type { Context } from './context';
import { requireRun } from './lookups';
import { Refusal } from './refusal';
import { settleWithRun, withOutcome, type RunWithTotals } from './settle-run';

export function getRun({ db }: Context, key: RunKey): Promise<Run & { route?: RoutePoint[] }> {
  return inSnapshot(db, async (tx) => {
    const facts = await readFactsToSettle(tx, key.userId);
    const run = withOutcome(await requireRun(tx, facts, key), settleTotals(facts));
    return { ...run, route: await loadRoute(tx, key, run.source) };
  });
}

export function editRun(context: Context, key: RunKey, edit: RunEdit): Promise<RunWithTotals> {
  return changeAccount(context, key.userId, async (tx, facts) => {
    const run = await requireRun(tx, facts, key);
    if (edit.hidden && run.source !== 'import') throw new Refusal('not-an-import');

    const { title = run.title, hidden = run.hidden } = edit;
    const edited = { ...run, hidden, title: title || undefined };
    await saveRun(tx, key, { facts: edited });
    return settleWithRun(tx, facts, edited);
  });
}

export function trimRun(context: Context, key: RunKey, endedAt: string): Promise<RunWithTotals> {
  return changeAccount(context, key.userId, async (tx, facts) => {
    const run = await requireRun(tx, facts, key);
    if (run.source === 'import') throw new Refusal('is-an-import');
    if (!isAfter(endedAt, run.startedAt)) throw new Refusal('trim-before-start');
    if (!isBefore(endedAt, run.endedAt)) return settleWithRun(tx, facts, run);

    const stored = await loadRecordings(tx, key);
    const recordings = stored.map((recording) => trimRecording(recording, endedAt));
    const trimmed = remakeRun(run, recordings);
    await replaceRecordings(tx, key, recordings);
    await saveRun(tx, key, { facts: trimmed, trimmedTo: endedAt });
    return settleWithRun(tx, facts, trimmed);
  });
}

export async function deleteRun(context: Context, key: RunKey): Promise<void> {
  await changeAccount(context, key.userId, async (tx, facts) => {
    const deleted = facts.runs.find(({ run }) => run.id === key.runId);
    if (deleted?.run.source === 'import') throw new Refusal('is-an-import');

    await replaceRunWithTombstone(tx, key);
    // A duplicate that counts from now on can take its pet to a new form.
    await settleChange(tx, { ...facts, runs: facts.runs.filter((other) => other !== deleted) });
  });
}

function remakeRun(run: RunFacts, recordings: Recording[]): RunFacts {
  let merged: RunFacts | undefined;
  for (const recording of recordings) {
    merged = mergeRecording(merged, run.id, factsOfRecording(recording));
  }
  if (!merged) throw new Error('A stored run has no recording.');
  return { ...merged, title: run.title };
}
