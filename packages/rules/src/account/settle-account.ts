import { beltIndexFor } from '../belts';
import { COATS } from '../coats';
import { formAfter } from '../growth';
import { sumOf } from '../sum-of';
import type { Account, AccountFacts, Pet, PetFacts, RunToSettle } from '../types';
import { earnBadges } from './earn-badges';
import { judgeRuns } from './judge-runs';

/**
 * Derives everything that follows from an account's facts. The server calls it on what it has
 * stored and the phone on that plus its queue, so the numbers do not jump when a run syncs.
 */
export function settleAccount<R extends RunToSettle>(facts: AccountFacts<R>): Account<R> {
  const runs = judgeRuns(facts);
  const countedRuns = runs.filter((run) => run.counted);
  const totalMeters = sumOf(countedRuns, (run) => run.meters);
  const gemsEarned = sumOf(countedRuns, (run) => run.gemsAwarded);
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
    runs,
    badges: earnBadges(countedRuns, facts.pets[0]?.id),
    ownedItems: facts.ownedItems,
    petActivations: facts.petActivations,
    deletedRunIds: facts.deletedRunIds,
  };
}

function growPet(pet: PetFacts, countedRuns: RunToSettle[]): Pet {
  const runsTogether = countedRuns.filter((run) => run.petId === pet.id);
  const meters = sumOf(runsTogether, (run) => run.meters);
  return { ...pet, tier: COATS[pet.coat].tier, meters, form: formAfter(meters, pet.form) };
}
