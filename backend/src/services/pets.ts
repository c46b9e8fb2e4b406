import { randomInt } from 'node:crypto';

import { canAdopt, rollCoat, type Pet, type PetFacts } from '@kilopaw/rules';
import { max } from 'date-fns';

import type { FactsToSettle } from '../db/account-facts';
import type { Queries } from '../db/database';
import { petActivations, pets } from '../db/tables';
import { changeAccount, settleChange } from './accounts';
import type { Context } from './context';
import { requirePet } from './lookups';
import { Refusal } from './refusal';

export async function adoptPet(
  context: Context,
  userId: string,
  { id, name }: { id: string; name: string },
): Promise<Pet> {
  const totals = await changeAccount(context, userId, async (tx, facts) => {
    if (facts.pets.some((pet) => pet.id === id)) return settleChange(tx, facts);
    if (!canAdopt(facts.pets)) throw new Refusal('pets-still-growing');

    const now = context.now();
    const adoptedAt = now.toISOString();
    const pet: PetFacts = { id, name, coat: rollCoat(randomInt), form: 1, adoptedAt };
    await tx.insert(pets).values({ userId, ...pet });
    const adopted = { ...facts, pets: [...facts.pets, pet] };
    return settleChange(tx, await activatePet(tx, adopted, id, now));
  });
  return requirePet(totals, id);
}

/** Activations stay in time order, whichever phone's choice arrives first. */
export async function activatePet(
  tx: Queries,
  facts: FactsToSettle,
  petId: string,
  chosenAt: Date,
): Promise<FactsToSettle> {
  requirePet(facts, petId);
  if (facts.user.activePetId === petId) return facts;

  const latest = facts.petActivations.at(-1)?.activatedAt ?? chosenAt;
  const activatedAt = max([chosenAt, latest]).toISOString();
  await tx.insert(petActivations).values({ userId: facts.user.id, petId, activatedAt });
  return {
    ...facts,
    user: { ...facts.user, activePetId: petId },
    petActivations: [...facts.petActivations, { petId, activatedAt }],
  };
}
