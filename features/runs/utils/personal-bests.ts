import {
  BEST_DISTANCES,
  BESTS,
  formatDistance,
  formatDuration,
  inStartOrder,
  type Run,
  type Units,
} from '@kilopaw/rules';

type PersonalBest = { name: string; figure: string; runId: string };

/** The bests that the counted runs have set so far. The run that set one first keeps it. */
export function personalBests(runs: Run[], units: Units): PersonalBest[] {
  const counted = inStartOrder(runs.filter((run) => run.counted));
  const bests: PersonalBest[] = [];

  for (const distance of BEST_DISTANCES) {
    const secondsOf = (run: Run): number => run.bestSeconds[distance] ?? Infinity;
    const quickest = lowestBy(counted, secondsOf);
    if (!quickest) continue;
    const figure = formatDuration(secondsOf(quickest));
    bests.push({ name: BESTS[distance].name, figure, runId: quickest.id });
  }

  const longest = lowestBy(counted, (run) => -run.meters);
  if (longest) {
    const figure = formatDistance(longest.meters, units);
    bests.push({ name: 'Longest', figure, runId: longest.id });
  }
  return bests;
}

/** The first run with the lowest finite score. */
function lowestBy(runs: Run[], scoreOf: (run: Run) => number): Run | undefined {
  let lowest: Run | undefined;
  for (const run of runs) {
    if (scoreOf(run) < (lowest ? scoreOf(lowest) : Infinity)) lowest = run;
  }
  return lowest;
}
