import { anAccount, anOwnedItem, aPet, aRun, PET_ID } from '@kilopaw/rules/testing';

import type { FinishedRun } from './recorder-types';
import { gainsOfRun } from './run-gains';

const run = aRun({ meters: 1000 });
const earlier = aRun({ meters: 49_500, startedAt: '2026-06-01T07:00:00.000Z' });
const finished: FinishedRun = {
  runId: run.id,
  mode: 'outdoor',
  startedAt: Date.parse(run.startedAt),
  petId: PET_ID,
  formAtStart: 1,
  hadWatch: false,
};

it('finds the form change that the run made', () => {
  const gains = gainsOfRun(anAccount({ runs: [earlier, run] }), finished);

  expect(gains.pets).toMatchObject([{ before: { form: 1 }, after: { form: 2 } }]);
});

it('finds none when the pet passes 50 km for a second time', () => {
  const account = anAccount({ runs: [earlier, run], pets: [aPet({ form: 2 })] });

  const gains = gainsOfRun(account, { ...finished, formAtStart: 2 });

  expect(gains.pets).toMatchObject([{ before: { form: 2 }, after: { form: 2 } }]);
});

it('tells the gems that made up a shortfall', () => {
  const account = anAccount({ runs: [run], ownedItems: [anOwnedItem()] });

  expect(gainsOfRun(account, finished).gemsMadeUp).toBe(10);
});
