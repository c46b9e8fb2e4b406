import type { Fix, RoutePoint } from '../types';
import { roundFix } from './geometry';
import { createJumpFilter } from './jumps';
import { createLine } from './line';
import { createMotionSensor, type Motion } from './motion';
import { createReader, type Reading } from './readings';
import { createRideDetector } from './rides';
import { createStandingGate } from './standing-gate';

const WORST_ACCURACY_METERS = 50;

/** A run's route and distance, built up from raw fixes. Times are epoch milliseconds. */
type Track = {
  addFixes(fixes: Fix[]): void;
  pause(t: number): void;
  resume(t: number): void;
  /** The length of `route()`, rounded to the metre. It steps back when a ride is recognised. */
  meters(): number;
  route(): RoutePoint[];
  /** Distance that was left out because it was covered in a vehicle. */
  rideMeters(): number;
  /** Seconds per kilometre just now, or null when standing, paused, riding or without a signal. */
  currentPace(now: number): number | null;
  /** Follows the runner through pauses too. A weak signal, or none, gives `unknown`. */
  motion(now: number): Motion;
};

/** Each fix passes the rules in the order of docs/distance.md, at a cost that does not grow. */
export function createTrack(startedAtMs: number): Track {
  const filterJumps = createJumpFilter();
  const read = createReader();
  const sensor = createMotionSensor();
  const rides = createRideDetector();
  const gate = createStandingGate();
  const line = createLine();
  // The time before the start is a pause like any other: the fix after it starts a stretch.
  const pausesAhead = [{ from: -Infinity, to: startedAtMs }];
  let newestFixAt = -Infinity;
  let sinceRide: Reading[] = [];

  function addFixes(fixes: Fix[]): void {
    const usable = fixes.filter(isUsable).map(roundFix);
    for (const fix of usable.sort((a, b) => a.t - b.t)) {
      if (fix.t < startedAtMs || fix.t <= newestFixAt) continue;
      newestFixAt = fix.t;
      filterJumps(fix).map(read).forEach(addReading);
    }
  }

  function addReading(reading: Reading): void {
    sensor.add(reading);
    while (pausesAhead[1] && pausesAhead[1].from < reading.t) pausesAhead.shift();

    const [pause] = pausesAhead;
    if (!pause || reading.t <= pause.from) {
      addActiveReading(reading);
    } else if (reading.t >= pause.to) {
      pausesAhead.shift();
      rides.skipAhead();
      addActiveReading({ ...reading, startsStretch: true });
    }
  }

  function addActiveReading(reading: Reading): void {
    rides.add(reading);
    const ride = rides.currentRide();
    if (ride) {
      line.takeBackTo(ride.from);
      gate.takeBackTo(ride.from);
      sinceRide = [...sinceRide, reading].filter(({ t }) => t >= ride.until);
      return;
    }

    const [alighting, ...onFoot] = sinceRide;
    sinceRide = [];
    if (alighting) [{ ...alighting, startsStretch: true }, ...onFoot].forEach(draw);
    draw(reading);
  }

  function draw(reading: Reading): void {
    gate.pass(reading).forEach(line.add);
  }

  function openPause(): { to: number } | undefined {
    const last = pausesAhead.at(-1);
    return last?.to === Infinity ? last : undefined;
  }

  return {
    addFixes,
    pause(t) {
      if (openPause()) return;
      pausesAhead.push({ from: t, to: Infinity });
      line.takeBackTo(t);
      gate.takeBackTo(t);
    },
    resume(t) {
      const pause = openPause();
      if (pause) pause.to = t;
    },
    meters: () => Math.round(line.meters()),
    route: line.points,
    rideMeters: () => Math.round(rides.rideMeters()),
    currentPace(now) {
      const speed = openPause() || rides.currentRide() ? 0 : sensor.speed(now);
      return speed > 0 ? 1000 / speed : null;
    },
    motion: sensor.motion,
  };
}

/** Android gives an unknown accuracy as 0 and iOS as a negative number. `NaN` fails every test. */
function isUsable({ lat, lng, t, acc, mocked }: Fix): boolean {
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return !mocked && isOnEarth && Number.isFinite(t) && acc > 0 && acc <= WORST_ACCURACY_METERS;
}
