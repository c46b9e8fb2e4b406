import { COAT_CODES, COATS, FORMS, type Coat, type Form, type Tier } from '@kilopaw/rules';

import type { ArtImage } from './art-file';
import { coatPalette } from './pet/coats';
import { FIGURES } from './pet/figures';
import { petFrame } from './pet/frame';
import { STANDING } from './pet/motions';
import { center, enlarge, fill, paint, sheet, type Picture } from './picture';

const CELL_SIZE = 60;
const TIER_BACKGROUNDS: Record<Tier, string> = {
  common: '#fbe9c8',
  uncommon: '#d9eef5',
  rare: '#6a5a9e',
};

/** Every form in every coat, for the README. */
export function poster(): ArtImage {
  const cells = FORMS.flatMap((form) => COAT_CODES.map((coat) => cell(form, coat)));
  return {
    path: 'docs/screenshots/pets.png',
    picture: enlarge(sheet(cells, COAT_CODES.length), 3),
  };
}

function cell(form: Form, coat: Coat): Picture {
  const pet = paint(petFrame(FIGURES[form], STANDING), coatPalette(coat));
  return center(pet, fill(CELL_SIZE, CELL_SIZE, TIER_BACKGROUNDS[COATS[coat].tier]));
}
