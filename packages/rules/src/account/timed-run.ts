import type { RunToSettle } from '../types';

/** A run with its dates parsed, which is the costliest step of settling and so is done once. */
export type TimedRun<R extends RunToSettle = RunToSettle> = {
  run: R;
  startMs: number;
  endMs: number;
};

export function toTimedRun<R extends RunToSettle>(run: R): TimedRun<R> {
  return { run, startMs: Date.parse(run.startedAt), endMs: Date.parse(run.endedAt) };
}
