import { MAX_METERS_PER_SECOND } from '../counting';
import type { Fix, RoutePoint } from '../types';
import { secondsBetween, speedBetween } from './geometry';
import { MAX_SUSTAINED_SPEED, reportsFast } from './speeds';

/** A fix that may be flagged as a new anchor, with no distance between it and the one before. */
export type AnchoredFix = Fix & RoutePoint;

const LONGEST_SPRINT_SECONDS = 20;
const LONGEST_JUMP_SECONDS = 5;
/** After this long without a fix, there is no telling what happened in between. */
export const LONG_GAP_SECONDS = 60;

/**
 * Returns a filter that holds back fixes which no runner could have reached. If the fixes come
 * back, those were a jump and are dropped. If they stay away, they are let through from a new anchor.
 */
export function createJumpFilter(): (fix: Fix) => AnchoredFix[] {
  let first: Fix | undefined;
  let anchor: Fix | undefined;
  let strays: Fix[] = [];

  return (fix) => {
    first ??= fix;
    if (!anchor || canReach(anchor, fix)) {
      // A first fix that nothing follows is the phone's last known place, not the run's start.
      const isStale = anchor === first && secondsBetween(first, fix) > LONG_GAP_SECONDS;
      anchor = fix;
      strays = [];
      return [isStale ? { ...fix, startsStretch: true } : fix];
    }

    strays.push(fix);
    if (secondsBetween(strays[0] ?? fix, fix) < LONGEST_JUMP_SECONDS) return [];

    const released = anchorAnew(strays);
    anchor = fix;
    strays = [];
    return released;
  };
}

function anchorAnew(fixes: Fix[]): AnchoredFix[] {
  return fixes.map((fix, index) => {
    const previous = fixes[index - 1];
    return previous && canReach(previous, fix) ? fix : { ...fix, startsStretch: true };
  });
}

function canReach(from: Fix, to: Fix): boolean {
  const seconds = secondsBetween(from, to);
  // With its stops and bends, a drive without a signal can average a running pace.
  if (seconds > LONG_GAP_SECONDS && (reportsFast(from) || reportsFast(to))) return false;

  const couldBeSprint = seconds <= LONGEST_SPRINT_SECONDS;
  return speedBetween(from, to) <= (couldBeSprint ? MAX_METERS_PER_SECOND : MAX_SUSTAINED_SPEED);
}
