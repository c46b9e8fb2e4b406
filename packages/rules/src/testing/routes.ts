import { moveBy, type Offset, type Position } from '../route/geometry';
import { sumOf } from '../sum-of';
import type { Fix, Recording, RoutePoint } from '../types';
import { aRecording } from './builders';

/** A piece of a journey at one speed and heading. */
export type Leg = {
  seconds: number;
  metersPerSecond: number;
  /** Clockwise from north. */
  headingDegrees?: number;
  hasSignal?: boolean;
};

export type FixOptions = {
  /** Epoch milliseconds. */
  startedAt?: number;
  origin?: Position;
  acc?: number;
  /** The standard deviation of each fix's error, both northward and eastward. */
  noiseMeters?: number;
  /** How long an error takes to fade, so that it drifts as a real receiver's does. */
  driftSeconds?: number;
  reportedSpeed?: 'true' | 'none' | 'zero';
  seed?: number;
};

export const ROUTE_STARTED_AT = Date.parse('2026-05-04T07:00:00Z');
const ROUTE_ORIGIN: Position = { lat: 48.8566, lng: 2.3522 };

export function moving(meters: number, metersPerSecond = 10 / 3, headingDegrees = 0): Leg {
  return { seconds: meters / metersPerSecond, metersPerSecond, headingDegrees };
}

export function standing(seconds: number): Leg {
  return { seconds, metersPerSecond: 0 };
}

/** A fix at the start, then about one a second, with one at the very end of each leg. */
export function fixesAlong(legs: Leg[], options: FixOptions = {}): Fix[] {
  const { acc = 5, noiseMeters = 0, driftSeconds = 0, reportedSpeed = 'true', seed = 1 } = options;
  const nextError = seededErrors(seed, noiseMeters, driftSeconds);
  let position = options.origin ?? ROUTE_ORIGIN;
  let t = options.startedAt ?? ROUTE_STARTED_AT;

  function fixHere(metersPerSecond: number): Fix {
    const fix: Fix = { ...moveBy(position, nextError()), t: Math.round(t), acc };
    if (reportedSpeed !== 'none') fix.speed = reportedSpeed === 'true' ? metersPerSecond : 0;
    return fix;
  }

  const fixes = [fixHere(legs[0]?.metersPerSecond ?? 0)];
  for (const { seconds, metersPerSecond, headingDegrees = 0, hasSignal = true } of legs) {
    const fixCount = Math.max(1, Math.round(seconds));
    const stepMeters = (seconds * metersPerSecond) / fixCount;
    const heading = (headingDegrees * Math.PI) / 180;
    const step = {
      eastMeters: stepMeters * Math.sin(heading),
      northMeters: stepMeters * Math.cos(heading),
    };
    for (let count = 0; count < fixCount; count++) {
      position = moveBy(position, step);
      t += (seconds * 1000) / fixCount;
      if (hasSignal) fixes.push(fixHere(metersPerSecond));
    }
  }
  return fixes;
}

/** A clean route with a point about every second. */
export function routeAlong(legs: Leg[], options: FixOptions = {}): RoutePoint[] {
  return fixesAlong(legs, { ...options, reportedSpeed: 'none' });
}

/** A straight route at an even pace that matches a run's start, distance and active time. */
export function routeFor(run: {
  startedAt: string;
  meters: number;
  activeSeconds: number;
}): RoutePoint[] {
  const leg = moving(run.meters, run.meters / run.activeSeconds);
  return routeAlong([leg], { startedAt: Date.parse(run.startedAt) });
}

/** A phone's recording of these legs, with their route, distance and time. */
export function recordingAlong(legs: Leg[], changes: Partial<Recording> = {}): Recording {
  const { startedAt = new Date(ROUTE_STARTED_AT).toISOString() } = changes;
  const recording = aRecording({
    startedAt,
    meters: Math.round(sumOf(legs, (leg) => leg.seconds * leg.metersPerSecond)),
    activeSeconds: Math.round(sumOf(legs, (leg) => leg.seconds)),
    route: routeAlong(legs, { startedAt: Date.parse(startedAt) }),
  });
  return { ...recording, ...changes };
}

/** Numbers between 0 and 1, both excluded, from the Park–Miller generator. */
export function seededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = ((Math.abs(seed) * 1_000_003) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** One position error a second, each of which keeps a share of the one before. */
function seededErrors(seed: number, noiseMeters: number, driftSeconds: number): () => Offset {
  const noise = seededNoise(seed);
  const keptShare = driftSeconds > 0 ? Math.exp(-1 / driftSeconds) : 0;
  const freshMeters = noiseMeters * Math.sqrt(1 - keptShare ** 2);
  let error = { eastMeters: 0, northMeters: 0 };
  return () => {
    error = {
      eastMeters: error.eastMeters * keptShare + noise() * freshMeters,
      northMeters: error.northMeters * keptShare + noise() * freshMeters,
    };
    return error;
  };
}

/** Normally distributed numbers with a standard deviation of 1, by the Box–Muller transform. */
function seededNoise(seed: number): () => number {
  const random = seededRandom(seed);
  return () => Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
}
