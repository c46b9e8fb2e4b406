import type { Recording } from '@kilopaw/rules';
import { aRecording, routeFor } from '@kilopaw/rules/testing';

import { trimEnds } from './trim-ends';

function secondsToEnds(recording: Recording) {
  const startMs = Date.parse(recording.startedAt);
  return trimEnds(recording, recording.route).map((endMs) => (endMs - startMs) / 1000);
}

it('offers every ten seconds of a run with no route', () => {
  expect(secondsToEnds(aRecording({ activeSeconds: 40 }))).toEqual([10, 20, 30]);
});

it('offers the end of the route last when the clock ran on for an hour', () => {
  const route = routeFor(aRecording({ meters: 100, activeSeconds: 35 }));

  expect(secondsToEnds(aRecording({ activeSeconds: 3635, route }))).toEqual([5, 15, 25, 35]);
});

it('offers nothing for a run of a few seconds', () => {
  expect(secondsToEnds(aRecording({ activeSeconds: 8 }))).toEqual([]);
});
