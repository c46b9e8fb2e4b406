import type { Fix } from '@kilopaw/rules';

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
import { createRunCues } from './run-cues';
import { identityOf } from './run-log';
import { tryToStartSensor } from './run-sensors';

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
  /** The system may have ended the sensor, or its permission, while the app was away. */
  restartSensor(): Promise<void>;
  tick(): Promise<void>;
};

export function createRunSession(run: OpenRun, parts: SessionParts): RunSession {
  const { device, preferences } = parts;
  const { header } = run;
  const surroundings: Surroundings = {};
  const judgeAutoPause = createAutoPause(run);
  const cue = createRunCues(parts, liveRunOf(run, surroundings));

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
    // Steps that have not been reported yet belong to the time before this control.
    if (header.mode === 'indoor' && header.usesSensors) {
      void run.addSteps(await run.lookUpSteps(at), at);
    }
    const stored = run.addControl(control, { at, by });
    if (control !== 'stop') show();
    parts.onCommand({ type: control, run: identityOf(header), at, by });
    await stored;
  }

  return {
    run,
    async receiveFixes(fixes) {
      const stored = run.addFixes(fixes);
      show();
      const verdict = preferences.store.getState().autoPause ? judgeAutoPause() : undefined;
      if (verdict) await apply(verdict.control, verdict.at, 'auto-pause');
      await stored;
    },
    receiveSteps(count) {
      const stored = run.addSteps(count);
      show();
      return stored;
    },
    receiveWatchFigures(figures) {
      surroundings.isWatchDisconnected = figures === null;
      if (figures) surroundings.watch = { figures, heardAt: run.now() };
      show();
    },
    control: (control, { at, by = 'runner' } = {}) =>
      apply(control, at === undefined ? run.now() : run.place(at), by),
    async restartSensor() {
      if (!header.usesSensors || !device.lifecycle.isForeground()) return;
      surroundings.isSensorBlocked = !(await tryToStartSensor(device, header));
      show();
    },
    tick() {
      show();
      return run.heartbeat();
    },
  };
}
