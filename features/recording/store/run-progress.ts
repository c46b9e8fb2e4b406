import { createTrack, marksAlong, type Fix, type Recording } from '@kilopaw/rules';

import type { CommandOrigin } from './recorder-types';
import type { RunEntry, RunLog } from './run-log';
import type { Mark } from './running-on';
import { createStepTally } from './step-tally';

// A pause's fixes wait this long for the track, as auto-pause dates a resume a few seconds back.
const PAUSED_FIX_WAIT_MS = 10_000;

export type RunStatus = {
  pausedBy: CommandOrigin | null;
  isStopped: boolean;
  /** When the run's timer last started or stopped. */
  switchedAt: number;
  /** When the last fix or new step was taken. */
  sensedAt: number;
  lastFix?: Fix;
  stepCount: number;
  hasWatch: boolean;
};

/** Where a run stands after the entries so far. Each entry costs the same, however long the run. */
export type RunProgress = {
  status: Readonly<RunStatus>;
  apply(entry: RunEntry): void;
  activeSeconds(now: number): number;
  meters(): number;
  steps(): number;
  currentPace(now: number): number | null;
  marksSince(t: number): Mark[];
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
    hasWatch: header.startedBy === 'watch',
  };
  let earlierActiveMs = 0;
  let waitingFixes: Fix[] = [];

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
    releaseFixesUpTo(Infinity);
    status.switchedAt = t;
    status.pausedBy = null;
  }

  function releaseFixesUpTo(t: number): void {
    track.addFixes(waitingFixes.filter((fix) => fix.t <= t));
    waitingFixes = waitingFixes.filter((fix) => fix.t > t);
  }

  function addFix(fix: Fix): void {
    const isInPause = status.pausedBy !== null && fix.t > status.switchedAt;
    waitingFixes.push(fix);
    releaseFixesUpTo(isInPause ? fix.t - PAUSED_FIX_WAIT_MS : fix.t);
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
    if (entry.type === 'watch') status.hasWatch = true;
    status.isStopped = entry.type === 'stop';
  }

  function activeSeconds(now: number): number {
    const runningMs = status.pausedBy ? 0 : Math.max(0, now - status.switchedAt);
    return Math.floor((earlierActiveMs + runningMs) / 1000);
  }

  function marksSince(t: number): Mark[] {
    if (mode === 'indoor') return tally.marks().filter((mark) => mark.t >= t);
    return marksAlong(track.route().filter((point) => point.t >= t));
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
    marksSince,
    toRecording,
  };
}
