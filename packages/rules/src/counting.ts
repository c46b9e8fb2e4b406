import { formatDistanceLeft } from './format';
import type { UncountedReason } from './types';
import type { Units } from './units';

export const MIN_COUNTED_METERS = 200;
const MIN_COUNTED_SECONDS = 60;
export const MAX_METERS_PER_SECOND = 12;

type Effort = { meters: number; activeSeconds: number };

export function isLongEnoughToCount(run: Effort): boolean {
  return run.meters >= MIN_COUNTED_METERS && run.activeSeconds >= MIN_COUNTED_SECONDS;
}

export function isTooFastToCount(run: Effort): boolean {
  return run.meters > run.activeSeconds * MAX_METERS_PER_SECOND;
}

export function explainUncounted(reason: UncountedReason, units: Units): string {
  const shortest =
    units === 'km' ? `${MIN_COUNTED_METERS} m` : formatDistanceLeft(MIN_COUNTED_METERS, units);
  const explanations: Record<UncountedReason, string> = {
    'too-short': `A run counts once it reaches ${shortest} and one minute.`,
    'too-fast': 'Its average speed is faster than anyone can run.',
    'before-adoption': 'It ended before you adopted your first pet.',
    duplicate: 'Another recording of the same run counts in its place.',
    hidden: 'You hid this run, so it is left out of your totals.',
  };
  return explanations[reason];
}
