import { COAT_CODES, FORMS, isOfKind, ITEM_CODES, type Form } from '@kilopaw/rules';

import type { LayerName } from '@/features/pet/sprite/layers';

import { FLOWERS } from '../items/flowers';
import { itemPalette, type WornItemArt } from '../items/item-art';
import { SATCHELS } from '../items/satchels';
import { grid, paint, type Picture } from '../picture';
import { coatPalette } from './coats';
import type { Figure } from './figure';
import { FIGURES } from './figures';
import { flowerFrame, petFrame, satchelFrame } from './frame';
import { MOTIONS, type Pose } from './motions';

/** Every frame of one form in one coat, or of one item as that form wears it. */
export type PetLayer = { name: LayerName; form: Form; frames: Picture[] };

const POSES = [...MOTIONS.idle, ...MOTIONS.run, ...MOTIONS.celebrate];

export function petLayers(): PetLayer[] {
  return FORMS.flatMap((form) => [...coats(form), ...satchels(form), ...flowers(form)]);
}

function coats(form: Form): PetLayer[] {
  const unpainted = POSES.map((pose) => petFrame(FIGURES[form], pose));
  return COAT_CODES.map((coat) => {
    const frames = unpainted.map((frame) => paint(frame, coatPalette(coat)));
    return { name: `pet-${coat}-${form}`, form, frames };
  });
}

function satchels(form: Form): PetLayer[] {
  return ITEM_CODES.filter((code) => isOfKind(code, 'satchel')).map((code) => ({
    name: `${code}-${form}`,
    form,
    frames: wornFrames(form, SATCHELS[code], satchelFrame),
  }));
}

function flowers(form: Form): PetLayer[] {
  return ITEM_CODES.filter((code) => isOfKind(code, 'flower')).map((code) => ({
    name: `${code}-${form}`,
    form,
    frames: wornFrames(form, FLOWERS[code], flowerFrame),
  }));
}

function wornFrames(
  form: Form,
  art: WornItemArt,
  putOn: (figure: Figure, pose: Pose, item: Picture) => Picture,
): Picture[] {
  const unpainted = POSES.map((pose) => putOn(FIGURES[form], pose, grid(art.worn)));
  return unpainted.map((frame) => paint(frame, itemPalette(art)));
}
