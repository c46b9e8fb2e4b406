import type { RunFacts } from '../types';

/** What settling an account reads of a run, besides its times. */
export type RunToSettle = Pick<
  RunFacts,
  | 'id'
  | 'petId'
  | 'source'
  | 'recordedBy'
  | 'mode'
  | 'utcOffsetMinutes'
  | 'activeSeconds'
  | 'meters'
  | 'hidden'
>;

/** A run with its dates parsed, which takes as long as the rest of settling and so is done once. */
export type TimedRun<R extends RunToSettle = RunToSettle> = {
  run: R;
  startMs: number;
  endMs: number;
};

export function toTimedRun(run: RunFacts): TimedRun<RunFacts> {
  return { run, startMs: Date.parse(run.startedAt), endMs: Date.parse(run.endedAt) };
}
