import { moving, routeAlong } from '@kilopaw/rules/testing';

import { fitRoute, pathThrough, type DrawnPoint } from './route-drawing';

const BOX = { width: 340, height: 240, margin: 20 };
const SQUARE = [0, 90, 180, 270].map((heading) => moving(500, 5, heading));

function sizeOf(points: DrawnPoint[]) {
  const span = (values: number[]) => Math.round(Math.max(...values) - Math.min(...values));
  return { width: span(points.map(({ x }) => x)), height: span(points.map(({ y }) => y)) };
}

it('draws a 500 m square at latitude 60 square', () => {
  const route = routeAlong(SQUARE, { origin: { lat: 60, lng: 25 } });

  expect(sizeOf(fitRoute(route, BOX))).toEqual({ width: 200, height: 200 });
});

it('draws a square across the antimeridian square', () => {
  const route = routeAlong(SQUARE, { origin: { lat: -16.8, lng: 179.998 } });

  expect(sizeOf(fitRoute(route, BOX))).toEqual({ width: 200, height: 200 });
});

it('draws a route due north up the middle', () => {
  const points = fitRoute(routeAlong([moving(1000)]), BOX);

  expect(pathThrough([points[0], points.at(-1)])).toBe('M170.0 220.0 L170.0 20.0');
});

it('leaves a gap before a new stretch', () => {
  const points = [0, 10, 20, 30].map((x) => ({ x, y: 0, t: x, startsStretch: x === 20 }));

  expect(pathThrough(points)).toBe('M0.0 0.0 L10.0 0.0 M20.0 0.0 L30.0 0.0');
});

it('draws a marathon with no more steps than can be seen', () => {
  const path = pathThrough(fitRoute(routeAlong([moving(42_195)]), BOX));

  expect(path.split('L').length).toBeLessThanOrEqual(201);
});
