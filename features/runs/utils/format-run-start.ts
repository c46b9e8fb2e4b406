import { formatRunDate, formatRunTime, type RunStart } from '@kilopaw/rules';

/** "10 Jun, 07:00" */
export function formatRunStart(run: RunStart, datePattern: string = 'd MMM'): string {
  return `${formatRunDate(run, datePattern)}, ${formatRunTime(run)}`;
}
