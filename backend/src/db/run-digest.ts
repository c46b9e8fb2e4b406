import type { RunMode, RunSource, TimedRun } from '@kilopaw/rules';

/**
 * What settling reads of a run. Every change to an account loads this for all its runs, and without
 * field names it loads in half the time.
 */
export type RunDigest = [
  id: string,
  petId: string | null,
  source: RunSource,
  recordedBy: RunSource[],
  mode: RunMode,
  startMs: number,
  endMs: number,
  utcOffsetMinutes: number,
  activeSeconds: number,
  meters: number,
  hidden: boolean,
];

export function toDigest({ run, startMs, endMs }: TimedRun): RunDigest {
  return [
    run.id,
    run.petId ?? null,
    run.source,
    run.recordedBy,
    run.mode,
    startMs,
    endMs,
    run.utcOffsetMinutes,
    run.activeSeconds,
    run.meters,
    run.hidden,
  ];
}

export function fromDigest(digest: RunDigest): TimedRun {
  const [
    id,
    petId,
    source,
    recordedBy,
    mode,
    startMs,
    endMs,
    utcOffsetMinutes,
    activeSeconds,
    meters,
    hidden,
  ] = digest;
  return {
    run: {
      id,
      petId: petId ?? undefined,
      source,
      recordedBy,
      mode,
      utcOffsetMinutes,
      activeSeconds,
      meters,
      hidden,
    },
    startMs,
    endMs,
  };
}
