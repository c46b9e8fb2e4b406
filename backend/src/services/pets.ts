import { randomInt } from 'node:crypto';

import { canAdopt, rollCoat, type AccountFacts, type Pet, type PetFacts } from '@kilopaw/rules';

import type { Queries } from '../db/database';
import { petActivations, pets } from '../db/tables';
import { changeAccount } from './accounts';
import type { Context } from './context';
import { requirePet } from './lookups';
import { Refusal } from './refusal';

export async function adoptPet(
  context: Context,
  userId: string,
  { id, name }: { id: string; name: string },
): Promise<Pet> {
  const account = await changeAccount(context, userId, async (tx, facts) => {
    if (facts.pets.some((pet) => pet.id === id)) return facts;
    if (!canAdopt(facts.pets)) throw new Refusal('pets-still-growing');

    const adoptedAt = context.now().toISOString();
    const pet: PetFacts = { id, name, coat: rollCoat(randomInt), form: 1, adoptedAt };
    await tx.insert(pets).values({ userId, ...pet });
    return activatePet(tx, { ...facts, pets: [...facts.pets, pet] }, id, adoptedAt);
  });
  return requirePet(account, id);
}

export async function activatePet(
  tx: Queries,
  facts: AccountFacts,
  petId: string,
  activatedAt: string,
): Promise<AccountFacts> {
  requirePet(facts, petId);
  if (facts.user.activePetId === petId) return facts;

  await tx.insert(petActivations).values({ userId: facts.user.id, petId, activatedAt });
  return {
    ...facts,
    user: { ...facts.user, activePetId: petId },
    petActivations: [...facts.petActivations, { petId, activatedAt }],
  };
}
