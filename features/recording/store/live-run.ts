import type { Fix } from '@kilopaw/rules';

import type { OpenRun } from './open-run';
import type { LiveRun, SensorState, WatchFigures } from './recorder-types';
import { identityOf } from './run-log';

const WEAK_ACCURACY_METERS = 30;
export const SILENT_AFTER_MS = 15_000;

/** What Live run shows beyond the phone's own recording. None of it is stored. */
export type Surroundings = {
  isSensorBlocked?: boolean;
  watchFigures?: WatchFigures;
  /** Missing while the watch is out of reach. */
  watchHeardAt?: number;
};

export function isGoodFix({ acc }: Fix): boolean {
  return acc > 0 && acc <= WEAK_ACCURACY_METERS;
}

export function liveRunOf(run: OpenRun, surroundings: Surroundings): LiveRun {
  const { header } = run;
  const now = run.now();
  const progress = run.progress();
  const { pausedBy } = progress.status;
  const watch = watchStateOf(run, surroundings, now);
  const freshFigures = watch === 'connected' ? surroundings.watchFigures : undefined;
  const pace = progress.currentPace(now) ?? freshFigures?.secondsPerKm ?? null;

  return {
    ...identityOf(header),
    userId: header.userId,
    pausedBy,
    activeSeconds: progress.activeSeconds(now),
    // When the two recordings merge, the one with more metres stands.
    meters: Math.max(progress.meters(), surroundings.watchFigures?.meters ?? 0),
    secondsPerKm: pausedBy || pace === null ? null : Math.round(pace),
    steps: header.mode === 'indoor' && header.usesSensors ? progress.steps() : undefined,
    heartRate: freshFigures?.heartRate,
    sensor: surroundings.isSensorBlocked ? 'blocked' : sensorStateOf(run, now),
    watch,
  };
}

export function sensorStateOf(run: OpenRun, now: number): SensorState {
  if (!run.header.usesSensors) return 'off';

  const { lastFix, sensedAt, switchedAt, pausedBy } = run.progress().status;
  if (run.header.mode === 'indoor') {
    const isSilent = !pausedBy && now - Math.max(sensedAt, switchedAt) > SILENT_AFTER_MS;
    return isSilent ? 'weak' : 'good';
  }
  const isVague = lastFix !== undefined && !isGoodFix(lastFix);
  return isVague || now - sensedAt > SILENT_AFTER_MS ? 'weak' : 'good';
}

function watchStateOf(run: OpenRun, surroundings: Surroundings, now: number): LiveRun['watch'] {
  const { watchFigures, watchHeardAt = -Infinity } = surroundings;
  if (now - watchHeardAt <= SILENT_AFTER_MS) return 'connected';
  return watchFigures || run.header.startedBy === 'watch' ? 'out-of-reach' : 'none';
}
