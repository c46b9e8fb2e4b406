import type { RunMode } from '@kilopaw/rules';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Device } from '@/device/types';
import type { AccountService } from '@/features/account/store/account';
import type { AccountView } from '@/features/account/store/account-view';
import type { Sync } from '@/features/sync/store/sync';

import type { OpenRun } from './open-run';
import type {
  CommandOptions,
  LiveRun,
  Recorder,
  RecorderState,
  RunCommand,
  RunIdentity,
} from './recorder-types';
import { createRecordingPreferences } from './recording-preferences';
import { createRunKeeper, type RunPlan } from './run-keeper';
import { identityOf } from './run-log';
import { sensorFor, stopSensors, tryToStartSensor } from './run-sensors';
import { createRunSession, type RunSession } from './run-session';

type RecorderParts = {
  device: Device;
  sync: Pick<Sync, 'saveRecording' | 'deleteRun' | 'hold' | 'release'>;
  account: AccountService;
};

/** Takes a run from Go to Done. It needs no screen, so it also works in a headless start. */
export function createRecorder({ device, sync, account }: RecorderParts): Recorder {
  const store = createStore<RecorderState>(() => ({
    isLoading: true,
    live: null,
    finished: null,
    isStorageFailing: false,
  }));
  const preferences = createRecordingPreferences(device.storage);
  const keeper = createRunKeeper(device, sync, guardWrite);
  const commands = new Mutex();
  const commandListeners: ((command: RunCommand) => void)[] = [];
  let session: RunSession | undefined;
  let finishedRun: OpenRun | undefined;

  async function guardWrite(write: Promise<void>): Promise<void> {
    const [{ status }] = await Promise.allSettled([write]);
    store.setState({ isStorageFailing: status === 'rejected' });
  }

  function onChange(live: LiveRun): void {
    if (!shallow(store.getState().live, live)) store.setState({ live });
  }

  function onCommand(command: RunCommand): void {
    for (const listener of commandListeners) listener(command);
  }

  function goLive(run: OpenRun, view: AccountView): Promise<void> {
    session = createRunSession(run, { device, preferences, view, onChange, onCommand });
    return session.tick();
  }

  async function reopen(): Promise<void> {
    await account.ready;
    const { view } = account.store.getState();
    const shownRun = session?.run ?? finishedRun;
    if (shownRun && shownRun.header.userId === view?.user.id) return;

    // A watch can start a run during a sign-out. It is saved for its owner, and shown to nobody else.
    await stop({ by: 'recovery' });
    await keep();

    const run = view && (await keeper.reopen(view));
    if (run) await goLive(run, view);
    store.setState({ isLoading: false });
    await (run ? restartSensor() : stopSensors(device));
  }

  async function restartSensor(): Promise<void> {
    await session?.restartSensor();
  }

  async function begin(plan: RunPlan, view: AccountView): Promise<void> {
    const run = keeper.create(plan, view);
    const stored = goLive(run, view);
    onCommand({
      type: 'start',
      run: identityOf(run.header),
      at: plan.startedAt,
      by: plan.startedBy,
    });
    await stored;
  }

  async function start(mode: RunMode): Promise<void> {
    const { view } = account.store.getState();
    if (session || !view) return;
    await keep();

    const run = { runId: device.system.newId(), mode, startedAt: Math.round(device.clock.now()) };
    await sensorFor(device, mode).start(run.startedAt);
    await begin({ ...run, startedBy: 'runner', usesSensors: true }, view);
  }

  async function follow(run: RunIdentity): Promise<void> {
    const { view } = account.store.getState();
    if (session || !view) return;
    await keep();

    // The phone's own recording must not claim the time before it joined.
    const fromNow = { ...run, startedAt: Math.round(device.clock.now()) };
    const usesSensors =
      device.lifecycle.isForeground() && (await tryToStartSensor(device, fromNow));
    await begin({ ...(usesSensors ? fromNow : run), startedBy: 'watch', usesSensors }, view);
  }

  async function stop(options?: CommandOptions): Promise<void> {
    if (!session) return;
    const { run, control } = session;
    const { runId, formAtStart, usesSensors } = run.header;
    const hadWatch = store.getState().live?.watch !== 'none';
    session = undefined;

    sync.hold(runId);
    await control('stop', options);
    await stopSensors(device);
    await keeper.handOver(run);
    finishedRun = run;
    store.setState({ live: null, finished: { ...identityOf(run.header), formAtStart, hadWatch } });

    const wasNeverOnScreen = !usesSensors && !device.lifecycle.isForeground();
    if (wasNeverOnScreen) await keep();
  }

  async function keep(): Promise<void> {
    if (!finishedRun) return;
    if (store.getState().isStorageFailing) await keeper.handOver(finishedRun);
    leaveSummary(finishedRun);
  }

  async function discard(): Promise<void> {
    if (!finishedRun) return;
    // The deletion is queued at once, so the upload that leaving releases never goes out.
    const discarded = keeper.discard(finishedRun);
    leaveSummary(finishedRun);
    await discarded;
  }

  function leaveSummary(run: OpenRun): void {
    finishedRun = undefined;
    store.setState({ finished: null });
    sync.release(run.header.runId);
  }

  /** Sensors can report before the run that they belong to has been reopened or begun. */
  async function withSession(receive: (current: RunSession) => Promise<void>): Promise<void> {
    if (!session) await commands.waitForUnlock();
    if (session) await receive(session);
  }

  device.location.onFixes((fixes) => withSession((current) => current.receiveFixes(fixes)));
  device.steps.onCount((count) => void withSession((current) => current.receiveSteps(count)));
  device.lifecycle.onChange(() => void commands.runExclusive(restartSensor));
  account.store.subscribe(({ view }, previous) => {
    if (view?.user.id !== previous.view?.user.id) void commands.runExclusive(reopen);
  });

  return {
    store,
    preferences,
    ready: commands.runExclusive(reopen),
    start: (mode) => commands.runExclusive(() => start(mode)),
    follow: (run) => commands.runExclusive(() => follow(run)),
    pause: (options) => commands.runExclusive(() => session?.control('pause', options)),
    resume: (options) => commands.runExclusive(() => session?.control('resume', options)),
    stop: (options) => commands.runExclusive(() => stop(options)),
    hasRunOnSince: (at) => commands.runExclusive(() => session?.hasRunOnSince(at) ?? false),
    keep: () => commands.runExclusive(keep),
    discard: () => commands.runExclusive(discard),
    restartSensor: () => commands.runExclusive(restartSensor),
    tick: () => void session?.tick(),
    showWatchFigures: (figures) => session?.receiveWatchFigures(figures),
    onCommand: (listener) => void commandListeners.push(listener),
  };
}
