import {
  explainUncounted,
  inStartOrder,
  type Recording,
  type Run,
  type Units,
} from '@kilopaw/rules';

import type { Clock } from '@/device/clock/types';

import { toRecording, type SkippedWorkout, type SkipReason } from './workouts';

export type LeftOutWorkout = Omit<Recording, 'route'> & { why: string };

type Sources = { skipped: SkippedWorkout[]; runs: Run[]; units: Units; clock: Clock };

/** Recent workouts that were not imported, or were and do not count. Newest first. */
export function listLeftOut(
  { skipped, runs, units, clock }: Sources,
  since: number,
): LeftOutWorkout[] {
  const notImported = skipped.map(({ workout, reason }) => ({
    ...toRecording(workout, clock),
    why: explainSkip(reason, units),
  }));
  const notCounted = runs.flatMap((run) => {
    const reason = run.uncountedReason;
    if (run.source !== 'import' || !reason || reason === 'hidden') return [];
    return [{ ...run, why: explainUncounted(reason, units) }];
  });
  const recent = [...notImported, ...notCounted].filter(
    (each) => Date.parse(each.endedAt) >= since,
  );
  return inStartOrder(recent).reverse();
}

function explainSkip(reason: SkipReason, units: Units): string {
  const explanations: Record<SkipReason, string> = {
    'own-watch': 'Kilopaw on your watch sends this run itself.',
    'before-adoption': explainUncounted('before-adoption', units),
    'typed-in': 'It was typed in by hand. Only recorded runs grow a pet.',
    unfinished: 'It has not ended yet. It will be imported once it has.',
    'no-distance': 'It has no distance yet. It will be imported once it has one.',
    refused: 'Its distance or times are outside what Kilopaw can store.',
  };
  return explanations[reason];
}
