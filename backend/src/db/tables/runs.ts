import { RUN_MODES, RUN_SOURCES, type RunFacts } from '@kilopaw/rules';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  doublePrecision,
  foreignKey,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { RunDigest } from '../run-digest';
import { pets, users } from './accounts';
import { bytea, datetime } from './columns';

export const runSourceEnum = pgEnum('run_source', RUN_SOURCES);
export const runModeEnum = pgEnum('run_mode', RUN_MODES);

export const runs = pgTable(
  'runs',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** The run's recordings merged, with the runner's edits. */
    facts: json().$type<RunFacts>().notNull(),
    /** A part of `facts`, written with it by `saveRun`. */
    digest: json().$type<RunDigest>().notNull(),
    /** Kept so that a recording which arrives after a trim is cut at the same moment. */
    trimmedTo: datetime(),
  },
  (run) => [
    primaryKey({ columns: [run.userId, run.id] }),
    check('runs_facts_id', sql`${run.facts} ->> 'id' = ${run.id}::text`),
  ],
);

export const recordings = pgTable(
  'recordings',
  {
    userId: uuid().notNull(),
    runId: uuid().notNull(),
    source: runSourceEnum().notNull(),
    mode: runModeEnum().notNull(),
    startedAt: datetime().notNull(),
    endedAt: datetime().notNull(),
    utcOffsetMinutes: smallint().notNull(),
    activeSeconds: integer().notNull(),
    meters: integer().notNull(),
    petId: uuid(),
    steps: integer(),
    strideMeters: doublePrecision(),
    avgHeartRate: smallint(),
    sourceName: text(),
    externalId: text(),
    rideMeters: integer(),
    /** See route-packing.ts. */
    route: bytea(),
  },
  (recording) => [
    primaryKey({ columns: [recording.userId, recording.runId, recording.source] }),
    foreignKey({
      columns: [recording.userId, recording.runId],
      foreignColumns: [runs.userId, runs.id],
    }).onDelete('cascade'),
    foreignKey({
      columns: [recording.userId, recording.petId],
      foreignColumns: [pets.userId, pets.id],
    }).onDelete('cascade'),
    uniqueIndex('recordings_imported_once')
      .on(recording.userId, recording.externalId)
      .where(sql`${recording.source} = 'import'`),
    check('recordings_window', sql`${recording.endedAt} >= ${recording.startedAt}`),
    check('recordings_active_seconds', sql`${recording.activeSeconds} >= 0`),
    check('recordings_meters', sql`${recording.meters} >= 0`),
    check('recordings_steps', sql`${recording.steps} >= 0`),
    check('recordings_stride', sql`${recording.strideMeters} between 0.3 and 2`),
    check(
      'recordings_indoor_route',
      sql`${recording.mode} = 'outdoor' or ${recording.route} is null`,
    ),
  ],
);

export const deletedRuns = pgTable(
  'deleted_runs',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    runId: uuid().notNull(),
  },
  (tombstone) => [primaryKey({ columns: [tombstone.userId, tombstone.runId] })],
);
