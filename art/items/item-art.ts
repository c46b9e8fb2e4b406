import { OUTLINE } from '../colors';
import type { Palette } from '../picture';

export type ItemArt = { palette: Palette; icon: string };

/** An item that the pet wears has a second, smaller drawing. */
export type WornItemArt = ItemArt & { worn: string };

export function itemPalette(art: ItemArt): Palette {
  return { ...art.palette, '#': OUTLINE };
}
