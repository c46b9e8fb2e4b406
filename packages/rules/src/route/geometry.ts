import type { Fix, RoutePoint } from '../types';

export type Position = { lat: number; lng: number };

const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;
const ROUNDING_STEPS_PER_DEGREE = 1e6;

/** The great-circle distance, by the haversine formula. */
export function metersBetween(a: Position, b: Position): number {
  const northward = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const eastward = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine = northward ** 2 + widthAt(a.lat) * widthAt(b.lat) * eastward ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function secondsBetween(a: { t: number }, b: { t: number }): number {
  return (b.t - a.t) / 1000;
}

/** In metres a second. */
export function speedBetween(a: RoutePoint, b: RoutePoint): number {
  return metersBetween(a, b) / secondsBetween(a, b);
}

/** The length of a route, summed within its stretches and not rounded. */
export function routeMeters(route: RoutePoint[]): number {
  let meters = 0;
  let previous: RoutePoint | undefined;
  for (const point of route) {
    if (previous && !point.startsStretch) meters += metersBetween(previous, point);
    previous = point;
  }
  return meters;
}

export function stretchesOf(route: RoutePoint[]): RoutePoint[][] {
  const stretches: RoutePoint[][] = [];
  for (const point of route) {
    const current = stretches.at(-1);
    if (current && !point.startsStretch) current.push(point);
    else stretches.push([point]);
  }
  return stretches;
}

/** The server stores a point so rounded exactly, so it measures the same line as the phone. */
export function roundFix(fix: Fix): Fix {
  return {
    lat: Math.round(fix.lat * ROUNDING_STEPS_PER_DEGREE) / ROUNDING_STEPS_PER_DEGREE,
    lng: Math.round(fix.lng * ROUNDING_STEPS_PER_DEGREE) / ROUNDING_STEPS_PER_DEGREE,
    t: Math.round(fix.t),
    acc: Math.max(1, Math.round(fix.acc)),
    speed: fix.speed,
  };
}

export type Offset = { eastMeters: number; northMeters: number };

/** Where a position lies on a flat map centred on `origin`. It holds across the antimeridian. */
export function offsetFrom(origin: Position, position: Position): Offset {
  return {
    eastMeters: wrapLongitude(position.lng - origin.lng) * METERS_PER_DEGREE * widthAt(origin.lat),
    northMeters: (position.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

export function moveBy(origin: Position, { eastMeters, northMeters }: Offset): Position {
  return {
    lat: origin.lat + northMeters / METERS_PER_DEGREE,
    lng: wrapLongitude(origin.lng + eastMeters / (METERS_PER_DEGREE * widthAt(origin.lat))),
  };
}

/** The width of a degree of longitude, as a share of its width at the equator. */
function widthAt(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}
