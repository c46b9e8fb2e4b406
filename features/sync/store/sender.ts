import { ApiError, type UserApi } from '@kilopaw/api-client';

import { deletedRunIdsIn, uploadsIn, type QueuedChange, type QueuedUpload } from './changes';
import type { Queue } from './queue';

const ALREADY_STORED = 409;
const DELETED = 410;
const UNAUTHORIZED = 401;
const TIMED_OUT = 408;
const RATE_LIMITED = 429;
const WORTH_REPEATING = [UNAUTHORIZED, TIMED_OUT, RATE_LIMITED];

type Sender = {
  /** Changes that the server has taken. They stay queued until a fetched account shows them. */
  deliveredIds: Set<string>;
  /** Sends what is waiting, oldest first. Throws if any of it should be tried again later. */
  sendWaiting(): Promise<void>;
};

type SenderOptions = {
  api: UserApi;
  queue: Queue;
  isHeld(runId: string): boolean;
  /** The server refused an edit, which is then dropped. */
  onEditRefused(message: string): void;
};

export function createSender({ api, queue, isHeld, onEditRefused }: SenderOptions): Sender {
  const deliveredIds = new Set<string>();

  async function sendWaiting(): Promise<void> {
    const { changes } = queue.store.getState();
    const deletedRunIds = new Set(deletedRunIdsIn(changes));
    // Read with the deletions, so that a run which is discarded during this attempt stays held.
    const heldRunIds = new Set(
      uploadsIn(changes)
        .map((upload) => upload.runId)
        .filter(isHeld),
    );
    const stalledSubjects = new Set<string>();
    const errors: unknown[] = [];

    for (const change of changes.filter(({ id }) => !deliveredIds.has(id))) {
      const subject = change.kind === 'settings' ? 'settings' : change.runId;
      try {
        if (change.kind !== 'delete' && deletedRunIds.has(subject)) deliveredIds.add(change.id);
        else if (canGoNow(change, heldRunIds, stalledSubjects.has(subject))) await deliver(change);
      } catch (error) {
        if (affectsEveryRequest(error)) throw error;
        errors.push(error);
      }
      if (!deliveredIds.has(change.id)) stalledSubjects.add(subject);
    }
    if (errors.length > 0) throw errors[0];
  }

  async function deliver(change: QueuedChange): Promise<void> {
    const refusal = await refusalOf(change);
    // A refused import can go, since the health store still has it. Our own run is the only copy.
    const isOwnRun = change.kind === 'upload' && change.recording.source !== 'import';
    if (refusal && isOwnRun) return queue.setFailure(change.id, refusal.message);

    if (refusal && change.kind !== 'upload') onEditRefused(refusal.message);
    deliveredIds.add(change.id);
  }

  /** Sends the change. Resolves to the server's final "no", or to null if nothing is left to do. */
  async function refusalOf(change: QueuedChange): Promise<ApiError | null> {
    try {
      await request(change);
      return null;
    } catch (error) {
      if (!isFinalReply(error)) throw error;
      return error.status === ALREADY_STORED || error.status === DELETED ? null : error;
    }
  }

  function request(change: QueuedChange): Promise<unknown> {
    switch (change.kind) {
      case 'upload':
        return upload(change);
      case 'edit':
        return api.editRun(change.runId, change.edit);
      case 'delete':
        return api.deleteRun(change.runId);
      case 'settings':
        return api.updateMe(change.edit);
    }
  }

  async function upload(change: QueuedUpload): Promise<void> {
    const { hasRoute, bestSeconds, ...recording } = change.recording;
    const route = hasRoute ? await queue.readRoute(change.id) : undefined;
    await api.putRun(change.runId, { ...recording, route });
  }

  return { deliveredIds, sendWaiting };
}

function canGoNow(
  change: QueuedChange,
  heldRunIds: Set<string>,
  isBehindAnother: boolean,
): boolean {
  if (change.kind === 'upload') return !change.failure && !heldRunIds.has(change.runId);
  if (change.kind === 'delete') return true;
  // An edit needs its run on the server, and must not overtake an earlier edit.
  return !isBehindAnother;
}

function isFinalReply(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return error.status >= 400 && error.status < 500 && !WORTH_REPEATING.includes(error.status);
}

/** A time-out or a 500 can be one run's own trouble, so the runs behind it still get their turn. */
export function affectsEveryRequest(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.code === 'offline' || error.status === UNAUTHORIZED || error.status === RATE_LIMITED;
}
