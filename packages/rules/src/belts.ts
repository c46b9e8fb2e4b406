export const BELTS = [
  { code: 'white', name: 'White', meters: 0 },
  { code: 'yellow', name: 'Yellow', meters: 25_000 },
  { code: 'orange', name: 'Orange', meters: 100_000 },
  { code: 'green', name: 'Green', meters: 250_000 },
  { code: 'blue', name: 'Blue', meters: 500_000 },
  { code: 'purple', name: 'Purple', meters: 1_000_000 },
  { code: 'brown', name: 'Brown', meters: 2_000_000 },
  { code: 'red', name: 'Red', meters: 3_500_000 },
  { code: 'black', name: 'Black', meters: 5_000_000 },
] as const;

export type Belt = (typeof BELTS)[number];
export type BeltCode = Belt['code'];

type BeltProgress = {
  belt: Belt;
  /** The way from this belt to the next, from 0 to 1. */
  fraction: number;
  /** Missing at the black belt. */
  next?: { belt: Belt; metersLeft: number };
};

export function beltIndexFor(totalMeters: number): number {
  return BELTS.findLastIndex((belt) => totalMeters >= belt.meters);
}

export function beltProgress(totalMeters: number): BeltProgress {
  const index = beltIndexFor(totalMeters);
  const belt = BELTS[index] ?? BELTS[0];
  const nextBelt = BELTS[index + 1];
  if (!nextBelt) return { belt, fraction: 1 };

  return {
    belt,
    fraction: (totalMeters - belt.meters) / (nextBelt.meters - belt.meters),
    next: { belt: nextBelt, metersLeft: nextBelt.meters - totalMeters },
  };
}
