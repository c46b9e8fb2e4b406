import { COAT_CODES, FORMS, isOfKind, ITEM_CODES } from '@kilopaw/rules';
import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';

import { prebuiltPath } from './prebuild';

const LAYERS = [
  ...COAT_CODES.map((coat) => `pet-${coat}`),
  ...ITEM_CODES.filter((code) => !isOfKind(code, 'weather')),
];

/** Every sheet that a watch can ask for, named as its core names them. */
export const SHEET_NAMES = LAYERS.flatMap((layer) =>
  FORMS.map((form) => `${layer}-${form}`.replaceAll('-', '_')),
);

/** Eight columns and four rows of frames. */
export const SHEET_SIZE = { width: 448, height: 224 };

export function sizeOfPrebuiltImage(file: string) {
  const { width, height } = PNG.sync.read(readFileSync(prebuiltPath(file)));
  return { width, height };
}
