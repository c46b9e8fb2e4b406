import { randomUUID } from 'node:crypto';

import { metersForGems, type Recording } from '@kilopaw/rules';
import { aRecording, routeFor } from '@kilopaw/rules/testing';
import { addDays, addMinutes } from 'date-fns';

import type { SignedInRunner } from '@/dev/server/sign-in-by-name';
import type { TestBackend } from '@/dev/server/test-backend';

export type Runner = SignedInRunner & { token: string; petId: string };

export async function aRunner(backend: TestBackend, name?: string): Promise<Runner> {
  const { session, api } = await backend.signIn(name);
  const pet = await api.adoptPet({ id: randomUUID(), name: 'Biscuit' });
  return { session, api, token: session.accessToken, petId: pet.id };
}

export async function aRunnerWithRun(
  backend: TestBackend,
  recording: Recording,
): Promise<Runner & { runId: string }> {
  const runner = await aRunner(backend);
  const { run } = await runner.api.putRun(randomUUID(), recording);
  return { ...runner, runId: run.id };
}

export function aRunnerWithGems(
  backend: TestBackend,
  gems: number,
): Promise<Runner & { runId: string }> {
  return aRunnerWithRun(backend, aRecording({ meters: metersForGems(gems) }));
}

export function aRoutedRecording(changes: Partial<Recording> = {}): Recording {
  const recording = aRecording(changes);
  return { route: routeFor(recording), ...recording };
}

/** Dated tomorrow, since an import counts only if it ended after the first adoption. */
export function anImport(changes: Partial<Recording> = {}): Recording {
  return aRecording({
    source: 'import',
    sourceName: 'Garmin Connect',
    externalId: randomUUID(),
    startedAt: daysFromNow(1),
    ...changes,
  });
}

export function daysFromNow(days: number): string {
  return addDays(Date.now(), days).toISOString();
}

export function minutesInto(recording: Recording, minutes: number): string {
  return addMinutes(recording.startedAt, minutes).toISOString();
}

export function times<Result>(count: number, make: (index: number) => Result): Result[] {
  return Array.from({ length: count }, (_, index) => make(index));
}
