import { DEFAULT_STRIDE_METERS, metersForSteps, routeMeters, type Recording } from '@kilopaw/rules';
import { seededRandom } from '@kilopaw/rules/testing';
import { addMinutes, addSeconds, startOfDay, subDays } from 'date-fns';

import { generateLoop } from './generate-loop';

export const HISTORY_DAYS = 100;

const SEED = 11;
const HOLIDAY = { fromDaysAgo: 75, toDaysAgo: 68 };

type Kind = 'phone' | 'watch' | 'treadmill' | 'garmin';
type Outing = { kind: Kind; hour: number; km: number; secondsPerKm: number; title?: string };

type LoggedRun = { recording: Recording; title?: string };

/** By weekday, where 0 is Sunday. */
const USUAL_WEEK: Record<number, Outing[]> = {
  2: [
    { kind: 'phone', hour: 7, km: 5.5, secondsPerKm: 335 },
    { kind: 'garmin', hour: 12, km: 6, secondsPerKm: 325 },
    { kind: 'phone', hour: 18, km: 4.5, secondsPerKm: 350 },
  ],
  4: [
    { kind: 'watch', hour: 18, km: 6.5, secondsPerKm: 310 },
    { kind: 'treadmill', hour: 19, km: 4.5, secondsPerKm: 345 },
  ],
  0: [
    { kind: 'phone', hour: 9, km: 11, secondsPerKm: 360 },
    { kind: 'watch', hour: 8, km: 9, secondsPerKm: 350 },
  ],
};

/** By days ago. */
const OCCASIONS: Record<number, Outing> = {
  [HISTORY_DAYS]: {
    kind: 'phone',
    hour: 17,
    km: 3.1,
    secondsPerKm: 395,
    title: 'First lap together',
  },
  90: { kind: 'phone', hour: 5, km: 7, secondsPerKm: 340, title: 'Sunrise on the hill' },
  45: { kind: 'phone', hour: 9, km: 16, secondsPerKm: 355, title: 'Last long one' },
  31: { kind: 'watch', hour: 9, km: 21.2, secondsPerKm: 322, title: 'Half marathon' },
  12: { kind: 'watch', hour: 9, km: 5.05, secondsPerKm: 281, title: 'Park 5K' },
  6: { kind: 'phone', hour: 18, km: 0.12, secondsPerKm: 380 },
  4: { kind: 'garmin', hour: 12, km: 6.4, secondsPerKm: 328 },
  3: { kind: 'treadmill', hour: 19, km: 4, secondsPerKm: 340 },
  2: { kind: 'watch', hour: 18, km: 5.6, secondsPerKm: 315 },
  1: { kind: 'phone', hour: 7, km: 8.3, secondsPerKm: 332, title: 'Along the canal' },
};

/** Over three months of running up to yesterday, oldest first, in this computer's time zone. */
export function generateTrainingLog(today: Date): LoggedRun[] {
  const random = seededRandom(SEED);
  const log: LoggedRun[] = [];

  for (let daysAgo = HISTORY_DAYS; daysAgo >= 1; daysAgo--) {
    const day = startOfDay(subDays(today, daysAgo));
    const outing = OCCASIONS[daysAgo] ?? usualOuting(day, daysAgo, random);
    if (!outing) continue;

    const start = addMinutes(day, outing.hour * 60 + Math.floor(random() * 45));
    const recording = record(outing, start, random);
    log.push({ recording, title: outing.title });
    if (outing.title === 'Half marathon') log.push({ recording: copyFromAnotherApp(recording) });
  }
  return log;
}

function usualOuting(day: Date, daysAgo: number, random: () => number): Outing | undefined {
  if (daysAgo <= HOLIDAY.fromDaysAgo && daysAgo >= HOLIDAY.toDaysAgo) return undefined;

  const choices = USUAL_WEEK[day.getDay()] ?? [];
  const outing = choices[Math.floor(daysAgo / 7) % choices.length];
  if (!outing) return undefined;
  return {
    ...outing,
    km: outing.km * (0.75 + 0.5 * random()),
    secondsPerKm: outing.secondsPerKm * (0.96 + 0.08 * random()),
  };
}

function record(outing: Outing, start: Date, random: () => number): Recording {
  const { kind, secondsPerKm } = outing;
  const meters = Math.round(outing.km * 1000);
  const evenTimes = timesOf(start, outing.km * secondsPerKm);

  if (kind === 'treadmill') {
    const strideMeters = DEFAULT_STRIDE_METERS;
    const steps = Math.round(meters / strideMeters);
    const distance = { steps, strideMeters, meters: metersForSteps(steps, strideMeters) };
    return { source: 'phone', mode: 'indoor', ...evenTimes, ...distance };
  }
  if (kind === 'garmin') {
    const origin = { sourceName: 'Garmin Connect', externalId: `garmin-${start.getTime()}` };
    return { source: 'import', mode: 'outdoor', ...evenTimes, meters, ...origin };
  }

  const route = generateLoop({ startedAtMs: start.getTime(), meters, secondsPerKm }, random);
  const endMs = route.at(-1)?.t ?? start.getTime();
  return {
    source: kind,
    mode: 'outdoor',
    ...timesOf(start, (endMs - start.getTime()) / 1000),
    meters: Math.round(routeMeters(route)),
    route,
    avgHeartRate: kind === 'watch' ? Math.round(265 - secondsPerKm / 3) : undefined,
  };
}

function copyFromAnotherApp(original: Recording): Recording {
  return {
    source: 'import',
    mode: 'outdoor',
    ...timesOf(addSeconds(original.startedAt, 20), original.activeSeconds),
    meters: original.meters - 60,
    sourceName: 'Strava',
    externalId: `strava-${original.startedAt}`,
  };
}

function timesOf(
  start: Date,
  seconds: number,
): Pick<Recording, 'startedAt' | 'endedAt' | 'utcOffsetMinutes' | 'activeSeconds'> {
  const activeSeconds = Math.ceil(seconds);
  return {
    startedAt: start.toISOString(),
    endedAt: addSeconds(start, activeSeconds).toISOString(),
    utcOffsetMinutes: -start.getTimezoneOffset(),
    activeSeconds,
  };
}
