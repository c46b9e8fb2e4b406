import { routeMeters, stretchesOf } from '@kilopaw/rules';
import { fixesAlong, moving, ROUTE_STARTED_AT } from '@kilopaw/rules/testing';

import { aRecordingMessage } from '@/test/support/watch-builders';

import { toRecording } from './to-recording';

describe('toRecording', () => {
  it("lets the watch's own distance stand over its route's length", () => {
    const { meters, route = [] } = toRecording(aRecordingMessage({ meters: 5150.4 }));

    expect(meters).toBe(5150);
    expect(routeMeters(route)).toBeCloseTo(5000, -2);
  });

  it("uses the cleaned route's length when the fixes show a ride", () => {
    const fixes = fixesAlong([moving(5000), moving(7500, 30 / 3.6)]);
    const endedAt = ROUTE_STARTED_AT + 40 * 60_000;

    const recording = toRecording(aRecordingMessage({ meters: 12_500, fixes, endedAt }));

    expect(Math.abs(recording.meters - 5000)).toBeLessThan(100);
    expect(recording.rideMeters).toBeGreaterThan(7000);
  });

  it('measures the route when the watch reports no distance', () => {
    expect(toRecording(aRecordingMessage({ meters: 0 })).meters).toBeCloseTo(5000, -2);
  });

  it('keeps the distance of a run that never found GPS', () => {
    const recording = toRecording(aRecordingMessage({ fixes: [] }));

    expect(recording).toMatchObject({ meters: 5000, route: undefined });
  });

  it('leaves a gap in the route at a pause', () => {
    const pauses = [{ from: ROUTE_STARTED_AT + 300_000, to: ROUTE_STARTED_AT + 600_000 }];

    const { route = [] } = toRecording(aRecordingMessage({ pauses }));

    expect(stretchesOf(route)).toHaveLength(2);
  });

  it('takes an indoor distance from steps and stride, with no route', () => {
    const measured = { steps: 6410, strideMeters: 0.78, meters: 4321 };

    const recording = toRecording(aRecordingMessage(measured, { mode: 'indoor' }));

    expect(recording).toMatchObject({ meters: 5000, steps: 6410, strideMeters: 0.78 });
    expect(recording.route).toBeUndefined();
  });
});
