import { sumOf } from '@kilopaw/rules';
import { fixesAlong } from '@kilopaw/rules/testing';

import type { LiveMessage, RecordingMessage } from '@/features/watch/protocol/messages';
import type { RunState } from '@/features/watch/protocol/run-state';

const STANDING_HEART_RATE = 90;
const BEATS_PER_METER_A_SECOND = 18;

type Leg = { seconds: number; metersPerSecond: number; isPaused: boolean };

/** What the stand-in watch has measured of a run. Its fixes are made from the legs at the end. */
export type Workout = {
  run: RunState;
  startedAt: number;
  utcOffsetMinutes: number;
  strideMeters: number;
  legs: Leg[];
};

export function extendWorkout(workout: Workout, seconds: number, metersPerSecond: number): Workout {
  const isPaused = workout.run.status === 'paused';
  const leg = { seconds, metersPerSecond: isPaused ? 0 : metersPerSecond, isPaused };
  const last = workout.legs.at(-1);
  if (last?.isPaused !== isPaused || last.metersPerSecond !== leg.metersPerSecond) {
    return { ...workout, legs: [...workout.legs, leg] };
  }
  const longer = { ...last, seconds: last.seconds + seconds };
  return { ...workout, legs: [...workout.legs.slice(0, -1), longer] };
}

export function figuresOf(workout: Workout): NonNullable<LiveMessage['figures']> {
  const activeLegs = workout.legs.filter((leg) => !leg.isPaused);
  const metersPerSecond = workout.legs.at(-1)?.metersPerSecond ?? 0;
  return {
    meters: sumOf(activeLegs, (leg) => leg.seconds * leg.metersPerSecond),
    activeSeconds: sumOf(activeLegs, (leg) => leg.seconds),
    secondsPerKm: metersPerSecond > 0 ? 1000 / metersPerSecond : undefined,
    heartRate: heartRateAt(metersPerSecond),
  };
}

export function recordingMessageOf(workout: Workout): RecordingMessage {
  const { run, startedAt, utcOffsetMinutes, strideMeters } = workout;
  const { meters, activeSeconds } = figuresOf(workout);
  const legs = workout.legs.map((leg) => ({ ...leg, hasSignal: !leg.isPaused }));
  const measured =
    run.mode === 'outdoor'
      ? { fixes: fixesAlong(legs, { startedAt }) }
      : { fixes: [], steps: Math.round(meters / strideMeters), strideMeters };

  return {
    type: 'recording',
    run,
    recording: {
      startedAt,
      utcOffsetMinutes,
      activeSeconds,
      meters,
      avgHeartRate: activeSeconds > 0 ? heartRateAt(meters / activeSeconds) : undefined,
      ...timesOf(workout),
      ...measured,
    },
  };
}

function timesOf(workout: Workout): Pick<RecordingMessage['recording'], 'pauses' | 'endedAt'> {
  const pauses = [];
  let from = workout.startedAt;
  let endedAt = from;
  for (const leg of workout.legs) {
    const to = from + Math.round(leg.seconds * 1000);
    if (leg.isPaused) pauses.push({ from, to });
    else endedAt = to;
    from = to;
  }
  return { pauses, endedAt };
}

function heartRateAt(metersPerSecond: number): number {
  return Math.round(STANDING_HEART_RATE + BEATS_PER_METER_A_SECOND * metersPerSecond);
}
