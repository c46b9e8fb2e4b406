import { BADGE_CODES, BADGES, type Milestones } from '../badges';
import { localStart } from '../local-time';
import type { Badge, RunToSettle } from '../types';
import { inStartOrder } from './start-order';

const SUNDAY = 0;

/** Gives each badge to the first counted run, in start order, that meets its requirement. */
export function earnBadges(countedRuns: RunToSettle[], firstPetId: string | undefined): Badge[] {
  const milestonesAt = createTally(firstPetId);
  const locked = new Set(BADGE_CODES);
  const badges: Badge[] = [];

  for (const run of inStartOrder(countedRuns)) {
    const milestones = milestonesAt(run);
    for (const code of locked) {
      if (!BADGES[code].isMet(milestones)) continue;
      locked.delete(code);
      badges.push({ code, runId: run.id, earnedAt: run.startedAt });
    }
  }
  return badges;
}

/** Returns a function that takes the next run and tells where the runner then stands. */
function createTally(firstPetId: string | undefined): (run: RunToSettle) => Milestones {
  const metersByMonth = new Map<number, number>();
  const metersByPet = new Map<string | undefined, number>();
  const runDays = new Set<number>();
  let lastRunDay: number | undefined;
  let runCount = 0;
  let totalMeters = 0;

  return (run) => {
    const { dayNumber, year, month, weekday, hour } = localStart(run);
    const daysSinceLastRun = dayNumber - (lastRunDay ?? dayNumber);
    lastRunDay = dayNumber;
    runDays.add(dayNumber);
    runCount += 1;
    totalMeters += run.meters;
    const monthMeters = addMeters(metersByMonth, year * 12 + month, run.meters);
    const petMeters = addMeters(metersByPet, run.petId, run.meters);

    return {
      meters: run.meters,
      activeSeconds: run.activeSeconds,
      isIndoor: run.mode === 'indoor',
      isByWatch: run.recordedBy.includes('watch'),
      startHour: hour,
      runCount,
      totalMeters,
      daysInARow: daysInARowAround(dayNumber, runDays),
      daysSinceLastRun,
      completesWeekend: weekday === SUNDAY && runDays.has(dayNumber - 1),
      monthMeters,
      monthCount: metersByMonth.size,
      petMeters,
      isWithLaterPet: run.petId !== firstPetId,
    };
  };
}

function addMeters<Key>(totals: Map<Key, number>, key: Key, meters: number): number {
  const total = (totals.get(key) ?? 0) + meters;
  totals.set(key, total);
  return total;
}

/**
 * Counts up to a week, which is all that a badge asks. It looks ahead as well, because after a
 * flight east across the date line a later run can fall on an earlier day.
 */
function daysInARowAround(day: number, runDays: Set<number>): number {
  let first = day;
  let last = day;
  while (last - first < 6 && runDays.has(first - 1)) first -= 1;
  while (last - first < 6 && runDays.has(last + 1)) last += 1;
  return last - first + 1;
}
