import { Mutex } from 'async-mutex';

import type { AccountService } from '@/features/account/store/account';
import type { Recorder, RunCommand } from '@/features/recording/store/recorder-types';

import type { LiveMessage } from '../protocol/messages';
import {
  afterCommand,
  areCrossedStarts,
  isSameState,
  settle,
  type RunState,
} from '../protocol/run-state';
import type { KnownRuns } from './known-runs';
import type { Publisher } from './publisher';
import { keepUpWithWatch, steerRecorder } from './steer-recorder';

const STATUS_AFTER = { pause: 'paused', resume: 'running', stop: 'stopped' } as const;

/** Keeps the phone's recorder and the watch in one run, in one state. */
export type RunMirror = {
  tellOfCommand(command: RunCommand): Promise<void>;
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

  async function tellOfCommand({ type, run: phoneRun, at }: RunCommand): Promise<void> {
    const { runId, petId, mode } = phoneRun;
    const ownerId = signedInId();
    if (type === 'discard' || !ownerId || !petId) return;

    const startedAt = Math.round(phoneRun.startedAt);
    const identity = { runId, ownerId, petId, mode, startedAt };
    const known = await knownRuns.find(ownerId, runId);
    const before: RunState = known ?? { ...identity, status: 'running', changedAt: startedAt };
    const run = type === 'start' ? before : afterCommand(before, STATUS_AFTER[type], at);

    await knownRuns.remember(run);
    await publisher.publish({ type: 'control', run });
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
    const settled = known ? settle(known, heard) : heard;
    if (!known || !isSameState(known, settled)) await knownRuns.remember(settled);
    await keepUpWithWatch(recorder, settled, known);
    return settled;
  }

  /** Offers the phone's run to a watch that is idle, or that started the same outing itself. */
  async function invite(watchRun?: RunState): Promise<void> {
    const { live } = recorder.store.getState();
    // A paused run may have been left open for days, and must not swallow today's.
    if (!live || live.pausedBy) return;

    const run = await knownRuns.find(live.userId, live.runId);
    if (run && (!watchRun || areCrossedStarts(run, watchRun))) {
      await publisher.publish({ type: 'control', run });
    }
  }

  return {
    tellOfCommand: (command) => inTurn(() => tellOfCommand(command)),
    hearLive: (message) => inTurn(() => hearLive(message)),
    hearOfRecording: (run) => inTurn(() => hearState(run)),
  };
}
