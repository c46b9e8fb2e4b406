import {
  distanceFigure,
  formatDuration,
  paceFigure,
  runCyclesPerSecond,
  type Units,
} from '@kilopaw/rules';

import {
  CELEBRATE_CYCLES_PER_SECOND,
  CLIPS,
  FOOT_LINE,
  FRAME_SIZE,
  IDLE_CYCLES_PER_SECOND,
  SHEET_COLUMNS,
  type Clip,
} from '@/features/pet/sprite/sheet-layout';

import cases from './display-cases.json';

function played(clip: Clip, cyclesPerSecond: number) {
  return { ...clip, framesPerSecond: cyclesPerSecond * clip.frameCount };
}

function motionAt(secondsPerKm: number | null) {
  const cycles = runCyclesPerSecond(secondsPerKm);
  return cycles > 0 ? played(CLIPS.run, cycles) : played(CLIPS.idle, IDLE_CYCLES_PER_SECOND);
}

// The Swift and Kotlin tests read the same cases, so a change on the phone fails here first.
describe('the phone, like both watches,', () => {
  it.each(cases.distances)('writes $meters m as $text $units', ({ meters, units, text }) => {
    expect(distanceFigure(Math.round(meters), units as Units)).toBe(text);
  });

  it.each(cases.durations)('writes $seconds s as $text', ({ seconds, text }) => {
    expect(formatDuration(seconds)).toBe(text);
  });

  it.each(cases.paces)('writes $secondsPerKm s/km as $text', ({ secondsPerKm, units, text }) => {
    expect(paceFigure(secondsPerKm ?? null, units as Units)).toBe(text);
  });

  it.each(cases.motions)(
    'moves the pet to match $secondsPerKm s/km',
    ({ secondsPerKm, ...motion }) => {
      expect(motionAt(secondsPerKm ?? null)).toEqual(motion);
    },
  );

  it('celebrates with the same frames', () => {
    expect(played(CLIPS.celebrate, CELEBRATE_CYCLES_PER_SECOND)).toEqual(cases.celebration);
  });

  it('cuts a sheet into the same frames', () => {
    expect({ frameSize: FRAME_SIZE, footLine: FOOT_LINE, columns: SHEET_COLUMNS }).toEqual(
      cases.sheet,
    );
  });
});
