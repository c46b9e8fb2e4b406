import type { Recording, RoutePoint, RunFacts, RunSource } from '@kilopaw/rules';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';

import type { Queries } from './database';
import { packRoute, unpackRoute } from './route-packing';
import { deletedRuns, recordings, runs } from './tables';

/** A run's id means nothing without its owner's, so every query here takes both. */
export type RunKey = { userId: string; runId: string };

export async function loadTrimmedTo(tx: Queries, key: RunKey): Promise<string | null> {
  const [run] = await tx.select({ trimmedTo: runs.trimmedTo }).from(runs).where(isRun(key));
  return run?.trimmedTo ?? null;
}

export async function saveRun(
  tx: Queries,
  key: RunKey,
  run: { facts: RunFacts; trimmedTo?: string },
): Promise<void> {
  await tx
    .insert(runs)
    .values({ userId: key.userId, id: key.runId, ...run })
    .onConflictDoUpdate({ target: [runs.userId, runs.id], set: run });
}

/** Its recordings and their routes go with it. */
export async function replaceRunWithTombstone(tx: Queries, key: RunKey): Promise<void> {
  await tx.delete(runs).where(isRun(key));
  await tx.insert(deletedRuns).values(key).onConflictDoNothing();
}

export async function insertRecording(
  tx: Queries,
  key: RunKey,
  { route, ...figures }: Recording,
): Promise<void> {
  await tx.insert(recordings).values({ ...key, ...figures, route: route && packRoute(route) });
}

export async function replaceRecordings(
  tx: Queries,
  key: RunKey,
  replacements: Recording[],
): Promise<void> {
  await tx.delete(recordings).where(isRecordingOf(key));
  for (const recording of replacements) await insertRecording(tx, key, recording);
}

export async function loadRecordings(tx: Queries, key: RunKey): Promise<Recording[]> {
  const rows = await tx
    .select()
    .from(recordings)
    .where(isRecordingOf(key))
    .orderBy(recordings.source);
  return rows.map((row) => ({
    source: row.source,
    mode: row.mode,
    startedAt: row.startedAt,
    endedAt: row.endedAt,
    utcOffsetMinutes: row.utcOffsetMinutes,
    activeSeconds: row.activeSeconds,
    meters: row.meters,
    petId: row.petId ?? undefined,
    steps: row.steps ?? undefined,
    strideMeters: row.strideMeters ?? undefined,
    avgHeartRate: row.avgHeartRate ?? undefined,
    sourceName: row.sourceName ?? undefined,
    externalId: row.externalId ?? undefined,
    rideMeters: row.rideMeters ?? undefined,
    route: row.route ? unpackRoute(row.route) : undefined,
  }));
}

export async function loadRoute(
  tx: Queries,
  key: RunKey,
  source: RunSource,
): Promise<RoutePoint[] | undefined> {
  const [recording] = await tx
    .select({ route: recordings.route })
    .from(recordings)
    .where(and(isRecordingOf(key), eq(recordings.source, source)));
  return recording?.route ? unpackRoute(recording.route) : undefined;
}

export function listRoutes(
  tx: Queries,
  userId: string,
): Promise<{ runId: string; source: RunSource }[]> {
  return tx
    .select({ runId: recordings.runId, source: recordings.source })
    .from(recordings)
    .where(and(eq(recordings.userId, userId), isNotNull(recordings.route)))
    .orderBy(recordings.startedAt);
}

function isRun(key: RunKey): SQL | undefined {
  return and(eq(runs.userId, key.userId), eq(runs.id, key.runId));
}

function isRecordingOf(key: RunKey): SQL | undefined {
  return and(eq(recordings.userId, key.userId), eq(recordings.runId, key.runId));
}
