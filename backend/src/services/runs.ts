import {
  factsOfRecording,
  mergeRecording,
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
import { changeAccount, readAccount } from './accounts';
import type { Context } from './context';
import { requireRun } from './lookups';
import { Refusal } from './refusal';
import { runWithTotals, withRun, type RunWithTotals } from './run-facts';

export function getRun({ db }: Context, key: RunKey): Promise<Run & { route?: RoutePoint[] }> {
  return inSnapshot(db, async (tx) => {
    const { account } = await readAccount(tx, key.userId);
    const run = requireRun(account, key.runId);
    return { ...run, route: await loadRoute(tx, key, run.source) };
  });
}

export async function editRun(
  context: Context,
  key: RunKey,
  edit: RunEdit,
): Promise<RunWithTotals> {
  const account = await changeAccount(context, key.userId, async (tx, facts) => {
    const run = requireRun(facts, key.runId);
    if (edit.hidden && run.source !== 'import') throw new Refusal('not-an-import');

    const { title = run.title, hidden = run.hidden } = edit;
    const edited = { ...run, hidden, title: title || undefined };
    await saveRun(tx, key, { facts: edited });
    return withRun(facts, edited);
  });
  return runWithTotals(account, key.runId);
}

export async function trimRun(
  context: Context,
  key: RunKey,
  endedAt: string,
): Promise<RunWithTotals> {
  const account = await changeAccount(context, key.userId, async (tx, facts) => {
    const run = requireRun(facts, key.runId);
    if (run.source === 'import') throw new Refusal('is-an-import');
    if (!isAfter(endedAt, run.startedAt)) throw new Refusal('trim-before-start');
    if (!isBefore(endedAt, run.endedAt)) return facts;

    const stored = await loadRecordings(tx, key);
    const recordings = stored.map((recording) => trimRecording(recording, endedAt));
    const trimmed = remakeRun(run, recordings);
    await replaceRecordings(tx, key, recordings);
    await saveRun(tx, key, { facts: trimmed, trimmedTo: endedAt });
    return withRun(facts, trimmed);
  });
  return runWithTotals(account, key.runId);
}

export async function deleteRun(context: Context, key: RunKey): Promise<void> {
  await changeAccount(context, key.userId, async (tx, facts) => {
    const run = facts.runs.find(({ id }) => id === key.runId);
    if (run?.source === 'import') throw new Refusal('is-an-import');

    await replaceRunWithTombstone(tx, key);
    return {
      ...facts,
      runs: facts.runs.filter((other) => other !== run),
      deletedRunIds: [...facts.deletedRunIds, key.runId],
    };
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
