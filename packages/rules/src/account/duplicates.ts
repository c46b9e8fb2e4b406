import type { RunToSettle } from '../types';

/** A recording with under this share of a duplicate's distance all but failed. */
const FAILED_RECORDING_SHARE = 0.1;

type Contender = {
  run: RunToSettle;
  storedOrder: number;
  startMs: number;
  endMs: number;
  duplicates: Contender[];
};

/**
 * Decides between recordings of the same outing. Takes runs in the order that they were stored,
 * and returns the id of each losing run with the id of the run kept in its place.
 */
export function findDuplicates(runs: RunToSettle[]): Map<string, string> {
  const contested = pairDuplicates(runs).filter((contender) => contender.duplicates.length > 0);
  const undecided = new Set(contested.sort(byPrecedence));
  const keptIdByLoserId = new Map<string, string>();
  const failed = new Set(contested.filter(hasAllButFailed));

  function yieldsTo(contender: Contender, rival: Contender): boolean {
    if (failed.has(contender) !== failed.has(rival)) return failed.has(contender);
    return isFragmentOf(contender, rival);
  }

  // A run waits for the fate of any that it yields to. Yielding never goes in a circle, so this ends.
  while (undecided.size > 0) {
    for (const contender of undecided) {
      const rivals = contender.duplicates.filter((other) => undecided.has(other));
      if (rivals.some((rival) => yieldsTo(contender, rival))) continue;

      undecided.delete(contender);
      for (const rival of rivals) {
        undecided.delete(rival);
        keptIdByLoserId.set(rival.run.id, contender.run.id);
      }
    }
  }
  return keptIdByLoserId;
}

/** One pass in start order, which compares each run only with those still under way. */
function pairDuplicates(runs: RunToSettle[]): Contender[] {
  const contenders = runs.map(toContender).sort((a, b) => a.startMs - b.startMs);

  let underWay: Contender[] = [];
  for (const contender of contenders) {
    underWay = underWay.filter((earlier) => earlier.endMs > contender.startMs);
    for (const earlier of underWay) {
      if (!areDuplicates(earlier, contender)) continue;
      earlier.duplicates.push(contender);
      contender.duplicates.push(earlier);
    }
    underWay.push(contender);
  }
  return contenders;
}

function toContender(run: RunToSettle, storedOrder: number): Contender {
  const startMs = Date.parse(run.startedAt);
  const endMs = Date.parse(run.endedAt);
  return { run, storedOrder, startMs, endMs, duplicates: [] };
}

function areDuplicates(a: Contender, b: Contender): boolean {
  return overlapMs(a, b) >= Math.min(windowMs(a), windowMs(b)) / 2;
}

function hasAllButFailed({ run, duplicates }: Contender): boolean {
  return duplicates.some((other) => run.meters < other.run.meters * FAILED_RECORDING_SHARE);
}

function isFragmentOf(part: Contender, whole: Contender): boolean {
  return overlapMs(part, whole) < windowMs(whole) / 2;
}

/** Our own recordings first, the longest leading; then imports, the first stored leading. */
function byPrecedence(a: Contender, b: Contender): number {
  if (isImport(a) && isImport(b)) return a.storedOrder - b.storedOrder;
  if (isImport(a)) return 1;
  if (isImport(b)) return -1;
  return b.run.meters - a.run.meters || a.storedOrder - b.storedOrder;
}

function isImport(contender: Contender): boolean {
  return contender.run.source === 'import';
}

function overlapMs(a: Contender, b: Contender): number {
  return Math.min(a.endMs, b.endMs) - Math.max(a.startMs, b.startMs);
}

function windowMs(contender: Contender): number {
  return contender.endMs - contender.startMs;
}
