import { metersBetween, routeMeters, secondsBetween } from './geometry';
import {
  isClearlyMoving,
  isFlawless,
  isStandingStill,
  straightMeters,
  wobbleMeters,
  worstErrorMeters,
} from './noise';
import type { Reading } from './readings';
import { reportsMoving, reportsStanding } from './speeds';

/** A standing phone reports a speed for a moment now and then. */
const LONGEST_BLIP_SECONDS = 3;
/** Round tight turns, a runner can seem to stand for this long. */
const LONGEST_LULL_SECONDS = 60;
const LONGEST_HOLD_SECONDS = 180;
/** Drift seldom goes this far, from the spot or along its path. Overruling the phone takes more. */
const FURTHEST_DRIFT = {
  unreported: { awayMeters: 20, pathMeters: 40 },
  reportedStanding: { awayMeters: 100, pathMeters: 150 },
};
/** Drift does not keep moving for this long. */
const LONGEST_DRIFT = { seconds: 60, fixes: 10, movingShare: 0.7 };

type StandingGate = {
  /** Gives the readings that may now join the route: none, this one, or several held back. */
  pass(reading: Reading): Reading[];
  /** Forgets the readings held after a moment. */
  takeBackTo(t: number): void;
};

/**
 * A position drifts even while the runner stands. From the start of a run, and from each stop,
 * fixes are held back until the phone's speed or the positions show that the runner has set off.
 */
export function createStandingGate(): StandingGate {
  let isHolding = true;
  let held: Reading[] = [];
  let lastPassed: Reading | undefined;
  let firstMovingReport: Reading | undefined;
  /** Android reports 0 when it has no speed, on some phones all the time. */
  let isSpeedStuck = false;

  function pass(reading: Reading): Reading[] {
    firstMovingReport = reportsMoving(reading) ? (firstMovingReport ?? reading) : undefined;
    if (isReportedMoving(reading)) isSpeedStuck = false;
    if (isHolding) return hold(reading);
    if (!isReportedStanding(reading) && !isStandingStill(reading)) return release([reading]);

    isHolding = true;
    // The way from the last fix to the place of the stop was still run.
    const isArrival = metersBetween(lastPassed ?? reading, reading) > wobbleMeters(reading);
    return isArrival && !reading.startsStretch ? [reading] : hold(reading);
  }

  function hold(reading: Reading): Reading[] {
    held = reading.startsStretch ? [reading] : withoutOverdue([...held, reading], reading);
    if (isReportedMoving(reading)) return releaseByReport(reading);
    return isStandingStill(reading) ? [] : releaseByPositions(reading);
  }

  function releaseByReport(reading: Reading): Reading[] {
    const setOffIndex = held.findLastIndex((earlier) => !reportsMoving(earlier));
    return release(endsLull(reading) ? held : startingAt(held, setOffIndex));
  }

  function releaseByPositions(reading: Reading): Reading[] {
    const [spot = reading] = held;
    const drift = FURTHEST_DRIFT[held.some(isReportedStanding) ? 'reportedStanding' : 'unreported'];
    const hasLeft = areApart(spot, reading, drift.awayMeters);
    if (!hasLeft && !keepsMoving(held, reading, drift.pathMeters)) return [];

    isSpeedStuck = reportsStanding(reading);
    const hasDrifted = hasLeft && !endsLull(reading) && !isFlawless(reading);
    return release(hasDrifted ? leaving(spot, held) : held);
  }

  function release(readings: Reading[]): Reading[] {
    isHolding = false;
    lastPassed = readings.at(-1);
    held = [];
    return readings.filter((reading) => reading.startsStretch || !isStandingStill(reading));
  }

  function endsLull(reading: Reading): boolean {
    return lastPassed !== undefined && secondsBetween(lastPassed, reading) <= LONGEST_LULL_SECONDS;
  }

  function isReportedMoving(reading: Reading): boolean {
    return secondsBetween(firstMovingReport ?? reading, reading) >= LONGEST_BLIP_SECONDS;
  }

  function isReportedStanding(reading: Reading): boolean {
    return reportsStanding(reading) && !isSpeedStuck;
  }

  return {
    pass,
    takeBackTo(t) {
      held = held.filter((reading) => reading.t <= t);
    },
  };
}

function areApart(a: Reading, b: Reading, meters: number): boolean {
  return metersBetween(a, b) >= Math.max(meters, worstErrorMeters(a), worstErrorMeters(b));
}

/** Notices a runner who goes up and down a short path, and never far from the spot. */
function keepsMoving(readings: Reading[], latest: Reading, pathMeters: number): boolean {
  return (
    secondsBetween(readings[0] ?? latest, latest) >= LONGEST_DRIFT.seconds &&
    readings.length >= LONGEST_DRIFT.fixes &&
    readings.filter(isClearlyMoving).length >= readings.length * LONGEST_DRIFT.movingShare &&
    routeMeters(readings) >= pathMeters
  );
}

/** The spot and the way from it, without the drift around it. */
function leaving(spot: Reading, readings: Reading[]): Reading[] {
  const away = readings.filter((reading) => metersBetween(spot, reading) > straightMeters(reading));
  return [spot, ...away];
}

function withoutOverdue(readings: Reading[], latest: Reading): Reading[] {
  const firstDue = readings.findIndex(
    (reading) => secondsBetween(reading, latest) < LONGEST_HOLD_SECONDS,
  );
  return startingAt(readings, firstDue - 1);
}

/** A stretch that began among the readings left out begins with the first that is kept. */
function startingAt(readings: Reading[], index: number): Reading[] {
  const first = readings[index];
  if (!first || index === 0) return readings;
  return [{ ...first, startsStretch: readings[0]?.startsStretch }, ...readings.slice(index + 1)];
}
