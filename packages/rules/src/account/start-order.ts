/** A copy of the runs, the earliest start first. */
export function inStartOrder<R extends { startedAt: string }>(runs: R[]): R[] {
  return runs
    .map((run) => ({ run, startMs: Date.parse(run.startedAt) }))
    .sort((a, b) => a.startMs - b.startMs)
    .map(({ run }) => run);
}
