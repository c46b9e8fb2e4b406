import {
  endedBeforeAdoption,
  type PetActivation,
  type PetFacts,
  type Recording,
} from '@kilopaw/rules';

import type { Clock } from '@/device/clock/types';
import type { Workout } from '@/device/health/types';

// Our watch apps send their runs to the phone themselves, with a route.
const OWN_APP_IDS = ['app.kilopaw', 'app.kilopaw.watch'];

export type SkipReason =
  'own-watch' | 'before-adoption' | 'typed-in' | 'unfinished' | 'no-distance' | 'refused';

export type SkippedWorkout = { workout: Workout; reason: SkipReason };

/** Overlaps are not judged here: `settleAccount` decides which of two runs counts. */
export function siftWorkouts(
  workouts: Workout[],
  firstPet: PetFacts,
  now: number,
): { importable: Workout[]; skipped: SkippedWorkout[] } {
  const importable: Workout[] = [];
  const skipped: SkippedWorkout[] = [];
  for (const workout of workouts) {
    const reason = reasonToSkip(workout, firstPet, now);
    if (reason) skipped.push({ workout, reason });
    else importable.push(workout);
  }
  return { importable, skipped };
}

export function isFromAnotherApp(workout: Workout): boolean {
  return !OWN_APP_IDS.includes(workout.sourceId);
}

export function notYetImported(workouts: Workout[], runs: { externalId?: string }[]): Workout[] {
  const workoutsById = new Map(workouts.map((workout) => [workout.id, workout]));
  for (const { externalId } of runs) {
    if (externalId) workoutsById.delete(externalId);
  }
  return [...workoutsById.values()];
}

/** Sent with the import, so that no later change of pet can move it, whatever the clocks say. */
export function petIdAtStart(workout: Workout, activations: PetActivation[]): string | undefined {
  return activations.findLast(({ activatedAt }) => Date.parse(activatedAt) <= workout.startedAt)
    ?.petId;
}

export function toRecording(workout: Workout, clock: Clock): Recording {
  return {
    source: 'import',
    sourceName: workout.sourceName,
    externalId: workout.id,
    mode: workout.isIndoor ? 'indoor' : 'outdoor',
    startedAt: new Date(workout.startedAt).toISOString(),
    endedAt: new Date(workout.endedAt).toISOString(),
    utcOffsetMinutes: workout.utcOffsetMinutes ?? clock.utcOffsetMinutes(workout.startedAt),
    activeSeconds: Math.round(activeSecondsOf(workout)),
    meters: hasDistance(workout) ? Math.round(workout.meters) : 0,
  };
}

/** Another app wrote this figure. One that cannot be true gives way to the workout's whole time. */
function activeSecondsOf({ startedAt, endedAt, activeSeconds }: Workout): number {
  const wholeSeconds = (endedAt - startedAt) / 1000;
  return activeSeconds > 0 ? Math.min(activeSeconds, wholeSeconds) : wholeSeconds;
}

function hasDistance({ meters }: Workout): boolean {
  return Number.isFinite(meters) && meters > 0;
}

function reasonToSkip(workout: Workout, firstPet: PetFacts, now: number): SkipReason | undefined {
  const endedAt = new Date(workout.endedAt).toISOString();
  if (!isFromAnotherApp(workout)) return 'own-watch';
  if (endedBeforeAdoption({ endedAt }, firstPet)) return 'before-adoption';
  if (workout.isTypedIn) return 'typed-in';
  if (workout.endedAt > now) return 'unfinished';
  if (!hasDistance(workout)) return 'no-distance';
  return undefined;
}
