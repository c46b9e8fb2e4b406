export const DAYLIGHTS = ['dawn', 'day', 'dusk', 'night'] as const;

export type Daylight = (typeof DAYLIGHTS)[number];

export function daylightAt(hour: number): Daylight {
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 8) return 'dawn';
  if (hour < 18) return 'day';
  return 'dusk';
}
