import { Mutex } from 'async-mutex';

import type { AccountService } from '@/features/account/store/account';
import type { Recorder, RunIdentity } from '@/features/recording/store/recorder-types';

import type { LiveMessage } from '../protocol/messages';
import {
  afterCommand,
  areCrossedStarts,
  isSameState,
  settle,
  type RunState,
  type RunStatus,
} from '../protocol/run-state';
import type { KnownRuns } from './known-runs';
import type { Publisher } from './publisher';
import { keepUpWithWatch, resumeIfRunOn, steerRecorder } from './steer-recorder';

/** Keeps the phone's recorder and the watch in one run, in one state. */
export type RunMirror = {
  tellOfStart(run: RunIdentity): Promise<void>;
  /** Does nothing for a run that is not shared with the watch. */
  tellOfCommand(runId: string, status: RunStatus, at: number): Promise<void>;
  hearLive(message: LiveMessage): Promise<void>;
  /** A recording carries its run's stop, which the phone may have missed. */
  hearOfRecording(run: RunState): Promise<void>;
};

type Dependencies = {
  account: AccountService;
  recorder: Recorder;
  knownRuns: KnownRuns;
  publisher: Publisher;
};

export function createRunMirror(dependencies: Dependencies): RunMirror {
  const { account, recorder, knownRuns, publisher } = dependencies;
  const mutex = new Mutex();

  function inTurn(work: () => Promise<unknown>): Promise<void> {
    return mutex.runExclusive(async () => {
      await Promise.all([account.ready, recorder.ready]);
      await work();
    });
  }

  function signedInId(): string | undefined {
    return account.store.getState().view?.user.id;
  }

  async function share(run: RunState): Promise<void> {
    await knownRuns.remember(run);
    await publisher.publish({ type: 'control', run });
  }

  async function tellOfStart({ runId, petId, mode, startedAt }: RunIdentity): Promise<void> {
    const ownerId = signedInId();
    if (!ownerId || !petId) return;

    const identity = { runId, ownerId, petId, mode, startedAt };
    await share({ ...identity, status: 'running', changedAt: startedAt });
  }

  async function tellOfCommand(runId: string, status: RunStatus, at: number): Promise<void> {
    const ownerId = signedInId();
    const known = ownerId && (await knownRuns.find(ownerId, runId));
    if (!known) return;

    const run = afterCommand(known, status, at);
    await share(run);
    // An older command from the watch may have reached the recorder just after this one.
    await steerRecorder(recorder, run);
  }

  async function hearLive({ run: heard, figures }: LiveMessage): Promise<void> {
    if (!heard) return invite();

    const settled = await hearState(heard);
    if (figures && recorder.store.getState().live?.runId === heard.runId) {
      const meters = Math.round(figures.meters);
      recorder.showWatchFigures({ ...figures, meters, secondsPerKm: figures.secondsPerKm ?? null });
    }

    if (!isSameState(settled, heard)) await publisher.publish({ type: 'control', run: settled });
    else if (heard.status !== 'stopped') await invite(heard);
  }

  async function hearState(heard: RunState): Promise<RunState> {
    if (heard.ownerId !== signedInId()) return heard;

    const known = await knownRuns.find(heard.ownerId, heard.runId);
    const settled = await resumeIfRunOn(recorder, known ? settle(known, heard) : heard);
    if (!known || !isSameState(known, settled)) await knownRuns.remember(settled);
    await keepUpWithWatch(recorder, settled, known);
    return settled;
  }

  /** Offers the phone's run to a watch that is idle, or that started the same outing itself. */
  async function invite(watchRun?: RunState): Promise<void> {
    const { live } = recorder.store.getState();
    // A run that the phone is not recording may be days old, and must not swallow today's.
    if (!live || live.pausedBy || live.sensor === 'off') return;

    const run = await knownRuns.find(live.userId, live.runId);
    if (run && (!watchRun || areCrossedStarts(run, watchRun))) {
      await publisher.publish({ type: 'control', run });
    }
  }

  return {
    tellOfStart: (run) => inTurn(() => tellOfStart(run)),
    tellOfCommand: (runId, status, at) => inTurn(() => tellOfCommand(runId, status, at)),
    hearLive: (message) => inTurn(() => hearLive(message)),
    hearOfRecording: (run) => inTurn(() => hearState(run)),
  };
}
