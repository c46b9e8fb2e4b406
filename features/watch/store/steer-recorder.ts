import type { Recorder } from '@/features/recording/store/recorder-types';

import { afterCommand, isSameState, type RunState } from '../protocol/run-state';

/** Brings the recorder into a settled state, if that state is about its live run. */
export async function steerRecorder(recorder: Recorder, run: RunState): Promise<void> {
  if (recorder.store.getState().live?.runId !== run.runId) return;

  const options = { at: run.changedAt, by: 'watch' } as const;
  if (run.status === 'running') await recorder.resume(options);
  if (run.status === 'paused') await recorder.pause(options);
  // A runner who ran on with the phone ended only the watch's part of the run.
  if (run.status === 'stopped' && !(await recorder.hasRunOnSince(run.changedAt))) {
    await recorder.stop(options);
  }
}

/** Running on with the phone, after a pause that it has yet to hear of, counts as a resume. */
export async function resumeIfRunOn(recorder: Recorder, run: RunState): Promise<RunState> {
  const { live } = recorder.store.getState();
  const wouldPausePhone = run.status === 'paused' && live?.runId === run.runId && !live.pausedBy;
  const hasRunOn = wouldPausePhone && (await recorder.hasRunOnSince(run.changedAt));
  return hasRunOn ? afterCommand(run, 'running', run.changedAt) : run;
}

/** Acts on a state that the watch has sent. `known` is the run's state before the message. */
export async function keepUpWithWatch(
  recorder: Recorder,
  run: RunState,
  known: RunState | undefined,
): Promise<void> {
  if (run.status === 'stopped') return steerRecorder(recorder, run);

  const { live, finished } = recorder.store.getState();
  if (!live) {
    // Only a run that has just begun may close a Summary that the runner is reading.
    if (finished && known) return;
    const { runId, mode, startedAt, petId } = run;
    await recorder.follow({ runId, mode, startedAt, petId });
    return steerRecorder(recorder, run);
  }

  const hasWatchRunOnAlone = live.pausedBy === 'recovery' && run.status === 'running';
  if (live.runId === run.runId && hasWatchRunOnAlone) return recorder.resume({ by: 'watch' });

  // A repeated state is not a command: it must not end the phone's own auto-pause.
  if (!known || !isSameState(known, run)) return steerRecorder(recorder, run);
}
