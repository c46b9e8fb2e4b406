import type { RunToSettle, TimedRun } from './timed-run';

/** A recording with under this share of a duplicate's distance all but failed. */
const FAILED_RECORDING_SHARE = 0.1;

type Contender = TimedRun & {
  storedOrder: number;
  /** The place, in start order, of the earliest run that is under way when this one starts. */
  firstUnderWay: number;
};

/**
 * Decides between recordings of the same outing. Takes runs in the order that they were stored,
 * and returns each losing run with the id of the run kept in its place.
 */
export function findDuplicates(runs: TimedRun[]): Map<RunToSettle, string> {
  const byStart = lineUp(runs);
  const contested = byStart.filter((contender, index) => {
    const nextStartMs = byStart[index + 1]?.startMs ?? Infinity;
    return contender.firstUnderWay < index || nextStartMs < contender.endMs;
  });
  const undecided = new Set(contested.sort(byPrecedence));
  const keptIdByLoser = new Map<RunToSettle, string>();
  const failed = findAllButFailed(contested, byStart);

  function yieldsTo(contender: Contender, rival: Contender): boolean {
    if (failed.has(contender) !== failed.has(rival)) return failed.has(contender);
    return isFragmentOf(contender, rival);
  }

  // A run waits for the fate of any that it yields to. Yielding never goes in a circle, so this ends.
  while (undecided.size > 0) {
    for (const contender of undecided) {
      const rivals = duplicatesOf(contender, byStart).filter((other) => undecided.has(other));
      if (rivals.some((rival) => yieldsTo(contender, rival))) continue;

      undecided.delete(contender);
      for (const rival of rivals) {
        undecided.delete(rival);
        keptIdByLoser.set(rival.run, contender.run.id);
      }
    }
  }
  return keptIdByLoser;
}

function lineUp(runs: TimedRun[]): Contender[] {
  const byStart = runs.map(toContender).sort((a, b) => a.startMs - b.startMs);

  let firstUnderWay = 0;
  for (const contender of byStart) {
    while ((byStart[firstUnderWay]?.endMs ?? Infinity) <= contender.startMs) firstUnderWay += 1;
    contender.firstUnderWay = firstUnderWay;
  }
  return byStart;
}

function toContender({ run, startMs, endMs }: TimedRun, storedOrder: number): Contender {
  // A workout that was stored with its start for an end still has to meet its copies.
  return { run, startMs, endMs: Math.max(endMs, startMs + 1), storedOrder, firstUnderWay: 0 };
}

/** Looked up when needed, since listing every pair among a thousand copies takes a million steps. */
function duplicatesOf(contender: Contender, byStart: Contender[]): Contender[] {
  const duplicates: Contender[] = [];
  for (let index = contender.firstUnderWay; index < byStart.length; index++) {
    const other = byStart[index];
    if (!other || other.startMs >= contender.endMs) break;
    if (other !== contender && areDuplicates(contender, other)) duplicates.push(other);
  }
  return duplicates;
}

function areDuplicates(a: Contender, b: Contender): boolean {
  return overlapMs(a, b) >= Math.min(windowMs(a), windowMs(b)) / 2;
}

function findAllButFailed(contested: Contender[], byStart: Contender[]): Set<Contender> {
  const mostMeters = contested.reduce((most, { run }) => Math.max(most, run.meters), 0);
  const suspects = contested.filter((contender) => isDwarfedBy(contender, mostMeters));
  const failed = suspects.filter((suspect) =>
    duplicatesOf(suspect, byStart).some((other) => isDwarfedBy(suspect, other.run.meters)),
  );
  return new Set(failed);
}

function isDwarfedBy({ run }: Contender, meters: number): boolean {
  return run.meters < meters * FAILED_RECORDING_SHARE;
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
