export const FORMS = [1, 2, 3] as const;

export type Form = (typeof FORMS)[number];

export const FINAL_FORM = 3;
export const FORM_NAMES: Record<Form, string> = { 1: 'Cub', 2: 'Youngster', 3: 'Runner' };
export const FORM_METERS: Record<Form, number> = { 1: 0, 2: 50_000, 3: 200_000 };

type Growth = {
  /** How full the bar is within the current stage, from 0 to 1. */
  fraction: number;
  /** Missing once the pet is fully grown. */
  next?: { form: Form; metersLeft: number };
};

/** A form never goes down, so the distance can only raise the form already reached. */
export function formAfter(meters: number, formReached: Form): Form {
  const formEarned = FORMS.findLast((form) => meters >= FORM_METERS[form]) ?? 1;
  return formEarned > formReached ? formEarned : formReached;
}

export function growthOf(pet: { form: Form; meters: number }): Growth {
  if (pet.form === FINAL_FORM) return { fraction: 1 };

  const nextForm = pet.form === 1 ? 2 : 3;
  const stageStart = FORM_METERS[pet.form];
  const stageEnd = FORM_METERS[nextForm];
  return {
    // A deleted run can leave a pet with less distance than its form took.
    fraction: Math.max(0, (pet.meters - stageStart) / (stageEnd - stageStart)),
    next: { form: nextForm, metersLeft: stageEnd - pet.meters },
  };
}

export function canAdopt(pets: { form: Form }[]): boolean {
  return pets.every((pet) => pet.form === FINAL_FORM);
}
