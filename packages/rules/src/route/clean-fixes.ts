import type { Fix, RoutePoint } from '../types';
import { createTrack } from './track';

/** A whole run as a device recorded it. Times are epoch milliseconds. */
export type RawRun = {
  startedAt: number;
  endedAt?: number;
  pauses: [from: number, to: number][];
  fixes: Fix[];
};

export type CleanedRun = { route: RoutePoint[]; meters: number; rideMeters: number };

export function cleanFixes({ startedAt, endedAt = Infinity, pauses, fixes }: RawRun): CleanedRun {
  const track = createTrack(startedAt);
  for (const [from, to] of [...pauses].sort(([a], [b]) => a - b)) {
    track.pause(from);
    track.resume(to);
  }
  track.addFixes(fixes.filter((fix) => fix.t <= endedAt));
  return { route: track.route(), meters: track.meters(), rideMeters: track.rideMeters() };
}
