import { format } from 'date-fns/format';

const MINUTE_MS = 60_000;
const HOUR_MS = 3_600_000;
const DAY_MS = 86_400_000;

export type RunStart = { startedAt: string; utcOffsetMinutes: number };

type LocalStart = {
  /** Days since 1 January 1970, so that consecutive days differ by one. */
  dayNumber: number;
  year: number;
  /** 0 is January. */
  month: number;
  dayOfMonth: number;
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
};

/** The calendar and clock where the run started, whatever time zone is asking. */
export function localStart(run: RunStart): LocalStart {
  return localTime(Date.parse(run.startedAt), run.utcOffsetMinutes);
}

export function localTime(epochMs: number, utcOffsetMinutes: number): LocalStart {
  const shiftedMs = epochMs + utcOffsetMinutes * MINUTE_MS;
  const shifted = new Date(shiftedMs);
  const dayNumber = Math.floor(shiftedMs / DAY_MS);
  const timeOfDayMs = shiftedMs - dayNumber * DAY_MS;
  return {
    dayNumber,
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth(),
    dayOfMonth: shifted.getUTCDate(),
    weekday: shifted.getUTCDay(),
    hour: Math.floor(timeOfDayMs / HOUR_MS),
    minute: Math.floor(timeOfDayMs / MINUTE_MS) % 60,
  };
}

/** The run's own date, in a date-fns pattern: "7 Jan 2027". */
export function formatRunDate(run: RunStart, pattern: string = 'd MMM yyyy'): string {
  const { year, month, dayOfMonth } = localStart(run);
  return format(new Date(year, month, dayOfMonth), pattern);
}

/** "07:05". Not built from a `Date`, as this phone's time zone may skip that hour in spring. */
export function formatRunTime(run: RunStart): string {
  const { hour, minute } = localStart(run);
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}
