import { formatRunDate, inStartOrder, localStart, type Run } from '@kilopaw/rules';

/** A section of the list. Its totals cover the counted runs only. */
export type RunMonth<R> = {
  key: string;
  name: string;
  runCount: number;
  meters: number;
  data: R[];
};

/** The listed runs, newest first, by the month that it was where each started. */
export function runMonths<R extends Run>(runs: R[]): RunMonth<R>[] {
  const months = new Map<number, RunMonth<R>>();
  for (const run of inStartOrder(runs.filter(isListed)).reverse()) {
    const start = localStart(run);
    const monthNumber = start.year * 12 + start.month;
    const month = months.get(monthNumber) ?? emptyMonthOf(run);
    months.set(monthNumber, month);

    month.data.push(run);
    if (run.counted) {
      month.runCount += 1;
      month.meters += run.meters;
    }
  }
  return [...months].sort(([a], [b]) => b - a).map(([, month]) => month);
}

/** An import that duplicates another run shows only in that run's detail. */
function isListed(run: Run): boolean {
  return run.source !== 'import' || run.duplicateOf === undefined;
}

function emptyMonthOf<R extends Run>(run: R): RunMonth<R> {
  const name = formatRunDate(run, 'MMMM yyyy');
  return { key: name, name, runCount: 0, meters: 0, data: [] };
}
