import fc from 'fast-check';

import { sumOf } from '../sum-of';
import { aRecording } from '../testing/builders';
import { moving, recordingAlong, standing } from '../testing/routes';
import type { Recording } from '../types';
import { UNITS, type Units } from '../units';
import { fastestSplit, splitsOf } from './splits';

function splits(recording: Recording, units: Units = 'km') {
  return splitsOf(recording, recording.route, units);
}

function splitSeconds(recording: Recording, units?: Units) {
  return splits(recording, units).map((split) => split.activeSeconds);
}

it('times each kilometre and the piece that is left', () => {
  const run = recordingAlong([moving(1000, 4), moving(1000, 2.5), moving(300, 3)]);

  expect(splits(run)).toEqual([
    { meters: 1000, activeSeconds: 250, isWhole: true },
    { meters: 1000, activeSeconds: 400, isWhole: true },
    { meters: 300, activeSeconds: 100, isWhole: false },
  ]);
});

it('times each mile', () => {
  expect(splitSeconds(recordingAlong([moving(4000)]), 'mi')).toEqual([483, 483, 234]);
});

it('joins a last few metres to the split before', () => {
  const run = recordingAlong([moving(2004)]);

  expect(splits(run).map((split) => split.meters)).toEqual([1000, 1004]);
});

it('leaves a pause out', () => {
  const pause = { ...standing(599), hasSignal: false };
  const run = recordingAlong([moving(500), pause, standing(1), moving(1500)]);
  run.route[151].startsStretch = true;

  expect(splitSeconds({ ...run, activeSeconds: 600 })).toEqual([300, 300]);
});

it('puts the time of a ride in its own split, and none of it in a pause', () => {
  const unseen = (seconds: number, metersPerSecond: number) => [
    { seconds: seconds - 1, metersPerSecond, hasSignal: false },
    standing(1),
  ];
  const run = recordingAlong([
    moving(500),
    ...unseen(600, 0),
    moving(1000),
    ...unseen(200, 14),
    moving(500),
  ]);
  run.route[151].startsStretch = true;
  run.route[452].startsStretch = true;

  expect(splitSeconds({ ...run, meters: 2000, activeSeconds: 800 })).toEqual([300, 500]);
});

it('keeps a stop without a pause in its split', () => {
  const run = recordingAlong([moving(500), standing(60), moving(1500)]);

  expect(splitSeconds(run)).toEqual([360, 300]);
});

it('puts the wait for a first fix in the first split', () => {
  const run = recordingAlong([standing(20), moving(2000)]);

  expect(splitSeconds({ ...run, route: run.route.slice(20) })).toEqual([320, 300]);
});

it('spreads a watch’s own figure along its route', () => {
  const run = recordingAlong([moving(1900)], { source: 'watch', meters: 2000 });

  expect(splitSeconds(run)).toEqual([285, 285]);
});

it('gives none where the route shows only part of the run', () => {
  expect(splits(recordingAlong([moving(3000)], { source: 'watch', meters: 5000 }))).toEqual([]);
});

it('gives none without a route', () => {
  expect(splits(aRecording())).toEqual([]);
});

it('always adds up to the distance and the active time', () => {
  const leg = fc.tuple(fc.integer({ min: 200, max: 2000 }), fc.integer({ min: 2, max: 6 }));
  const mismatch = fc.double({ min: 0.95, max: 1.05, noNaN: true });
  const legs = fc.array(leg, { minLength: 1, maxLength: 5 });

  fc.assert(
    fc.property(legs, mismatch, mismatch, fc.constantFrom(...UNITS), (parts, far, long, units) => {
      const run = recordingAlong(parts.map(([length, speed]) => moving(length, speed)));
      const meters = Math.round(run.meters * far);
      const activeSeconds = Math.round(run.activeSeconds * long);

      const all = splits({ ...run, meters, activeSeconds }, units);

      expect(sumOf(all, (split) => split.meters)).toBe(meters);
      expect(sumOf(all, (split) => split.activeSeconds)).toBe(activeSeconds);
    }),
    { seed: 1, numRuns: 50 },
  );
});

describe('the fastest split', () => {
  it('is a whole one, however quick the last piece was', () => {
    const all = splits(recordingAlong([moving(1000, 3), moving(1000, 4), moving(100, 8)]));

    expect(fastestSplit(all)).toBe(all[1]);
  });

  it('is none when all are equal', () => {
    expect(fastestSplit(splits(recordingAlong([moving(3000)])))).toBeUndefined();
  });
});
