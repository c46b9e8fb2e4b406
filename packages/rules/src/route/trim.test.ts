import { aRecording } from '../testing/builders';
import { moving, recordingAlong, standing } from '../testing/routes';
import type { Recording } from '../types';
import { trimRecording } from './trim';

function after(recording: Recording, seconds: number) {
  return new Date(Date.parse(recording.startedAt) + seconds * 1000).toISOString();
}

function trimTo(recording: Recording, seconds: number) {
  return trimRecording(recording, after(recording, seconds));
}

/** Two kilometres of 300 s each, with a gap of 600 s between them. */
function twoStretches(changes: Partial<Recording>) {
  const gap = { ...standing(599), hasSignal: false };
  const recording = recordingAlong([moving(1000), gap, standing(1), moving(1000)], changes);
  recording.route[301].startsStretch = true;
  return recording;
}

it('cuts the route, the distance and the time', () => {
  const recording = recordingAlong([moving(5000), moving(600, 1)]);

  expect(trimTo(recording, 1500)).toEqual(recordingAlong([moving(5000)]));
});

it('keeps all the distance when only standing is cut', () => {
  const recording = recordingAlong([moving(5000), standing(3600)]);

  expect(trimTo(recording, 1500)).toMatchObject({ meters: 5000, activeSeconds: 1500 });
});

it('never lengthens a run', () => {
  const recording = recordingAlong([moving(5000)]);

  expect(trimTo(recording, 2000)).toBe(recording);
});

it('does not count a pause as active time', () => {
  const trimmed = trimTo(twoStretches({ activeSeconds: 600 }), 1050);

  expect(trimmed).toMatchObject({ meters: 1500, activeSeconds: 450 });
});

it('ends at the last active moment when the cut falls in a pause', () => {
  const recording = twoStretches({ activeSeconds: 600 });

  expect(trimTo(recording, 700).endedAt).toBe(after(recording, 300));
});

it('takes the same share off a watch’s own figure as off its route', () => {
  const recording = recordingAlong([moving(5000)], { source: 'watch', meters: 5200 });

  expect(trimTo(recording, 750).meters).toBe(2600);
});

it('takes distance and steps off an indoor run in proportion to the time', () => {
  const recording = aRecording({ mode: 'indoor', meters: 5000, steps: 6410 });

  expect(trimTo(recording, 900)).toMatchObject({ meters: 2500, steps: 3205, activeSeconds: 900 });
});

it('forgets a ride that was cut off', () => {
  expect(trimTo(twoStretches({ rideMeters: 6000 }), 300).rideMeters).toBeUndefined();
});

it('remembers a ride that lies before the cut', () => {
  expect(trimTo(twoStretches({ rideMeters: 6000 }), 1050).rideMeters).toBe(6000);
});
