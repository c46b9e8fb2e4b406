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
  /** A watch was first heard to be recording the run too. */
  | { type: 'watch'; t: number }
  /** The recorder was alive, and the run's clock this far ahead of the wall clock. */
  | { type: 'clock'; t: number; aheadMs: number };

/** All that is stored of a run in progress. Its figures are worked out again from this. */
export type RunLog = { header: RunHeader; entries: RunEntry[] };

/**
 * Adds an entry where it took effect, since a watch's command can arrive late. Returns whether
 * that was before the end, in which case the whole log has to be replayed.
 */
export function insertEntry(entries: RunEntry[], entry: RunEntry): boolean {
  const index = staysInArrivalOrder(entry)
    ? entries.length
    : entries.findLastIndex((other) => other.t <= entry.t) + 1;
  entries.splice(index, 0, entry);
  return index < entries.length - 1;
}

/** The distance rule judges fixes by their order, and auto-pause acts too often for a replay. */
function staysInArrivalOrder(entry: RunEntry): boolean {
  return entry.type === 'fix' || ('by' in entry && entry.by === 'auto-pause');
}

export function identityOf({ runId, mode, startedAt, petId }: RunHeader): RunIdentity {
  return { runId, mode, startedAt, petId };
}
