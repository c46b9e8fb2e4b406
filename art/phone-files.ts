import { COAT_CODES } from '@kilopaw/rules';

import {
  AVATAR_SIZE,
  BACKDROPS,
  ITEM_ICON_SIZE,
  SHEET_COLUMNS,
} from '@/features/pet/sprite/sheet-layout';

import type { ArtFile } from './art-file';
import { OUTLINE } from './colors';
import { FLOWERS } from './items/flowers';
import type { ItemArt } from './items/item-art';
import { SATCHELS } from './items/satchels';
import { WEATHER } from './items/weather';
import { basketFrames } from './pet/basket';
import { coatPalette } from './pet/coats';
import { FIGURES } from './pet/figures';
import type { PetLayer } from './pet/layers';
import { at, center, compose, draw, enlarge, fill, outline, sheet, type Picture } from './picture';
import { stageFrames } from './stages';

// React Native's Image can only scale smoothly, so what it shows is enlarged beforehand.
const STILL_ENLARGEMENT = 6;

const ROOM_FOR_EARS = 9;

const SWATCH = `
  ..%%%%..
  .%++oo%.
  %++oooo%
  %+ooooo%
  %ooooox%
  %ooooxx%
  .%oxxx%.
  ..%%%%..
`;

type NamedPicture = [name: string, picture: Picture];

export function phoneFiles(layers: PetLayer[]): ArtFile[] {
  const items = Object.entries({ ...FLOWERS, ...SATCHELS, ...WEATHER });
  const sheets = [
    ...layers.map(({ name, frames }) => animation(name, frames)),
    ...BACKDROPS.map((backdrop) => animation(`stage-${backdrop}`, stageFrames(backdrop))),
    animation('basket', basketFrames()),
  ];
  const avatars = layers.map((layer) => still(layer.name, avatar(layer)));
  const icons = items.map(([code, art]) => still(code, icon(art)));
  const swatches = COAT_CODES.map((coat) => still(coat, draw(SWATCH, coatPalette(coat))));
  return [
    ...folder('sheets', 'SHEETS', sheets),
    ...folder('avatars', 'AVATARS', avatars),
    ...folder('items', 'ITEM_ICONS', icons),
    ...folder('swatches', 'SWATCHES', swatches),
  ];
}

function avatar({ name, form, frames }: PetLayer): Picture {
  const [standing] = frames;
  if (!standing) throw new Error(`${name} has no frames.`);

  const { x, y, picture } = FIGURES[form].head.skull;
  const left = x + Math.ceil((picture.width - AVATAR_SIZE) / 2);
  const top = y - ROOM_FOR_EARS;
  return compose(AVATAR_SIZE, AVATAR_SIZE, [at(standing, -left, -top)]);
}

function icon(art: ItemArt): Picture {
  const drawing = outline(draw(art.icon, art.palette), OUTLINE);
  return center(drawing, fill(ITEM_ICON_SIZE, ITEM_ICON_SIZE, undefined));
}

function animation(name: string, frames: Picture[]): NamedPicture {
  return [name, sheet(frames, SHEET_COLUMNS)];
}

function still(name: string, picture: Picture): NamedPicture {
  return [name, enlarge(picture, STILL_ENLARGEMENT)];
}

/** The images with an index, because Metro bundles only files whose paths are written out. */
function folder(folderName: string, exportName: string, pictures: NamedPicture[]): ArtFile[] {
  const path = `assets/pet/${folderName}`;
  const index = [
    '// Made by `npm run art`.',
    `export const ${exportName} = {`,
    ...pictures.map(([name]) => `  ${keyFor(name)}: require('./${name}.png') as number,`),
    '};\n',
  ];
  return [
    ...pictures.map(([name, picture]) => ({ path: `${path}/${name}.png`, picture })),
    { path: `${path}/index.ts`, text: index.join('\n') },
  ];
}

function keyFor(name: string): string {
  return name.includes('-') ? `'${name}'` : name;
}
