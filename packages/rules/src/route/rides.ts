import type { Fix } from '../types';
import { metersBetween, secondsBetween } from './geometry';
import { LONG_GAP_SECONDS } from './jumps';
import { MAX_SUSTAINED_SPEED, MIN_MOVING_SPEED, reportsFast } from './speeds';

/** Speed is judged over hops of this length, which GPS noise hardly changes. */
const HOP_SECONDS = 5;
/** The most that sprinting gains on the sustained speed. 400 m in 45 s gains 108 m. */
const MAX_LEAD_METERS = 120;
/** So that it takes more than a few GPS jumps to look like a ride. */
const MAX_GAIN_PER_HOP_METERS = 30;
/** A lead is lost slowly, so that the bursts of stop-and-go traffic add up. */
const RECOVERY_METERS_PER_SECOND = 1;
/** A ride ends in a crawl through side streets and car parks, so it takes longer to rule out. */
const ON_FOOT_SECONDS = { beforeRide: 60, afterRide: 120 };
const LONGEST_SLOW_START_SECONDS = 300;

/** A time, and the length of all hops up to it. */
type Moment = { t: number; meters: number };

type RideDetector = {
  add(point: Fix): void;
  /** Leaves the way to the next point out, as after a pause. */
  skipAhead(): void;
  /** The ride in progress. What follows `until` may yet turn out to be on foot. */
  currentRide(): { from: number; until: number } | undefined;
  rideMeters(): number;
};

/**
 * A ride shows itself by gaining more on the fastest sustained running speed than a sprint can. It
 * reaches back to where the vehicle pulled away, and on to two unbroken minutes at a foot pace.
 */
export function createRideDetector(): RideDetector {
  let hopStart: Fix | undefined;
  let hoppedMeters = 0;
  let leadMeters = 0;
  let footPaceSince: Moment = { t: 0, meters: 0 };
  let burstStarts: Moment[] = [];
  let rideStart: Moment | undefined;
  let pastRidesMeters = 0;

  function addHop(from: Fix, to: Fix): void {
    const meters = metersBetween(from, to);
    const seconds = secondsBetween(from, to);
    const isFast = meters / seconds > MAX_SUSTAINED_SPEED || reportsFast(to);
    const isStanding = meters / seconds < MIN_MOVING_SPEED;
    const isUnseen = seconds > LONG_GAP_SECONDS;

    if (isFast && leadMeters === 0) startBurst(from);
    hoppedMeters += meters;
    leadMeters = Math.max(0, leadMeters + leadGained(meters, seconds));
    if (isFast || isStanding || isUnseen) footPaceSince = { t: to.t, meters: hoppedMeters };

    if (isOnFootAt(to)) returnToFoot();
    else if (leadMeters > MAX_LEAD_METERS) rideStart ??= burstStarts[0];
  }

  /** Sprints with standing rests look like traffic, so a drive home takes only the last of them. */
  function startBurst(point: Fix): void {
    const start = isOnFootAt(point) ? { t: point.t, meters: hoppedMeters } : footPaceSince;
    const recentStarts = burstStarts.filter(
      (earlier) => secondsBetween(earlier, point) <= LONGEST_SLOW_START_SECONDS,
    );
    burstStarts = [...recentStarts, start];
  }

  function isOnFootAt(point: Fix): boolean {
    const neededSeconds = rideStart ? ON_FOOT_SECONDS.afterRide : ON_FOOT_SECONDS.beforeRide;
    return secondsBetween(footPaceSince, point) >= neededSeconds;
  }

  function returnToFoot(): void {
    pastRidesMeters = rideMeters();
    burstStarts = [];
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
