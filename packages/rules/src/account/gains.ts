import type { BadgeCode } from '../badges';
import { beltProgress, type Belt } from '../belts';
import type { Form } from '../growth';
import type { Account, Pet, Run, User } from '../types';
import { settleAccount } from './settle-account';

type Standing = Pick<Account, 'user' | 'pets' | 'badges'>;

/** What changed between two states of an account. Amounts are negative for a loss. */
export type Gains = {
  meters: number;
  /** Gems earned, including those that went to make up a shortfall. */
  gems: number;
  /** How far the shortfall of spent gems shrank. */
  gemsMadeUp: number;
  newBadges: BadgeCode[];
  lostBadges: BadgeCode[];
  /** The belt now held, if it is another one. */
  belt?: Belt;
  /** Each pet whose distance or form changed. */
  pets: { before: Pet; after: Pet }[];
};

export function gainsBetween(before: Standing, after: Standing): Gains {
  const hasOtherBelt = after.user.beltIndex !== before.user.beltIndex;
  return {
    meters: after.user.totalMeters - before.user.totalMeters,
    gems: netGems(after.user) - netGems(before.user),
    gemsMadeUp: before.user.gemsOwed - after.user.gemsOwed,
    newBadges: badgesOnlyIn(after, before),
    lostBadges: badgesOnlyIn(before, after),
    belt: hasOtherBelt ? beltProgress(after.user.totalMeters).belt : undefined,
    pets: changedPets(before.pets, after.pets),
  };
}

/**
 * What these runs brought, whatever else has reached the account since. An account keeps only a
 * pet's highest form, so the caller says what each was before, by pet id.
 */
export function gainsFromRuns(
  account: Account,
  runIds: string[],
  formsBefore: Record<string, Form | undefined>,
): Gains {
  const ids = new Set<string | undefined>(runIds);
  // Another app's copy of a run would count in its place, and hide what it brought.
  const isOneOrItsCopy = (run: Run): boolean =>
    ids.has(run.id) || (run.source === 'import' && ids.has(run.duplicateOf));
  const without = settleAccount({
    ...account,
    runs: account.runs.filter((run) => !isOneOrItsCopy(run)),
    pets: account.pets.map((pet) => ({ ...pet, form: formsBefore[pet.id] ?? pet.form })),
  });
  return gainsBetween(without, account);
}

function netGems(user: User): number {
  return user.gems - user.gemsOwed;
}

function badgesOnlyIn(standing: Standing, other: Standing): BadgeCode[] {
  const otherCodes = other.badges.map((badge) => badge.code);
  return standing.badges.map((badge) => badge.code).filter((code) => !otherCodes.includes(code));
}

function changedPets(petsBefore: Pet[], petsAfter: Pet[]): Gains['pets'] {
  return petsAfter.flatMap((after) => {
    const before = petsBefore.find((pet) => pet.id === after.id);
    const hasChanged = before && (before.meters !== after.meters || before.form !== after.form);
    return hasChanged ? [{ before, after }] : [];
  });
}
