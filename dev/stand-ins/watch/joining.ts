import { areCrossedStarts, settle, type RunState } from '@/features/watch/protocol/run-state';

const FRESH_SECONDS = 60;

type Hearing = {
  ownerId: string | undefined;
  finishedRunIds: string[];
  /** The watch's own run, if it is recording one. */
  before?: RunState;
  heard: RunState;
  ageSeconds: number;
};

/** The run that a watch records after a `control` message. */
export function runAfterHearing(hearing: Hearing): RunState | undefined {
  const { before, heard } = hearing;
  if (before?.runId === heard.runId) return settle(before, heard);
  if (!isInvitation(hearing)) return before;
  if (!before) return heard;
  if (before.ownerId !== heard.ownerId || !areCrossedStarts(before, heard)) return before;
  return settle(heard, { ...heard, status: before.status, changedAt: before.changedAt });
}

function isInvitation({ ownerId, finishedRunIds, heard, ageSeconds }: Hearing): boolean {
  return (
    heard.status === 'running' &&
    heard.ownerId === ownerId &&
    !finishedRunIds.includes(heard.runId) &&
    ageSeconds <= FRESH_SECONDS
  );
}
