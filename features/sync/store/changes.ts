import type { RecordingFacts, RunEdit, SettingsEdit } from '@kilopaw/rules';

/** Something that the runner did on this phone and the server has yet to hear of. */
export type Change =
  | { kind: 'upload'; runId: string; recording: RecordingFacts }
  | { kind: 'edit'; runId: string; edit: RunEdit }
  | { kind: 'delete'; runId: string }
  | { kind: 'settings'; edit: SettingsEdit };

export type QueuedChange = Change & {
  id: string;
  position: number;
  /** Why the server refused an upload. It is kept until the runner retries or deletes it. */
  failure?: string;
};

export type QueuedUpload = Extract<QueuedChange, { kind: 'upload' }>;

export function uploadsIn(changes: QueuedChange[]): QueuedUpload[] {
  return changes.filter((change) => change.kind === 'upload');
}

export function deletedRunIdsIn(changes: QueuedChange[]): string[] {
  return changes.filter((change) => change.kind === 'delete').map((change) => change.runId);
}
