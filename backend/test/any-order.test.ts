import { ApiError } from '@kilopaw/api-client';
import { ITEM_CODES, priceOf, sumOf, type Account, type ItemCode } from '@kilopaw/rules';
import { anId, aRecording } from '@kilopaw/rules/testing';
import * as fc from 'fast-check';

import { startTestBackend } from '@/dev/server/test-backend';

import { anImport, aRunner, daysFromNow } from './support/runners';

const backend = await startTestBackend();
afterAll(backend.close);

const SETTINGS = { seed: 5, numRuns: 12 };
const GEMS_PER_RUN = 700;
const METERS_PER_RUN = 70_000;

const ownRuns = [1, 2].map((day) => ({
  id: anId(),
  recording: aRecording({ startedAt: daysFromNow(day), meters: METERS_PER_RUN }),
}));
const imports = [3, 4].map((day) => ({
  id: anId(),
  recording: anImport({ startedAt: daysFromNow(day), meters: METERS_PER_RUN }),
}));

type Step =
  | { action: 'upload' | 'delete' | 'hide' | 'show'; run: (typeof ownRuns)[number] }
  | { action: 'buy'; code: ItemCode };

const anySteps: fc.Arbitrary<Step[]> = fc.array(
  fc.oneof(
    {
      weight: 4,
      arbitrary: fc.record({
        action: fc.constant('upload'),
        run: fc.constantFrom(...ownRuns, ...imports),
      }),
    },
    {
      weight: 3,
      arbitrary: fc.record({
        action: fc.constantFrom('hide', 'show'),
        run: fc.constantFrom(...imports),
      }),
    },
    {
      weight: 3,
      arbitrary: fc.record({ action: fc.constant('buy'), code: fc.constantFrom(...ITEM_CODES) }),
    },
    {
      weight: 1,
      arbitrary: fc.record({ action: fc.constant('delete'), run: fc.constantFrom(...ownRuns) }),
    },
  ),
  { minLength: 15, maxLength: 20 },
);

/** Plays the steps, and gives the account after each beside a tally kept apart from the rules. */
async function play(steps: Step[]) {
  const { api, petId } = await aRunner(backend);
  const stored = new Set<string>();
  const hidden = new Set<string>();
  const bought = new Set<ItemCode>();

  async function take(step: Step) {
    switch (step.action) {
      case 'buy':
        await api.buyItem(step.code, petId);
        bought.add(step.code);
        break;
      case 'upload':
        await api.putRun(step.run.id, step.run.recording);
        stored.add(step.run.id);
        break;
      case 'delete':
        await api.deleteRun(step.run.id);
        stored.delete(step.run.id);
        break;
      case 'hide':
        await api.editRun(step.run.id, { hidden: true });
        hidden.add(step.run.id);
        break;
      case 'show':
        await api.editRun(step.run.id, { hidden: false });
        hidden.delete(step.run.id);
        break;
    }
  }

  const history: { account: Account; gemsEarned: number; gemsSpent: number }[] = [];
  for (const step of steps) {
    await take(step).catch(ignoreRefusal);
    history.push({
      account: await api.getMe(),
      gemsEarned: (stored.size - hidden.size) * GEMS_PER_RUN,
      gemsSpent: sumOf([...bought], priceOf),
    });
  }
  return history;
}

function ignoreRefusal(error: unknown) {
  if (!(error instanceof ApiError && [404, 410, 422].includes(error.status))) throw error;
}

describe('any order of run, buy, hide, show and delete', () => {
  it('mints no gems', async () => {
    const property = fc.asyncProperty(anySteps, async (steps) => {
      for (const { account, gemsEarned, gemsSpent } of await play(steps)) {
        expect(account.user.gems).toBe(Math.max(0, gemsEarned - gemsSpent));
      }
    });
    await fc.assert(property, SETTINGS);
  });

  it('buys nothing that counted runs do not pay for', async () => {
    const property = fc.asyncProperty(anySteps, async (steps) => {
      const history = await play(steps);
      const purchases = history.filter(
        (now, at) => now.gemsSpent > (history[at - 1]?.gemsSpent ?? 0),
      );

      expect(purchases.filter((now) => now.gemsSpent > now.gemsEarned)).toEqual([]);
    });
    await fc.assert(property, SETTINGS);
  });

  it('lowers no form', async () => {
    const property = fc.asyncProperty(anySteps, async (steps) => {
      const forms = (await play(steps)).map(({ account }) => account.pets[0]?.form);

      expect(forms).toEqual([...forms].sort());
    });
    await fc.assert(property, SETTINGS);
  });
});
