import type { Form, RunMode } from '@kilopaw/rules';
import type { StoreApi } from 'zustand/vanilla';

import type { RecordingPreferences } from './recording-preferences';

// Times are epoch milliseconds.

export type RunIdentity = { runId: string; mode: RunMode; startedAt: number; petId?: string };

/** `recovery` is the recorder itself, as when it reopens a run paused after being dead for long. */
export type CommandOrigin = 'runner' | 'watch' | 'auto-pause' | 'recovery';

/** A command takes effect now, and is the runner's, unless it says otherwise. */
export type CommandOptions = { at?: number; by?: CommandOrigin };

export type RunCommand = {
  type: 'start' | 'pause' | 'resume' | 'stop';
  run: RunIdentity;
  at: number;
  by: CommandOrigin;
};

export type WatchFigures = {
  meters: number;
  activeSeconds: number;
  secondsPerKm: number | null;
  heartRate?: number;
};

/** `off` while the phone only follows a watch; `blocked` when the system refuses the sensor. */
export type SensorState = 'good' | 'weak' | 'blocked' | 'off';

export type LiveRun = RunIdentity & {
  userId: string;
  /** Null while the clock runs. */
  pausedBy: CommandOrigin | null;
  activeSeconds: number;
  meters: number;
  secondsPerKm: number | null;
  steps?: number;
  heartRate?: number;
  sensor: SensorState;
  watch: 'none' | 'connected' | 'out-of-reach';
};

export type FinishedRun = RunIdentity & {
  /** The account keeps only a pet's highest form, so it cannot say what the form was before. */
  formAtStart?: Form;
  hadWatch: boolean;
};

export type RecorderState = {
  isLoading: boolean;
  live: LiveRun | null;
  finished: FinishedRun | null;
  isStorageFailing: boolean;
};

export type Recorder = {
  store: StoreApi<RecorderState>;
  preferences: RecordingPreferences;
  /** Resolves once a run that was interrupted has been reopened. */
  ready: Promise<void>;
  /** Starts a run with the phone's own sensors. Rejects, with no run, if they cannot start. */
  start(mode: RunMode): Promise<void>;
  /** Joins a watch's run. The phone records it too if it can without asking for anything. */
  follow(run: RunIdentity): Promise<void>;
  pause(options?: CommandOptions): Promise<void>;
  resume(options?: CommandOptions): Promise<void>;
  /** Saves the run. Its upload waits for `keep`. */
  stop(options?: CommandOptions): Promise<void>;
  /** Whether the phone has measured 200 m at a running pace since that moment. */
  hasRunOnSince(at: number): Promise<boolean>;
  keep(): Promise<void>;
  discard(): Promise<void>;
  /** For when the runner has just given a permission that the run lacked. */
  restartSensor(): Promise<void>;
  /** Brings the live figures up to the present moment. */
  tick(): void;
  /** Null when the watch is out of reach. */
  showWatchFigures(figures: WatchFigures | null): void;
  /** Reports each command that changed the run. */
  onCommand(listener: (command: RunCommand) => void): void;
};
