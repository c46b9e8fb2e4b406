import { WEAK_ACCURACY_METERS, type Fix } from '@kilopaw/rules';

import type { OpenRun } from './open-run';
import type { LiveRun, SensorState, WatchFigures } from './recorder-types';
import { identityOf } from './run-log';

const FAR_AHEAD_METERS = 200;
export const SILENT_AFTER_MS = 15_000;
// With the wrist down, a Wear OS watch that is in reach can say nothing for 150 s.
const WATCH_LOST_AFTER_MS = 180_000;

/** What Live run shows beyond the phone's own recording. None of it is stored. */
export type Surroundings = {
  isSensorBlocked?: boolean;
  isWatchDisconnected?: boolean;
  watch?: { figures: WatchFigures; heardAt: number };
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
  const freshFigures = watch === 'connected' ? freshFiguresIn(surroundings, now) : undefined;
  const pace = progress.currentPace(now) ?? freshFigures?.secondsPerKm ?? null;

  return {
    ...identityOf(header),
    userId: header.userId,
    pausedBy,
    ...totalsOf(run, surroundings, now),
    secondsPerKm: pausedBy || pace === null ? null : Math.round(pace),
    steps: header.mode === 'indoor' && header.usesSensors ? progress.steps() : undefined,
    heartRate: freshFigures?.heartRate,
    sensor: surroundings.isSensorBlocked ? 'blocked' : sensorStateOf(run, now),
    watch,
  };
}

function totalsOf(
  run: OpenRun,
  { watch }: Surroundings,
  now: number,
): Pick<LiveRun, 'meters' | 'activeSeconds'> {
  const progress = run.progress();
  const own = { meters: progress.meters(), activeSeconds: progress.activeSeconds(now) };
  if (!watch) return own;

  // When the two recordings merge, the one with more metres stands.
  const meters = Math.max(own.meters, watch.figures.meters);
  // Two timers that are both about right would flicker if they took turns.
  if (run.header.usesSensors && meters - own.meters < FAR_AHEAD_METERS) return { ...own, meters };

  const unheardSeconds = progress.status.pausedBy ? 0 : (now - watch.heardAt) / 1000;
  return { meters, activeSeconds: Math.floor(watch.figures.activeSeconds + unheardSeconds) };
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

function freshFiguresIn({ watch }: Surroundings, now: number): WatchFigures | undefined {
  return watch && now - watch.heardAt <= SILENT_AFTER_MS ? watch.figures : undefined;
}

function watchStateOf(run: OpenRun, surroundings: Surroundings, now: number): LiveRun['watch'] {
  if (!run.progress().status.hasWatch) return 'none';

  const { watch, isWatchDisconnected } = surroundings;
  const isLost = now - (watch?.heardAt ?? run.header.startedAt) > WATCH_LOST_AFTER_MS;
  return isWatchDisconnected || isLost ? 'out-of-reach' : 'connected';
}
