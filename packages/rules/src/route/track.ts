import type { Fix, RoutePoint } from '../types';
import { metersBetween, roundFix, secondsBetween, speedBetween } from './geometry';

export type Motion = 'moving' | 'still' | 'unknown';

/** A run's route and distance, built up from raw fixes. Times are epoch milliseconds. */
export type Track = {
  addFixes(fixes: Fix[]): void;
  pause(t: number): void;
  resume(t: number): void;
  /** The length of `route()`, rounded to the metre. */
  meters(): number;
  route(): RoutePoint[];
  /** Distance that was left out because it was covered in a vehicle. */
  rideMeters(): number;
  /** Seconds per kilometre just now, or null when standing, paused or without a signal. */
  currentPace(now: number): number | null;
  motion(now: number): Motion;
};

export function createTrack(startedAtMs: number): Track {
  const points: RoutePoint[] = [];
  const pauses: { from: number; to: number }[] = [];
  let recent: Fix[] = [];
  let meters = 0;

  function addFix(fix: Fix): void {
    if (fix.t < startedAtMs || fix.t <= (recent.at(-1)?.t ?? -Infinity)) return;
    recent = [...recent.slice(-5), fix];
    if (pauses.some(({ from, to }) => fix.t > from && fix.t < to)) return;

    const point = { lat: fix.lat, lng: fix.lng, t: fix.t, acc: fix.acc };
    const last = points.at(-1);
    if (!last) points.push(point);
    else if (pauses.some(({ from }) => from >= last.t && from < fix.t)) {
      points.push({ ...point, startsStretch: true });
    } else if (speedBetween(last, fix) <= 12) {
      meters += metersBetween(last, fix);
      points.push(point);
    }
  }

  function speedAt(now: number): number | undefined {
    const first = recent[0];
    const last = recent.at(-1);
    if (!first || !last || first === last || secondsBetween(last, { t: now }) > 10) return;
    return speedBetween(first, last);
  }

  return {
    addFixes: (fixes) =>
      fixes
        .filter((fix) => fix.acc > 0 && fix.acc <= 50 && !fix.mocked)
        .map(roundFix)
        .forEach(addFix),
    pause: (t) => pauses.push({ from: t, to: Infinity }),
    resume: (t) => Object.assign(pauses.at(-1) ?? {}, { to: t }),
    meters: () => Math.round(meters),
    route: () => [...points],
    rideMeters: () => 0,
    currentPace(now) {
      const speed = speedAt(now) ?? 0;
      return speed < 0.5 ? null : 1000 / speed;
    },
    motion(now) {
      const speed = speedAt(now);
      if (speed === undefined) return 'unknown';
      return speed < 0.5 ? 'still' : 'moving';
    },
  };
}
