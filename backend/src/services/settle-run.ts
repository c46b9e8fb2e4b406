import { toTimedRun, type Account, type Run, type RunFacts, type Totals } from '@kilopaw/rules';

import type { FactsToSettle } from '../db/account-facts';
import type { Queries } from '../db/database';
import { settleChange } from './accounts';

export type RunWithTotals = Pick<Account, 'user' | 'pets' | 'badges'> & { run: Run };

/** A stored run keeps its place in the order, and a new one goes last. */
export async function settleWithRun(
  tx: Queries,
  facts: FactsToSettle,
  run: RunFacts,
): Promise<RunWithTotals> {
  const timed = toTimedRun(run);
  const index = facts.runs.findIndex((stored) => stored.run.id === run.id);
  const runs = index === -1 ? [...facts.runs, timed] : facts.runs.with(index, timed);
  const totals = await settleChange(tx, { ...facts, runs });

  const { user, pets, badges } = totals;
  return { run: withOutcome(run, totals), user, pets, badges };
}

export function withOutcome(run: RunFacts, { judgedRuns }: Totals): Run {
  const outcome = judgedRuns.findLast((judged) => judged.run.id === run.id)?.outcome;
  if (!outcome) throw new Error('A run was left out of settling.');
  return { ...run, ...outcome };
}
