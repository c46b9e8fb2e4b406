import { secondsBetween } from './geometry';
import { createLine } from './line';
import type { Reading } from './readings';
import { reportsStanding } from './speeds';

/** After a tight turn, a phone can report no speed for this long while the runner goes on. */
const LONGEST_LULL_SECONDS = 45;
/** No drift covers this distance in this time. */
const PROOF_OF_MOVEMENT = { meters: 200, seconds: 300 };

export type SpeedGate = {
  /** Gives the readings that may now join the route: none, this one, or several held back. */
  pass(reading: Reading): Reading[];
  /** Forgets the readings held after a moment. */
  takeBackTo(t: number): void;
};

/**
 * Holds back fixes while the phone reports that it is standing, since its position drifts even
 * then. A phone that reports standing while it plainly moves is not asked again.
 */
export function createSpeedGate(): SpeedGate {
  let held: Reading[] = [];
  let heldLine = createLine();
  let lastMoving: Reading | undefined;
  let isSpeedTrusted = true;

  function pass(reading: Reading): Reading[] {
    if (!isSpeedTrusted) return [reading];
    if (reportsStanding(reading)) return hold(reading);

    const wasLull = lastMoving && secondsBetween(lastMoving, reading) <= LONGEST_LULL_SECONDS;
    const isSecondReport = held.at(-1) === lastMoving;
    lastMoving = reading;
    if (held.length === 0) return [reading];
    if (wasLull || isSecondReport) return [...takeHeld(), reading];

    // One report of movement after a long stand can be a blip, so it waits for a second.
    const anchor = anchorOf(takeHeld());
    held.push(reading);
    return anchor;
  }

  function hold(reading: Reading): Reading[] {
    held.push(reading);
    heldLine.add(reading);
    if (heldLine.meters() >= PROOF_OF_MOVEMENT.meters) {
      isSpeedTrusted = false;
      return takeHeld();
    }
    const isOverdue = secondsBetween(held[0] ?? reading, reading) > PROOF_OF_MOVEMENT.seconds;
    return isOverdue ? anchorOf(takeHeld()) : [];
  }

  function takeHeld(): Reading[] {
    const taken = held;
    held = [];
    heldLine = createLine();
    return taken;
  }

  return {
    pass,
    takeBackTo(t) {
      held = held.filter((reading) => reading.t <= t);
      heldLine.takeBackTo(t);
    },
  };
}

/** A stretch that begins with a stand is anchored where the stand ends. The rest is drift. */
function anchorOf(stand: Reading[]): Reading[] {
  const last = stand.at(-1);
  const startsStretch = stand.some((reading) => reading.startsStretch);
  return last && startsStretch ? [{ ...last, startsStretch }] : [];
}
