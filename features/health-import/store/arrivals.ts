import { gainsBetween, settleAccount, type Account, type Gains, type Run } from '@kilopaw/rules';

import type { Arrivals } from './import-log';

export type ArrivalNews = { runs: Run[]; gains: Gains };

/**
 * What the imports are worth to the account as it stands now, so that one which has since been
 * hidden, or replaced by the phone's own recording, is not announced.
 */
export function newsOf(arrivals: Arrivals, account: Account): ArrivalNews | null {
  const arrivedIds = new Set<string | undefined>(arrivals.runIds);
  const runs = account.runs.filter((run) => run.counted && arrivedIds.has(run.id));
  if (runs.length === 0) return null;

  // Another app's copy of an arrival would count in its place, and hide what it brought.
  const isArrivalOrCopy = (run: Run): boolean =>
    arrivedIds.has(run.id) || (run.source === 'import' && arrivedIds.has(run.duplicateOf));
  const without = settleAccount({
    ...account,
    runs: account.runs.filter((run) => !isArrivalOrCopy(run)),
    pets: account.pets.map((pet) => ({ ...pet, form: arrivals.formsBefore[pet.id] ?? pet.form })),
  });
  const gains = gainsBetween(without, account);
  return gains.meters > 0 ? { runs, gains } : null;
}
