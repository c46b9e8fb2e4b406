import pTimeout, { TimeoutError } from 'p-timeout';

import type { HealthPermission, HealthSource, Workout } from '@/device/health/types';

export const ANSWER_TIMEOUT_MS = 20_000;

export type StoreProblem =
  Exclude<HealthPermission, 'granted' | 'undisclosed'> | 'store-failed' | 'store-silent';

type Reading = { problem: StoreProblem } | { workouts: Workout[]; mayBeRefused: boolean };

type Query = { since: number; hasConsent: boolean };

export function readStore(health: HealthSource, query: Query): Promise<Reading> {
  return inTime(readIfAllowed(health, query)).catch((error) => ({ problem: problemOf(error) }));
}

/** Resolves to what stands in the way of reading workouts afterwards, if anything. */
export async function askForAccess(health: HealthSource): Promise<StoreProblem | null> {
  try {
    const current = await inTime(health.permissionState());
    // The sheet itself has no deadline: the runner may read it for as long as they like.
    const permission = current === 'not-granted' ? await health.requestPermission() : current;
    return allowsReading(permission) ? null : permission;
  } catch (error) {
    return problemOf(error);
  }
}

async function readIfAllowed(health: HealthSource, { since, hasConsent }: Query): Promise<Reading> {
  const permission = await health.permissionState();
  if (!allowsReading(permission)) return { problem: permission };
  if (!hasConsent) return { problem: 'not-granted' };

  const workouts = await health.listWorkouts(since);
  return { workouts, mayBeRefused: permission === 'undisclosed' };
}

function allowsReading(permission: HealthPermission): permission is 'granted' | 'undisclosed' {
  return permission === 'granted' || permission === 'undisclosed';
}

function inTime<Answer>(answer: Promise<Answer>): Promise<Answer> {
  return pTimeout(answer, { milliseconds: ANSWER_TIMEOUT_MS });
}

function problemOf(error: unknown): StoreProblem {
  return error instanceof TimeoutError ? 'store-silent' : 'store-failed';
}
