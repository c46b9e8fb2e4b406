import { formatRunDate, localStart, type Run } from '@kilopaw/rules';
import { millisecondsInDay } from 'date-fns/constants';

export const WEEK_COUNT = 12;

/** Day 0, 1 January 1970, was a Thursday. */
const FIRST_MONDAY = 4;

/** Days are numbered as `localStart` numbers them. */
export type Week = { monday: number; meters: number; runCount: number };

/** The counted distance of the last twelve weeks, oldest first. A week starts on Monday. */
export function weeklyDistance(runs: Run[], today: number): Week[] {
  const thisMonday = today - ((today - FIRST_MONDAY) % 7);
  const firstMonday = thisMonday - (WEEK_COUNT - 1) * 7;
  const weeks = Array.from({ length: WEEK_COUNT }, (_, index) => ({
    monday: firstMonday + index * 7,
    meters: 0,
    runCount: 0,
  }));

  for (const run of runs) {
    const week = weeks[Math.floor((localStart(run).dayNumber - firstMonday) / 7)];
    if (!week || !run.counted) continue;
    week.meters += run.meters;
    week.runCount += 1;
  }
  return weeks;
}

/** "This week", or "8 Jun – 14 Jun". */
export function weekName({ monday }: Week, today: number): string {
  const sunday = monday + 6;
  return today <= sunday ? 'This week' : `${formatDay(monday)} – ${formatDay(sunday)}`;
}

/** "8 Jun" */
export function formatDay(dayNumber: number): string {
  const startedAt = new Date(dayNumber * millisecondsInDay).toISOString();
  return formatRunDate({ startedAt, utcOffsetMinutes: 0 }, 'd MMM');
}
