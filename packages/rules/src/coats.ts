export const TIERS = ['common', 'uncommon', 'rare'] as const;
export const COAT_CODES = [
  'cocoa',
  'ember',
  'marigold',
  'jade',
  'cobalt',
  'snow',
  'blush',
  'mint',
  'lilac',
] as const;

export type Tier = (typeof TIERS)[number];
export type Coat = (typeof COAT_CODES)[number];

export const TIER_NAMES: Record<Tier, string> = {
  common: 'Common',
  uncommon: 'Uncommon',
  rare: 'Rare',
};

export const TIER_PERCENT: Record<Tier, number> = { common: 60, uncommon: 30, rare: 10 };

export const COATS: Record<Coat, { name: string; tier: Tier }> = {
  cocoa: { name: 'Cocoa', tier: 'common' },
  ember: { name: 'Ember', tier: 'uncommon' },
  marigold: { name: 'Marigold', tier: 'uncommon' },
  jade: { name: 'Jade', tier: 'uncommon' },
  cobalt: { name: 'Cobalt', tier: 'uncommon' },
  snow: { name: 'Snow', tier: 'rare' },
  blush: { name: 'Blush', tier: 'rare' },
  mint: { name: 'Mint', tier: 'rare' },
  lilac: { name: 'Lilac', tier: 'rare' },
};

/** Returns a whole number from 0 up to, but not including, `limit`. */
type RandomInt = (limit: number) => number;

export function rollCoat(randomInt: RandomInt): Coat {
  const tier = rollTier(randomInt);
  const coats = COAT_CODES.filter((coat) => COATS[coat].tier === tier);
  const coat = coats[randomInt(coats.length)];
  if (!coat) throw new RangeError('randomInt returned a number outside its limit.');
  return coat;
}

function rollTier(randomInt: RandomInt): Tier {
  const percent = randomInt(100);
  if (percent < TIER_PERCENT.common) return 'common';
  if (percent < TIER_PERCENT.common + TIER_PERCENT.uncommon) return 'uncommon';
  return 'rare';
}
