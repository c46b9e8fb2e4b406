import type { Coat } from './coats';
import type { Form } from './growth';
import { isOfKind, type ItemCodeOf } from './items';
import type { OwnedItem, PetFacts } from './types';

/** All that is needed to draw a pet, on the phone or on a watch. */
export type PetLook = {
  form: Form;
  coat: Coat;
  satchel?: ItemCodeOf<'satchel'>;
  flower?: ItemCodeOf<'flower'>;
  weather?: ItemCodeOf<'weather'>;
};

export function lookOf(pet: PetFacts, ownedItems: OwnedItem[]): PetLook {
  const equipped = ownedItems
    .filter((item) => item.petId === pet.id && item.equipped)
    .map((item) => item.itemCode);
  return {
    form: pet.form,
    coat: pet.coat,
    satchel: equipped.find((code) => isOfKind(code, 'satchel')),
    flower: equipped.find((code) => isOfKind(code, 'flower')),
    weather: equipped.find((code) => isOfKind(code, 'weather')),
  };
}
