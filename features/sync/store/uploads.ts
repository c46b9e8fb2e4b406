import { factsOfRecording, type Account, type Recording, type RoutePoint } from '@kilopaw/rules';

import { uploadsIn } from './changes';
import type { NewChange } from './queue';
import type { UserSync } from './user-sync';

export type RunRecording = { runId: string; recording: Recording };

/** Uploads for the recordings that the server has neither stored nor deleted. */
export function uploadsFor(recordings: RunRecording[], account: Account | null): NewChange[] {
  const deletedRunIds = new Set(account?.deletedRunIds);
  const sourcesByRunId = new Map(account?.runs.map((run) => [run.id, run.recordedBy]));

  return recordings
    .filter(({ runId }) => !deletedRunIds.has(runId))
    .filter(({ runId, recording }) => !sourcesByRunId.get(runId)?.includes(recording.source))
    .map(({ runId, recording }) => ({
      id: `${runId}/${recording.source}`,
      change: { kind: 'upload', runId, recording: factsOfRecording(recording) },
      route: recording.route,
    }));
}

/** The route of the run's longest recording, whether that is still queued or on the server. */
export async function loadRoute(user: UserSync, runId: string): Promise<RoutePoint[]> {
  const { account, changes } = user.store.getState();
  const storedRun = account?.runs.find((run) => run.id === runId);
  const [longestUpload] = uploadsIn(changes)
    .filter((upload) => upload.runId === runId)
    .sort((a, b) => b.recording.meters - a.recording.meters);

  if (longestUpload && longestUpload.recording.meters >= (storedRun?.meters ?? 0)) {
    if (!longestUpload.recording.hasRoute) return [];
    // The route is gone from the queue if the upload finished just now.
    const queuedRoute = await user.queue.readRoute(longestUpload.id);
    if (queuedRoute) return queuedRoute;
  }
  const run = await user.api.getRun(runId);
  return run.route ?? [];
}
