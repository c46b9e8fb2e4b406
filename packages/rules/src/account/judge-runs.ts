import { isLongEnoughToCount, isTooFastToCount } from '../counting';
import { gemsForDistance } from '../gems';
import type { AccountFacts, PetFacts, RunOutcome, RunToSettle, UncountedReason } from '../types';
import { findDuplicates } from './duplicates';

/** Gives each run its outcome: its pet, whether it counts or why not, and its gems. */
export function judgeRuns<R extends RunToSettle>(facts: AccountFacts<R>): (R & RunOutcome)[] {
  const [firstPet] = facts.pets;
  // Hidden imports compete too, so hiding one never lets its duplicate count.
  const keptIdByLoserId = findDuplicates(facts.runs.filter((run) => !faultOf(run, firstPet)));

  return facts.runs.map((run) => {
    const duplicateOf = keptIdByLoserId.get(run.id);
    const uncountedReason = faultOf(run, firstPet) ?? reasonToSetAside(run, duplicateOf);
    const counted = uncountedReason === undefined;
    const outcome: RunOutcome = {
      petId: petIdOf(run, facts),
      counted,
      uncountedReason,
      duplicateOf,
      gemsAwarded: counted ? gemsForDistance(run.meters) : 0,
    };
    // With a spread, V8 gives every run a shape of its own, and settling takes four times as long.
    return Object.assign({}, run, outcome);
  });
}

/** Why the run could not count even if it were the only one. */
function faultOf(run: RunToSettle, firstPet: PetFacts | undefined): UncountedReason | undefined {
  if (!isLongEnoughToCount(run)) return 'too-short';
  if (isTooFastToCount(run)) return 'too-fast';
  if (run.source === 'import' && endedBeforeAdoption(run, firstPet)) return 'before-adoption';
  return undefined;
}

function reasonToSetAside(
  run: RunToSettle,
  duplicateOf: string | undefined,
): UncountedReason | undefined {
  if (duplicateOf) return 'duplicate';
  return run.hidden ? 'hidden' : undefined;
}

export function endedBeforeAdoption(
  run: { endedAt: string },
  firstPet: PetFacts | undefined,
): boolean {
  return !firstPet || Date.parse(run.endedAt) < Date.parse(firstPet.adoptedAt);
}

function petIdOf(run: RunToSettle, facts: AccountFacts<RunToSettle>): string | undefined {
  if (facts.pets.some((pet) => pet.id === run.petId)) return run.petId;

  const startMs = Date.parse(run.startedAt);
  const activation = facts.petActivations.findLast(
    ({ activatedAt }) => Date.parse(activatedAt) <= startMs,
  );
  return activation?.petId ?? facts.pets[0]?.id;
}
