export const ITEM_KINDS = ['flower', 'satchel', 'weather'] as const;
export const ITEM_CODES = [
  'flower-daisy',
  'flower-poppy',
  'flower-sunflower',
  'satchel-canvas',
  'satchel-leather',
  'satchel-post',
  'weather-rain',
  'weather-snow',
  'weather-leaves',
] as const;

export type ItemKind = (typeof ITEM_KINDS)[number];
export type ItemCode = (typeof ITEM_CODES)[number];
export type ItemCodeOf<Kind extends ItemKind> = Extract<ItemCode, `${Kind}-${string}`>;

const ITEM_PRICES: Record<ItemKind, number> = { flower: 300, satchel: 500, weather: 800 };

export const ITEMS: Record<ItemCode, { kind: ItemKind; name: string }> = {
  'flower-daisy': { kind: 'flower', name: 'Daisy' },
  'flower-poppy': { kind: 'flower', name: 'Poppy' },
  'flower-sunflower': { kind: 'flower', name: 'Sunflower' },
  'satchel-canvas': { kind: 'satchel', name: 'Canvas satchel' },
  'satchel-leather': { kind: 'satchel', name: 'Leather satchel' },
  'satchel-post': { kind: 'satchel', name: 'Post satchel' },
  'weather-rain': { kind: 'weather', name: 'Rain' },
  'weather-snow': { kind: 'weather', name: 'Snowfall' },
  'weather-leaves': { kind: 'weather', name: 'Falling leaves' },
};

export function priceOf(code: ItemCode): number {
  return ITEM_PRICES[ITEMS[code].kind];
}

export function isOfKind<Kind extends ItemKind>(
  code: ItemCode,
  kind: Kind,
): code is ItemCodeOf<Kind> {
  return ITEMS[code].kind === kind;
}
