import { measure, percentOff, repeat, SEEDS, SPEED_READINGS } from '../testing/measure-fixes';
import { fixesAlong, moving, ROUTE_STARTED_AT, standing } from '../testing/routes';
import type { Fix } from '../types';
import { cleanFixes } from './clean-fixes';
import { moveBy, roundFix, routeMeters } from './geometry';

function shifted(fix: Fix, eastMeters: number): Fix {
  return { ...fix, ...moveBy(fix, { eastMeters, northMeters: 0 }) };
}

/** One kilometre in which the fix at 100 s is 10 m off the line, and changed as given. */
function kilometreWithOddFix(changes: Partial<Fix>) {
  const fixes = fixesAlong([moving(1000)]);
  fixes[100] = { ...shifted(fixes[100], 10), ...changes };
  return fixes;
}

describe.each(SPEED_READINGS)('with %s as the reported speed', (reportedSpeed) => {
  const circle = Array.from({ length: 60 }, (_, index) => moving(3, 3, index * 6));
  const square = [0, 90, 180, 270].map((heading) => moving(500, 3, heading));

  it.each([
    ['a square', square],
    ['laps of a small circle', repeat(10, circle)],
    ['15 m shuttles', repeat(30, [moving(15, 3, 0), moving(15, 3, 180)])],
    ['a zigzag of three fixes a leg', repeat(50, [moving(9, 3, 60), moving(9, 3, -60)])],
    ['a walk of only 150 m', [moving(150, 1.2)]],
    ['a slow jog round a corner', [moving(1000, 1.4, 20), moving(1000, 1.4, 130)]],
  ])('measures %s without noise as its plain sum', (_, legs) => {
    const fixes = fixesAlong(legs, { reportedSpeed }).map(roundFix);

    expect(percentOff(measure(fixes).meters, routeMeters(fixes))).toBeLessThan(0.1);
  });

  it.each(SEEDS)('measures 5 km with 3 m of noise within 100 m (seed %i)', (seed) => {
    const fixes = fixesAlong([moving(5000)], { reportedSpeed, noiseMeters: 3, seed });

    expect(percentOff(measure(fixes).meters, 5000)).toBeLessThan(2);
  });

  it.each([
    ['21 m shuttles', repeat(20, [moving(21, 3, 0), moving(21, 3, 180)])],
    ['a zigzag', repeat(40, [moving(15, 3, 60), moving(15, 3, -60)])],
  ])('measures %s as the plain sum when the turns fall between fixes', (_, legs) => {
    const everySecond = fixesAlong(legs, { reportedSpeed, acc: 25 }).map(roundFix);
    const fixes = everySecond.filter((_, second) => second % 2 === 0);

    expect(percentOff(measure(fixes).meters, routeMeters(fixes))).toBeLessThan(0.1);
  });

  it.each(SEEDS)('keeps the turns of 50 m shuttles with 2 m of noise (seed %i)', (seed) => {
    const shuttles = repeat(20, [moving(50, 3, 0), moving(50, 3, 180)]);
    const fixes = fixesAlong(shuttles, { reportedSpeed, noiseMeters: 2, seed });

    expect(percentOff(measure(fixes).meters, 2000)).toBeLessThan(6);
  });
});

describe('unusable fixes', () => {
  it.each<[string, Partial<Fix>]>([
    ['an accuracy over 50 m', { acc: 50.4 }],
    ['the unknown accuracy of Android', { acc: 0 }],
    ['the invalid accuracy of iOS', { acc: -1 }],
    ['a mocked position', { mocked: true }],
    ['a latitude that is no number', { lat: NaN }],
    ['a time that is no number', { t: NaN }],
  ])('drops a fix with %s', (_, changes) => {
    expect(measure(kilometreWithOddFix(changes)).meters).toBe(1000);
  });

  it('would have counted that fix had it been usable', () => {
    expect(measure(kilometreWithOddFix({})).meters).toBeGreaterThan(1005);
  });

  it('keeps fixes with an accuracy of exactly 50 m', () => {
    expect(measure(fixesAlong([moving(1000)], { acc: 50 })).meters).toBe(1000);
  });

  it('drops a fix that implies more than 12 m/s', () => {
    const fixes = fixesAlong([moving(1000)]);
    fixes[100] = shifted(fixes[100], 13);

    expect(measure(fixes).meters).toBe(1000);
  });

  it('counts repeated fixes once', () => {
    const fixes = fixesAlong([moving(1000)]);

    expect(measure([...fixes, ...fixes]).meters).toBe(1000);
  });

  it('puts a batch in time order', () => {
    expect(measure(fixesAlong([moving(1000)]).reverse()).meters).toBe(1000);
  });

  it('drops fixes from after the end', () => {
    const fixes = fixesAlong([moving(2000)]);
    const run = { startedAt: ROUTE_STARTED_AT, endedAt: fixes[300].t, pauses: [], fixes };

    expect(cleanFixes(run).meters).toBe(1000);
  });
});

describe('the first fix', () => {
  const fixes = fixesAlong([moving(5000)], { startedAt: ROUTE_STARTED_AT + 1000 });
  const stale = { ...shifted(fixes[0], 3000), t: ROUTE_STARTED_AT - 3_600_000 };

  it('leaves no trace when it is 800 m off', () => {
    const wild = { ...shifted(fixes[0], 800), t: ROUTE_STARTED_AT };

    const { meters, rideMeters, route } = measure([wild, ...fixes]);

    expect([meters, rideMeters, route[0].t]).toEqual([5000, 0, fixes[0].t]);
  });

  it('is dropped when it is an hour old and 3 km away', () => {
    expect(measure([stale, ...fixes]).meters).toBe(5000);
  });

  it('is dropped when nothing follows it for an hour, even inside the run', () => {
    const run = { startedAt: stale.t, pauses: [], fixes: [stale, ...fixes] };

    expect(cleanFixes(run).meters).toBe(5000);
  });

  it('is replaced when the receiver glides away from it while warming up', () => {
    const walk = fixesAlong([moving(1000, 1)]).map((fix, second) =>
      second < 8 ? { ...shifted(fix, 48 - second * 6), acc: 25 } : fix,
    );

    expect(percentOff(measure(walk).meters, 1000)).toBeLessThan(1);
  });
});

describe('a lost signal', () => {
  function runWithGap(metersPerSecond: number) {
    const gap = { seconds: 600, metersPerSecond, hasSignal: false };
    return fixesAlong([moving(1000), gap, standing(1), moving(1000)], { reportedSpeed: 'none' });
  }

  it('credits the straight line at a running pace', () => {
    expect(measure(runWithGap(3)).meters).toBe(3800);
  });

  it('credits nothing at the pace of an underground train', () => {
    expect(measure(runWithGap(9)).meters).toBe(2000);
  });

  it('keeps the distance of fixes that come every 30 s', () => {
    const fixes = fixesAlong([moving(5000)]).filter((_, second) => second % 30 === 0);

    expect(measure(fixes).meters).toBe(5000);
  });
});

it('measures a run across the antimeridian', () => {
  const fixes = fixesAlong([moving(5000, 4, 90)], { origin: { lat: -16.8, lng: 179.98 } });

  expect(measure(fixes).meters).toBe(5000);
});
