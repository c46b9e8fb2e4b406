import type { Account, AccountFacts, Run, RunFacts } from '@kilopaw/rules';

import { requireRun } from './lookups';

export type RunWithTotals = Pick<Account, 'user' | 'pets' | 'badges'> & { run: Run };

export function runWithTotals(account: Account, runId: string): RunWithTotals {
  const { user, pets, badges } = account;
  return { run: requireRun(account, runId), user, pets, badges };
}

/** A stored run keeps its place in the order, and a new one goes last. */
export function withRun(facts: AccountFacts, run: RunFacts): AccountFacts {
  const index = facts.runs.findIndex(({ id }) => id === run.id);
  return { ...facts, runs: index === -1 ? [...facts.runs, run] : facts.runs.with(index, run) };
}
