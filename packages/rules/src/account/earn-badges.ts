import { BADGE_CODES, BADGES, type Milestones } from '../badges';
import { localTime } from '../local-time';
import type { Badge } from '../types';
import type { JudgedRun } from './judge-runs';

const SUNDAY = 0;
const DAYS_IN_A_WEEK = 7;

/** Gives each badge to the first counted run, in start order, that meets its requirement. */
export function earnBadges(countedRuns: JudgedRun[], firstPetId: string | undefined): Badge[] {
  const byStart = [...countedRuns].sort((a, b) => a.startMs - b.startMs);
  const milestonesAt = createTally(firstPetId);
  const locked = new Set(BADGE_CODES.map((code) => ({ code, isMet: BADGES[code].isMet })));
  const badges: Badge[] = [];

  for (const judged of byStart) {
    const milestones = milestonesAt(judged);
    for (const badge of locked) {
      if (!badge.isMet(milestones)) continue;
      locked.delete(badge);
      const earnedAt = new Date(judged.startMs).toISOString();
      badges.push({ code: badge.code, runId: judged.run.id, earnedAt });
    }
  }
  return badges;
}

/** Returns a function that takes the next run and tells where the runner then stands. */
function createTally(firstPetId: string | undefined): (judged: JudgedRun) => Milestones {
  const metersByMonth = new Map<number, number>();
  const metersByPet = new Map<string | undefined, number>();
  const runDays = new Set<number>();
  let lastRunDay: number | undefined;
  let runCount = 0;
  let totalMeters = 0;

  return ({ run, startMs, outcome }) => {
    const { dayNumber, year, month, weekday, hour } = localTime(startMs, run.utcOffsetMinutes);
    const daysSinceLastRun = dayNumber - (lastRunDay ?? dayNumber);
    lastRunDay = dayNumber;
    runDays.add(dayNumber);
    runCount += 1;
    totalMeters += run.meters;
    const monthMeters = addMeters(metersByMonth, year * 12 + month, run.meters);
    const petMeters = addMeters(metersByPet, outcome.petId, run.meters);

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
      isWithLaterPet: outcome.petId !== firstPetId,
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
  while (last - first + 1 < DAYS_IN_A_WEEK && runDays.has(first - 1)) first -= 1;
  while (last - first + 1 < DAYS_IN_A_WEEK && runDays.has(last + 1)) last += 1;
  return last - first + 1;
}
