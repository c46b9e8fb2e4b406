import { gainsBetween, settleAccount, type Account, type Gains } from '@kilopaw/rules';

import type { FinishedRun } from './recorder-types';

/** What this run alone brought, whatever else reached the account while it went on. */
export function gainsOfRun(account: Account, { runId, petId, formAtStart }: FinishedRun): Gains {
  const without = settleAccount({
    ...account,
    runs: account.runs.filter((run) => run.id !== runId),
    pets: account.pets.map((pet) =>
      pet.id === petId ? { ...pet, form: formAtStart ?? pet.form } : pet,
    ),
  });
  return gainsBetween(without, account);
}
