import { isLongEnoughToCount, isTooFastToCount } from '../counting';
import { gemsForDistance } from '../gems';
import type { AccountFacts, PetFacts, RunOutcome, UncountedReason } from '../types';
import { findDuplicates } from './duplicates';
import type { RunToSettle, TimedRun } from './timed-run';

export type JudgedRun<R extends RunToSettle = RunToSettle> = {
  run: R;
  startMs: number;
  outcome: RunOutcome;
};

/** Gives each run its outcome: its pet, whether it counts or why not, and its gems. */
export function judgeRuns<R extends RunToSettle>(facts: AccountFacts<TimedRun<R>>): JudgedRun<R>[] {
  const { runs, pets } = facts;
  const adoptionMs = firstAdoptionMs(pets[0]);
  const petIdOf = createPetFinder(facts);
  // Hidden imports compete too, so hiding one never lets its duplicate count.
  const keptIdByLoser = findDuplicates(runs.filter((timed) => !faultOf(timed, adoptionMs)));

  return runs.map((timed) => {
    const { run, startMs } = timed;
    const duplicateOf = keptIdByLoser.get(run);
    const uncountedReason = faultOf(timed, adoptionMs) ?? reasonToSetAside(run, duplicateOf);
    const counted = uncountedReason === undefined;
    const outcome: RunOutcome = {
      petId: petIdOf(timed),
      counted,
      uncountedReason,
      duplicateOf,
      gemsAwarded: counted ? gemsForDistance(run.meters) : 0,
    };
    return { run, startMs, outcome };
  });
}

export function endedBeforeAdoption(
  run: { endedAt: string },
  firstPet: PetFacts | undefined,
): boolean {
  return Date.parse(run.endedAt) < firstAdoptionMs(firstPet);
}

function firstAdoptionMs(firstPet: PetFacts | undefined): number {
  return firstPet ? Date.parse(firstPet.adoptedAt) : Infinity;
}

/** Why the run could not count even if it were the only one. */
function faultOf({ run, endMs }: TimedRun, adoptionMs: number): UncountedReason | undefined {
  if (!isLongEnoughToCount(run)) return 'too-short';
  if (isTooFastToCount(run)) return 'too-fast';
  if (run.source === 'import' && endMs < adoptionMs) return 'before-adoption';
  return undefined;
}

function reasonToSetAside(
  run: RunToSettle,
  duplicateOf: string | undefined,
): UncountedReason | undefined {
  if (duplicateOf) return 'duplicate';
  return run.hidden ? 'hidden' : undefined;
}

/** Returns a function that gives a run's pet: the one it names, or the one active at its start. */
function createPetFinder(facts: AccountFacts<TimedRun>): (timed: TimedRun) => string | undefined {
  const activations = facts.petActivations.map(({ petId, activatedAt }) => ({
    petId,
    activatedMs: Date.parse(activatedAt),
  }));

  return ({ run, startMs }) => {
    const namedPet = facts.pets.find((pet) => pet.id === run.petId);
    if (namedPet) return namedPet.id;

    const activation = activations.findLast(({ activatedMs }) => activatedMs <= startMs);
    return activation?.petId ?? facts.pets[0]?.id;
  };
}
