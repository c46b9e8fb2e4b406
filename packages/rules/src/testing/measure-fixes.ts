import { cleanFixes, type CleanedRun } from '../route/clean-fixes';
import type { Fix } from '../types';
import { ROUTE_STARTED_AT } from './routes';

/** A phone may report its true speed, no speed, or always zero. */
export const SPEED_READINGS = ['true', 'none', 'zero'] as const;
export const SEEDS = [1, 2, 3, 4, 5];

/** Cleans the fixes of a generated run that has no pauses. */
export function measure(fixes: Fix[]): CleanedRun {
  return cleanFixes({ startedAt: ROUTE_STARTED_AT, pauses: [], fixes });
}

export function percentOff(meters: number, trueMeters: number): number {
  return (Math.abs(meters - trueMeters) / trueMeters) * 100;
}

export function repeat<Item>(times: number, items: Item[]): Item[] {
  return Array.from({ length: times }, () => items).flat();
}
