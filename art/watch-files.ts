import { SHEET_COLUMNS } from '@/features/pet/sprite/sheet-layout';

import type { ArtFile } from './art-file';
import type { PetLayer } from './pet/layers';
import { sheet } from './picture';

const WATCHOS_CATALOGUE = 'targets/watch/Assets.xcassets';
export const WEAR_DRAWABLES = 'wear/src/main/res/drawable-nodpi';

export function watchFiles(layers: PetLayer[]): ArtFile[] {
  return [catalogueEntry(`${WATCHOS_CATALOGUE}/pets`, {}), ...layers.flatMap(layerFiles)];
}

function layerFiles(layer: PetLayer): ArtFile[] {
  // Android's resource names cannot hold a hyphen.
  const name = layer.name.replaceAll('-', '_');
  const filename = `${name}.png`;
  const imageSet = `${WATCHOS_CATALOGUE}/pets/${name}.imageset`;
  const picture = sheet(layer.frames, SHEET_COLUMNS);
  return [
    catalogueEntry(imageSet, { images: [{ filename, idiom: 'universal' }] }),
    { path: `${imageSet}/${filename}`, picture },
    { path: `${WEAR_DRAWABLES}/${filename}`, picture },
  ];
}

function catalogueEntry(folder: string, contents: object): ArtFile {
  const entry = { ...contents, info: { author: 'xcode', version: 1 } };
  return { path: `${folder}/Contents.json`, text: `${JSON.stringify(entry, null, 2)}\n` };
}
