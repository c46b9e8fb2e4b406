import type { Fix, Form } from '@kilopaw/rules';

import type { CommandOrigin, RunIdentity } from './recorder-types';

/** What is fixed when a run starts. */
export type RunHeader = RunIdentity & {
  userId: string;
  utcOffsetMinutes: number;
  strideMeters: number;
  formAtStart?: Form;
  startedBy: 'runner' | 'watch';
  /** False when the phone only shows what a watch records. */
  usesSensors: boolean;
};

/** Something that happened in a run. `t` is on the run's clock, which never goes back. */
export type RunEntry =
  | ({ type: 'fix' } & Fix)
  /** All steps since the start, paused or not. */
  | { type: 'steps'; t: number; count: number }
  | { type: 'pause' | 'resume' | 'stop'; t: number; by: CommandOrigin }
  /** The recorder was alive, and the run's clock this far ahead of the wall clock. */
  | { type: 'clock'; t: number; aheadMs: number };

/** All that is stored of a run in progress. Its figures are worked out again from this. */
export type RunLog = { header: RunHeader; entries: RunEntry[] };

/**
 * Adds an entry where it took effect, since a watch's command can arrive late. Returns whether
 * that was before the end. Fixes stay in arrival order, which the distance rule judges them by.
 */
export function insertEntry(entries: RunEntry[], entry: RunEntry): boolean {
  const index = entries.findLastIndex((other) => comesBefore(other, entry)) + 1;
  entries.splice(index, 0, entry);
  return index < entries.length - 1;
}

function comesBefore(other: RunEntry, entry: RunEntry): boolean {
  if (entry.type === 'fix') return true;
  // A fix from the very moment of a resume is the first of the new stretch.
  if (entry.type === 'resume' && other.type === 'fix') return other.t < entry.t;
  return other.t <= entry.t;
}

export function identityOf({ runId, mode, startedAt, petId }: RunHeader): RunIdentity {
  return { runId, mode, startedAt, petId };
}
