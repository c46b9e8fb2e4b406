import type { Fix } from '@kilopaw/rules';
import { Mutex } from 'async-mutex';

import type { Device } from '@/device/types';
import type { AccountView } from '@/features/account/store/account-view';

import { createAutoPause } from './auto-pause';
import { liveRunOf, type Surroundings } from './live-run';
import type { Control, OpenRun } from './open-run';
import type {
  CommandOptions,
  CommandOrigin,
  LiveRun,
  RunCommand,
  WatchFigures,
} from './recorder-types';
import type { RecordingPreferences } from './recording-preferences';
import { createRecoveryResume, recoverFromSleep } from './recover-run';
import { createRunCues } from './run-cues';
import { identityOf } from './run-log';
import { tryToStartSensor } from './run-sensors';
import { showsRunning } from './running-on';

type SessionParts = {
  device: Device;
  preferences: RecordingPreferences;
  view: AccountView;
  onChange(live: LiveRun): void;
  onCommand(command: RunCommand): void;
};

/** Joins the run in progress to its sensors, its watch, its cues and the runner's controls. */
export type RunSession = {
  run: OpenRun;
  receiveFixes(fixes: Fix[]): Promise<void>;
  receiveSteps(count: number): Promise<void>;
  receiveWatchFigures(figures: WatchFigures | null): void;
  control(control: Control, options?: CommandOptions): Promise<void>;
  hasRunOnSince(at: number): Promise<boolean>;
  /** The system may have ended the sensor, or its permission, while the app was away. */
  restartSensor(): Promise<void>;
  tick(): Promise<void>;
};

export function createRunSession(run: OpenRun, parts: SessionParts): RunSession {
  const { device, preferences } = parts;
  const { header } = run;
  const countsSteps = header.mode === 'indoor' && header.usesSensors;
  const surroundings: Surroundings = {};
  const judgeAutoPause = createAutoPause(run);
  const judgeRecoveryResume = createRecoveryResume(run);
  const cue = createRunCues(parts, liveRunOf(run, surroundings));
  const waking = new Mutex();

  /** Goes before a step, a control or a heartbeat, any of which would hide that the app slept. */
  function wake(): Promise<void> {
    return waking.runExclusive(() => recoverFromSleep(run));
  }

  function show(): void {
    const live = liveRunOf(run, surroundings);
    parts.onChange(live);
    cue(live);
  }

  function wouldChange(control: Control): boolean {
    const { pausedBy } = run.progress().status;
    if (control === 'resume') return pausedBy !== null;
    // A deliberate pause takes over an automatic one, so that moving does not end it.
    return control === 'stop' || pausedBy === null || pausedBy === 'auto-pause';
  }

  async function apply(control: Control, givenAt: number, by: CommandOrigin): Promise<void> {
    if (!wouldChange(control)) return;
    // A late stop cuts off whatever followed it, but pauses and resumes have to alternate.
    const earliest = control === 'stop' ? header.startedAt : run.progress().status.switchedAt;
    const at = Math.max(earliest, givenAt);
    if (countsSteps) await addUnreportedSteps(at);
    const stored = run.addControl(control, { at, by });
    if (control !== 'stop') show();
    parts.onCommand({ type: control, run: identityOf(header), at, by });
    await stored;
  }

  async function addUnreportedSteps(upTo: number): Promise<void> {
    void run.addSteps(await run.lookUpSteps(upTo), upTo);
  }

  async function hasRunOnSince(at: number): Promise<boolean> {
    await wake();
    const since = run.place(at);
    if (countsSteps) {
      await addUnreportedSteps(since);
      await addUnreportedSteps(run.now());
    }
    return showsRunning(run.progress().marksSince(since));
  }

  async function autoPause(fixes: Fix[]): Promise<void> {
    const verdict = preferences.store.getState().autoPause ? judgeAutoPause(fixes) : undefined;
    if (verdict) await apply(verdict.control, verdict.at, 'auto-pause');
  }

  async function endUnseenRecoveryPause(fixes: Fix[]): Promise<void> {
    if (run.progress().status.pausedBy !== 'recovery' || device.lifecycle.isForeground()) return;
    const runningSince = judgeRecoveryResume(fixes);
    if (runningSince !== undefined) await apply('resume', runningSince, 'recovery');
  }

  return {
    run,
    async receiveFixes(stampedFixes) {
      const fixes = stampedFixes
        .map((fix) => ({ ...fix, t: run.place(fix.t) }))
        .sort((a, b) => a.t - b.t);
      const stored = run.addFixes(fixes);
      show();
      await Promise.all([stored, autoPause(fixes), endUnseenRecoveryPause(fixes)]);
    },
    async receiveSteps(count) {
      await wake();
      const stored = run.addSteps(count);
      show();
      await stored;
    },
    receiveWatchFigures(figures) {
      surroundings.isWatchDisconnected = figures === null;
      if (figures) {
        surroundings.watch = { figures, heardAt: run.now() };
        void run.noteWatch();
      }
      show();
    },
    async control(control, { at, by = 'runner' } = {}) {
      await wake();
      await apply(control, at === undefined ? run.now() : run.place(at), by);
    },
    hasRunOnSince,
    async restartSensor() {
      if (!header.usesSensors || !device.lifecycle.isForeground()) return;
      surroundings.isSensorBlocked = !(await tryToStartSensor(device, header));
      show();
    },
    async tick() {
      show();
      await wake();
      await run.heartbeat();
    },
  };
}
