import {
  toTimedRun,
  type Recording,
  type RoutePoint,
  type RunFacts,
  type RunSource,
} from '@kilopaw/rules';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';

import type { Queries } from './database';
import { packRoute, unpackRoute } from './route-packing';
import { toDigest } from './run-digest';
import { deletedRuns, recordings, runs } from './tables';

/** A run's id means nothing without its owner's, so every query here takes both. */
export type RunKey = { userId: string; runId: string };

type StoredRun = { facts: RunFacts; trimmedTo?: string | null };

export type PackedRecording = Omit<Recording, 'route'> & { route?: Buffer };

export async function loadRun(tx: Queries, key: RunKey): Promise<StoredRun | undefined> {
  const { facts, trimmedTo } = runs;
  const [run] = await tx.select({ facts, trimmedTo }).from(runs).where(isRun(key));
  return run;
}

export async function loadImportedRun(
  tx: Queries,
  userId: string,
  externalId: string,
): Promise<RunFacts | undefined> {
  const [run] = await tx
    .select({ facts: runs.facts })
    .from(recordings)
    .innerJoin(runs, and(eq(runs.userId, recordings.userId), eq(runs.id, recordings.runId)))
    .where(
      and(
        eq(recordings.userId, userId),
        eq(recordings.source, 'import'),
        eq(recordings.externalId, externalId),
      ),
    );
  return run?.facts;
}

export async function saveRun(tx: Queries, key: RunKey, run: StoredRun): Promise<void> {
  const columns = { ...run, digest: toDigest(toTimedRun(run.facts)) };
  await tx
    .insert(runs)
    .values({ userId: key.userId, id: key.runId, ...columns })
    .onConflictDoUpdate({ target: [runs.userId, runs.id], set: columns });
}

/** Its recordings and their routes go with it. */
export async function replaceRunWithTombstone(tx: Queries, key: RunKey): Promise<void> {
  await tx.delete(runs).where(isRun(key));
  await tx.insert(deletedRuns).values(key).onConflictDoNothing();
}

export function packRecording({ route, ...figures }: Recording): PackedRecording {
  return { ...figures, route: route && packRoute(route) };
}

export async function insertRecording(
  tx: Queries,
  key: RunKey,
  recording: PackedRecording,
): Promise<void> {
  await tx.insert(recordings).values({ ...key, ...recording });
}

export async function replaceRecordings(
  tx: Queries,
  key: RunKey,
  replacements: Recording[],
): Promise<void> {
  await tx.delete(recordings).where(isRecordingOf(key));
  for (const recording of replacements) await insertRecording(tx, key, packRecording(recording));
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
