import { createTrack, type Fix, type Motion, type Recording } from '@kilopaw/rules';

import type { CommandOrigin } from './recorder-types';
import type { RunEntry, RunLog } from './run-log';
import { createStepTally } from './step-tally';

export type RunStatus = {
  pausedBy: CommandOrigin | null;
  isStopped: boolean;
  /** When the run's timer last started or stopped. */
  switchedAt: number;
  /** When the last fix or new step was taken. */
  sensedAt: number;
  lastFix?: Fix;
  stepCount: number;
};

/** Where a run stands after the entries so far. Each entry costs the same, however long the run. */
export type RunProgress = {
  status: Readonly<RunStatus>;
  apply(entry: RunEntry): void;
  activeSeconds(now: number): number;
  meters(): number;
  steps(): number;
  currentPace(now: number): number | null;
  motion(now: number): Motion;
  /** For a run that has stopped. */
  toRecording(): Recording;
};

export function replayRun({ header, entries }: RunLog): RunProgress {
  const { mode, startedAt, strideMeters } = header;
  const track = createTrack(startedAt);
  const tally = createStepTally(startedAt, strideMeters);
  const meter = mode === 'outdoor' ? track : tally;
  const status: RunStatus = {
    pausedBy: null,
    isStopped: false,
    switchedAt: startedAt,
    sensedAt: startedAt,
    stepCount: 0,
  };
  let earlierActiveMs = 0;

  function pause(t: number, by: CommandOrigin): void {
    if (!status.pausedBy) {
      meter.pause(t);
      earlierActiveMs += t - status.switchedAt;
      status.switchedAt = t;
    }
    status.pausedBy = by;
  }

  function resume(t: number): void {
    if (!status.pausedBy) return;
    meter.resume(t);
    status.switchedAt = t;
    status.pausedBy = null;
  }

  function addFix(fix: Fix): void {
    track.addFixes([fix]);
    if (fix.t < status.sensedAt) return;
    status.sensedAt = fix.t;
    status.lastFix = fix;
  }

  function addSteps(t: number, count: number): void {
    if (count <= status.stepCount) return;
    tally.add(t, count - status.stepCount);
    status.sensedAt = t;
    status.stepCount = count;
  }

  function apply(entry: RunEntry): void {
    if (status.isStopped) return;
    if (entry.type === 'fix') addFix(entry);
    if (entry.type === 'steps') addSteps(entry.t, entry.count);
    if (entry.type === 'pause' || entry.type === 'stop') pause(entry.t, entry.by);
    if (entry.type === 'resume') resume(entry.t);
    status.isStopped = entry.type === 'stop';
  }

  function activeSeconds(now: number): number {
    const runningMs = status.pausedBy ? 0 : Math.max(0, now - status.switchedAt);
    return Math.floor((earlierActiveMs + runningMs) / 1000);
  }

  function toRecording(): Recording {
    const measured =
      mode === 'outdoor'
        ? { route: track.route(), rideMeters: track.rideMeters() || undefined }
        : { steps: tally.steps(), strideMeters };
    return {
      source: 'phone',
      mode,
      petId: header.petId,
      startedAt: new Date(startedAt).toISOString(),
      endedAt: new Date(status.switchedAt).toISOString(),
      utcOffsetMinutes: header.utcOffsetMinutes,
      activeSeconds: activeSeconds(status.switchedAt),
      meters: meter.meters(),
      ...measured,
    };
  }

  entries.forEach(apply);
  return {
    status,
    apply,
    activeSeconds,
    meters: meter.meters,
    steps: tally.steps,
    currentPace: meter.currentPace,
    motion: track.motion,
    toRecording,
  };
}
