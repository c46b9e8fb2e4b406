import type { Fix } from '@kilopaw/rules';

import type { Device } from '@/device/types';

import type { CommandOptions } from './recorder-types';
import type { BufferedRun } from './run-buffer';
import { createRunClock, type RunClock } from './run-clock';
import { insertEntry, type RunEntry, type RunHeader } from './run-log';
import { replayRun, type RunProgress } from './run-progress';

const HEARTBEAT_MS = 60_000;

/** Waits for a write and tells the runner if it failed, so that no caller has to. */
export type GuardWrite = (write: Promise<void>) => Promise<void>;

export type Control = 'pause' | 'resume' | 'stop';

/**
 * One run while it is recorded. A change shows in `progress` at once; its promise resolves when
 * storage has taken or refused it.
 */
export type OpenRun = Pick<RunClock, 'now' | 'place'> & {
  header: RunHeader;
  progress(): RunProgress;
  /** The last moment at which the recorder is known to have been alive. */
  aliveAt(): number;
  /** Takes fixes whose times have been placed on the run's clock. */
  addFixes(fixes: Fix[]): Promise<void>;
  addSteps(count: number, t?: number): Promise<void>;
  /** All steps from the start up to `t`, as far as the pedometer knows. */
  lookUpSteps(t: number): Promise<number>;
  addControl(control: Control, options: Required<CommandOptions>): Promise<void>;
  noteWatch(): Promise<void>;
  heartbeat(): Promise<void>;
  erase(): Promise<void>;
};

export function openRun(
  device: Pick<Device, 'clock' | 'steps'>,
  { header, entries: storedEntries, buffer }: BufferedRun,
  guardWrite: GuardWrite,
): OpenRun {
  const entries: RunEntry[] = [];
  for (const entry of storedEntries) insertEntry(entries, entry);
  const clock = createRunClock(device.clock, header.startedAt, entries);
  let progress = replayRun({ header, entries });
  let loggedAheadMs = clock.aheadMs();

  function aliveAt(): number {
    return Math.max(entries.at(-1)?.t ?? 0, progress.status.sensedAt, progress.status.switchedAt);
  }

  function add(newEntries: RunEntry[]): Promise<void> {
    const hasClockMoved = clock.aheadMs() !== loggedAheadMs;
    const added = hasClockMoved ? [...newEntries, clockEntry()] : newEntries;
    for (const entry of added) {
      const isLate = insertEntry(entries, entry);
      if (isLate) progress = replayRun({ header, entries });
      else progress.apply(entry);
    }
    return guardWrite(buffer.append(added));
  }

  function clockEntry(): RunEntry {
    const t = clock.now();
    loggedAheadMs = clock.aheadMs();
    return { type: 'clock', t, aheadMs: loggedAheadMs };
  }

  return {
    header,
    progress: () => progress,
    now: clock.now,
    place: clock.place,
    aliveAt,
    addFixes: (fixes) => add(fixes.map((fix) => ({ type: 'fix', ...fix }))),
    addSteps: (count, t = clock.now()) => add([{ type: 'steps', t, count }]),
    lookUpSteps(t) {
      // A pedometer that refuses, its permission gone, must not keep a run from being stopped.
      return device.steps
        .countBetween(header.startedAt, t - clock.aheadMs())
        .catch(() => progress.status.stepCount);
    },
    addControl: (type, { at, by }) => add([{ type, t: at, by }]),
    async noteWatch() {
      if (!progress.status.hasWatch) await add([{ type: 'watch', t: clock.now() }]);
    },
    async heartbeat() {
      const isDue = entries.length === 0 || clock.now() - aliveAt() >= HEARTBEAT_MS;
      if (isDue) await add([clockEntry()]);
    },
    erase: buffer.erase,
  };
}
