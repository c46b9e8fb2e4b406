import fc from 'fast-check';

import { measure } from '../testing/measure-fixes';
import { fixesAlong } from '../testing/routes';
import { routeMeters, speedBetween, stretchesOf } from './geometry';

describe('any journey', () => {
  const leg = fc.record({
    seconds: fc.integer({ min: 1, max: 150 }),
    metersPerSecond: fc.constantFrom(0, 1, 3, 6, 9, 14, 30),
    headingDegrees: fc.integer({ min: 0, max: 359 }),
    hasSignal: fc.constantFrom(true, true, true, false),
  });
  const options = fc.record({
    noiseMeters: fc.constantFrom(0, 1, 3, 10),
    reportedSpeed: fc.constantFrom('true', 'none', 'zero'),
  });
  const cleanedRun = fc
    .tuple(fc.array(leg, { maxLength: 8 }), options)
    .map((journey) => measure(fixesAlong(...journey)));

  function check(assertion: (run: ReturnType<typeof measure>) => void) {
    fc.assert(
      fc.property(cleanedRun, (run) => {
        assertion(run);
      }),
      { seed: 1, numRuns: 200 },
    );
  }

  it('measures the length of its stored route', () => {
    check(({ meters, route }) => expect(meters).toBe(Math.round(routeMeters(route))));
  });

  it('has its points in time order', () => {
    check(({ route }) =>
      expect(route.filter((point, i) => point.t <= route[i - 1]?.t)).toEqual([]),
    );
  });

  it('has no step over 12 m/s', () => {
    check(({ route }) => {
      const speeds = stretchesOf(route).flatMap((stretch) =>
        stretch.slice(1).map((point, index) => speedBetween(stretch[index], point)),
      );
      expect(Math.max(0, ...speeds)).toBeLessThanOrEqual(12);
    });
  });
});
