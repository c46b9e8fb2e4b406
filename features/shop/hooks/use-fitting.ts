import { lookOf, type ItemCode, type OwnedItem, type Pet, type PetLook } from '@kilopaw/rules';
import { useState } from 'react';

import { useAccount, useActivePet } from '@/features/account/hooks/use-account';
import { useDevice } from '@/hooks/use-services';

import { findOwned, lookWith } from '../utils/wardrobe';

/** The pet in the shop's preview, and the item that it is trying on. */
export type Fitting = {
  pet: Pet;
  look: PetLook;
  triedCode: ItemCode | null;
  choosePet: (petId: string) => void;
  toggleTried: (code: ItemCode) => void;
  takeOffTried: () => void;
};

export function useFitting(ownedItems: OwnedItem[]): Fitting {
  const { haptics } = useDevice();
  const { pets } = useAccount();
  const activePet = useActivePet();
  const [chosenPetId, choosePet] = useState<string | null>(null);
  const [chosenCode, chooseCode] = useState<ItemCode | null>(null);

  const pet = pets.find(({ id }) => id === chosenPetId) ?? activePet;
  const ownLook = lookOf(pet, ownedItems);
  const triedCode = chosenCode && !findOwned(ownedItems, pet.id, chosenCode) ? chosenCode : null;

  function toggleTried(code: ItemCode): void {
    haptics.play('select');
    chooseCode(code === triedCode ? null : code);
  }

  return {
    pet,
    look: triedCode ? lookWith(ownLook, triedCode) : ownLook,
    triedCode,
    choosePet,
    toggleTried,
    takeOffTried: () => chooseCode(null),
  };
}
