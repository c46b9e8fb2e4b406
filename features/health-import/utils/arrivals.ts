import { gainsFromRuns, type Account, type Gains, type Run } from '@kilopaw/rules';

import type { Arrivals } from '../store/import-log';

export type ArrivalNews = { runs: Run[]; gains: Gains };

/**
 * What the imports are worth to the account as it stands now, so that one which has since been
 * hidden, or replaced by the phone's own recording, is not announced.
 */
export function newsOf(arrivals: Arrivals, account: Account): ArrivalNews | null {
  const arrivedIds = new Set(arrivals.runIds);
  const runs = account.runs.filter((run) => run.counted && arrivedIds.has(run.id));
  if (runs.length === 0) return null;

  const gains = gainsFromRuns(account, arrivals.runIds, arrivals.formsBefore);
  return gains.meters > 0 ? { runs, gains } : null;
}
