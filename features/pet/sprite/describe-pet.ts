import { COATS, FORM_NAMES, ITEMS, type PetLook } from '@kilopaw/rules';

/** What a screen reader says in place of the picture. */
export function describePet(name: string, look: PetLook): string {
  const form = FORM_NAMES[look.form].toLowerCase();
  const pet = `${name}, a ${form} with ${COATS[look.coat].name} fur`;
  const worn = [look.satchel, look.flower]
    .filter((code) => code !== undefined)
    .map((code) => `a ${ITEMS[code].name.toLowerCase()}`);
  return worn.length > 0 ? `${pet}, wearing ${worn.join(' and ')}` : pet;
}
