import type { RoutePoint } from '../types';
import { metersBetween, secondsBetween } from './geometry';
import { MAX_SUSTAINED_SPEED, MIN_MOVING_SPEED } from './speeds';

/** Speed is judged over hops of this length, which GPS noise hardly changes. */
const HOP_SECONDS = 5;
/** The most that sprinting gains on the sustained speed. 400 m in 45 s gains 108 m. */
const MAX_LEAD_METERS = 120;
/** So that it takes more than a few GPS jumps to look like a ride. */
const MAX_GAIN_PER_HOP_METERS = 30;
/** A lead is lost slowly, so that the bursts of stop-and-go traffic add up. */
const RECOVERY_METERS_PER_SECOND = 1;
const ON_FOOT_SECONDS = 60;
const LONGEST_SLOW_START_SECONDS = 300;

/** A time, and the length of all hops up to it. */
type Moment = { t: number; meters: number };

export type RideDetector = {
  add(point: RoutePoint): void;
  /** Leaves the way to the next point out, as after a pause. */
  skipAhead(): void;
  /** The ride in progress. What follows `until` may yet turn out to be on foot. */
  currentRide(): { from: number; until: number } | undefined;
  rideMeters(): number;
};

/**
 * A ride shows itself by gaining more on the fastest sustained running speed than a sprint can. It
 * reaches back to where the vehicle pulled away, and on to the next unbroken minute at a foot pace.
 */
export function createRideDetector(): RideDetector {
  let hopStart: RoutePoint | undefined;
  let hoppedMeters = 0;
  let leadMeters = 0;
  let footPaceSince: Moment = { t: 0, meters: 0 };
  let pulledAway: Moment | undefined;
  let rideStart: Moment | undefined;
  let pastRidesMeters = 0;

  function addHop(from: RoutePoint, to: RoutePoint): void {
    const meters = metersBetween(from, to);
    const seconds = secondsBetween(from, to);
    const isFast = meters / seconds > MAX_SUSTAINED_SPEED;
    const isStanding = meters / seconds < MIN_MOVING_SPEED;

    if (isFast && !continuesLastBurst(from)) {
      pulledAway = isOnFootAt(from) ? { t: from.t, meters: hoppedMeters } : footPaceSince;
    }
    hoppedMeters += meters;
    leadMeters = Math.max(0, leadMeters + leadGained(meters, seconds));
    if (isFast || isStanding) footPaceSince = { t: to.t, meters: hoppedMeters };

    if (isOnFootAt(to)) returnToFoot();
    else if (leadMeters > MAX_LEAD_METERS) rideStart = pulledAway;
  }

  /** Sprints with standing rests look like traffic, so a drive home takes only the last of them. */
  function continuesLastBurst(point: RoutePoint): boolean {
    if (!pulledAway) return false;
    if (rideStart || leadMeters > 0) return true;
    return secondsBetween(pulledAway, point) <= LONGEST_SLOW_START_SECONDS;
  }

  function isOnFootAt(point: RoutePoint): boolean {
    return secondsBetween(footPaceSince, point) >= ON_FOOT_SECONDS;
  }

  function returnToFoot(): void {
    pastRidesMeters = rideMeters();
    pulledAway = undefined;
    rideStart = undefined;
    leadMeters = 0;
  }

  function rideMeters(): number {
    return pastRidesMeters + (rideStart ? footPaceSince.meters - rideStart.meters : 0);
  }

  return {
    add(point) {
      if (hopStart && secondsBetween(hopStart, point) < HOP_SECONDS) return;

      if (hopStart) addHop(hopStart, point);
      else footPaceSince = { t: point.t, meters: hoppedMeters };
      hopStart = point;
    },
    skipAhead() {
      hopStart = undefined;
    },
    currentRide: () => rideStart && { from: rideStart.t, until: footPaceSince.t },
    rideMeters,
  };
}

function leadGained(meters: number, seconds: number): number {
  const gain = meters - MAX_SUSTAINED_SPEED * seconds;
  return Math.min(MAX_GAIN_PER_HOP_METERS, Math.max(gain, -RECOVERY_METERS_PER_SECOND * seconds));
}
