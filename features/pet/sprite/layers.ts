import type { Coat, Form, ItemCodeOf, PetLook } from '@kilopaw/rules';

export type LayerName = `${`pet-${Coat}` | ItemCodeOf<'satchel' | 'flower'>}-${Form}`;

/** The images that make up a look, from back to front. They all have one size and origin. */
export function layersOf({ form, coat, satchel, flower }: PetLook): LayerName[] {
  const layers: LayerName[] = [`pet-${coat}-${form}`];
  if (satchel) layers.push(`${satchel}-${form}`);
  if (flower) layers.push(`${flower}-${form}`);
  return layers;
}
