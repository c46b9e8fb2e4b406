import { beltIndexFor } from '../belts';
import { COATS } from '../coats';
import { formAfter } from '../growth';
import { sumOf } from '../sum-of';
import type { Account, AccountFacts, Pet, PetFacts } from '../types';
import { earnBadges } from './earn-badges';
import { judgeRuns, type JudgedRun } from './judge-runs';
import { toTimedRun, type RunToSettle, type TimedRun } from './timed-run';

export type Totals<R extends RunToSettle = RunToSettle> = Pick<
  Account,
  'user' | 'pets' | 'badges'
> & {
  judgedRuns: JudgedRun<R>[];
};

/**
 * Derives everything that follows from an account's facts. The server calls it on what it has
 * stored and the phone on that plus its queue, so the numbers do not jump when a run syncs.
 */
export function settleAccount(facts: AccountFacts): Account {
  const timedRuns = facts.runs.map(toTimedRun);
  const { user, pets, badges, judgedRuns } = settleTotals({ ...facts, runs: timedRuns });
  return {
    user,
    pets,
    // With a spread, V8 gives every run a shape of its own, and settling takes four times as long.
    runs: judgedRuns.map(({ run, outcome }) => Object.assign({}, run, outcome)),
    badges,
    ownedItems: facts.ownedItems,
    petActivations: facts.petActivations,
    deletedRunIds: facts.deletedRunIds,
  };
}

/** The work of `settleAccount`, for a caller that holds only a part of each run and lists none. */
export function settleTotals<R extends RunToSettle>(facts: AccountFacts<TimedRun<R>>): Totals<R> {
  const judgedRuns = judgeRuns(facts);
  const countedRuns = judgedRuns.filter(({ outcome }) => outcome.counted);
  const totalMeters = sumOf(countedRuns, ({ run }) => run.meters);
  const gemsEarned = sumOf(countedRuns, ({ outcome }) => outcome.gemsAwarded);
  const gemsSpent = sumOf(facts.ownedItems, (item) => item.pricePaid);

  return {
    user: {
      ...facts.user,
      totalMeters,
      beltIndex: beltIndexFor(totalMeters),
      gems: Math.max(0, gemsEarned - gemsSpent),
      gemsOwed: Math.max(0, gemsSpent - gemsEarned),
    },
    pets: facts.pets.map((pet) => growPet(pet, countedRuns)),
    badges: earnBadges(countedRuns, facts.pets[0]?.id),
    judgedRuns,
  };
}

function growPet(pet: PetFacts, countedRuns: JudgedRun[]): Pet {
  const runsTogether = countedRuns.filter(({ outcome }) => outcome.petId === pet.id);
  const meters = sumOf(runsTogether, ({ run }) => run.meters);
  return { ...pet, tier: COATS[pet.coat].tier, meters, form: formAfter(meters, pet.form) };
}
