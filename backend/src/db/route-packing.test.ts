import { routeMeters } from '@kilopaw/rules';
import { moving, routeAlong } from '@kilopaw/rules/testing';
import * as fc from 'fast-check';

import { packRoute, unpackRoute } from './route-packing';

const noisyMarathon = routeAlong([moving(42_195, 3, 40)], { noiseMeters: 1 });

const anyStoredPoint = fc.record(
  {
    lat: fc.integer({ min: -90e7, max: 90e7 }).map((steps) => steps / 1e7),
    lng: fc.integer({ min: -180e7, max: 180e7 }).map((steps) => steps / 1e7),
    t: fc.integer({ min: 0, max: 4e12 }),
    acc: fc.nat(100_000).map((steps) => steps / 10),
    startsStretch: fc.constant(true),
  },
  { requiredKeys: ['lat', 'lng', 't', 'acc'] },
);

it('gives back any route of stored precision exactly', () => {
  const property = fc.property(fc.array(anyStoredPoint), (route) => {
    expect(unpackRoute(packRoute(route))).toEqual(route);
  });

  fc.assert(property, { seed: 1 });
});

it("keeps an unrounded marathon's length to half a metre", () => {
  const unpacked = unpackRoute(packRoute(noisyMarathon));

  expect(routeMeters(unpacked)).toBeCloseTo(routeMeters(noisyMarathon), 0);
});

it('takes under six bytes a point', () => {
  expect(packRoute(noisyMarathon).length / noisyMarathon.length).toBeLessThan(6);
});

it('refuses a format that it does not know', () => {
  expect(() => unpackRoute(Buffer.of(2, 0))).toThrow('Unknown route format 2');
});
