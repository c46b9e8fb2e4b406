import type { Device } from '@/device/types';
import type { AccountView } from '@/features/account/store/account-view';
import type { Sync } from '@/features/sync/store/sync';

import { openRun, type OpenRun, type GuardWrite } from './open-run';
import type { RunIdentity } from './recorder-types';
import { recoverRun } from './recover-run';
import { createRunBuffer, readBufferedRuns } from './run-buffer';
import type { RunHeader } from './run-log';

export type RunPlan = RunIdentity & Pick<RunHeader, 'startedBy' | 'usesSensors'>;

/**
 * Sees that a run is always in the buffer, the upload queue or both. Nothing here rejects:
 * `guardWrite` hears how storage is doing, and the run goes on in memory.
 */
type RunKeeper = {
  create(plan: RunPlan, view: AccountView): OpenRun;
  /** Resolves to the run that was in progress when the app last ended, if there was one. */
  reopen(view: AccountView): Promise<OpenRun | undefined>;
  /** Moves a stopped run from the buffer to the upload queue. */
  handOver(run: OpenRun): Promise<void>;
  discard(run: OpenRun): Promise<void>;
};

export function createRunKeeper(
  device: Device,
  sync: Pick<Sync, 'saveRecording' | 'deleteRun'>,
  guardWrite: GuardWrite,
): RunKeeper {
  function create(plan: RunPlan, view: AccountView): OpenRun {
    const pet = view.pets.find(({ id }) => id === plan.petId) ?? view.activePet;
    const header: RunHeader = {
      ...plan,
      userId: view.user.id,
      petId: pet?.id,
      formAtStart: pet?.form,
      strideMeters: view.user.strideMeters,
      utcOffsetMinutes: device.clock.utcOffsetMinutes(plan.startedAt),
    };
    const buffer = createRunBuffer(device.storage, header);
    return openRun(device, { header, entries: [], buffer }, guardWrite);
  }

  async function queueAndErase(run: OpenRun): Promise<void> {
    const { userId, runId, usesSensors } = run.header;
    if (usesSensors) {
      await sync.saveRecording({ userId, runId, recording: run.progress().toRecording() });
    }
    await run.erase();
  }

  function handOver(run: OpenRun): Promise<void> {
    return guardWrite(queueAndErase(run));
  }

  function discard(run: OpenRun): Promise<void> {
    return guardWrite(sync.deleteRun(run.header.runId).finally(run.erase));
  }

  async function readRuns(userId: string): Promise<OpenRun[]> {
    try {
      const buffered = await readBufferedRuns(device.storage, userId);
      return buffered.map((run) => openRun(device, run, guardWrite));
    } catch (error) {
      console.warn('The run buffer was unreadable, and is left for the next launch.', error);
      return [];
    }
  }

  async function reopen(view: AccountView): Promise<OpenRun | undefined> {
    const runs = await readRuns(view.user.id);
    for (const run of runs) {
      await recoverRun(run);
      const { isStopped } = run.progress().status;
      // A buffer outlasts its run if storage was failing at Stop, or unreadable at a launch.
      const isOver = isStopped || run !== runs.at(-1) || hasEnded(view, run.header.runId);
      if (!isOver) return run;

      if (!isStopped) await run.addControl('stop', { at: run.aliveAt(), by: 'recovery' });
      await handOver(run);
    }
    return undefined;
  }

  return { create, reopen, handOver, discard };
}

function hasEnded(view: AccountView, runId: string): boolean {
  const isSaved = view.runs.some((run) => run.id === runId && run.recordedBy.includes('phone'));
  return isSaved || view.deletedRunIds.includes(runId);
}
