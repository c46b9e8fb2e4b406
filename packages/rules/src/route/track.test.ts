import { aRecording } from '../testing/builders';
import { SPEED_READINGS } from '../testing/measure-fixes';
import { fixesAlong, moving, ROUTE_STARTED_AT, standing } from '../testing/routes';
import type { Fix } from '../types';
import { stretchesOf } from './geometry';
import { factsOfRecording } from './recording-facts';
import { createTrack } from './track';

function at(seconds: number) {
  return ROUTE_STARTED_AT + seconds * 1000;
}

function trackOf(fixes: Fix[], batchSize = 1) {
  const track = createTrack(ROUTE_STARTED_AT);
  for (let index = 0; index < fixes.length; index += batchSize) {
    track.addFixes(fixes.slice(index, index + batchSize));
  }
  return track;
}

it('gives the same route for single fixes as for 60 s batches', () => {
  const fixes = fixesAlong([moving(5000)], { noiseMeters: 2 });

  expect(trackOf(fixes, 60).route()).toEqual(trackOf(fixes).route());
});

it('ignores a fix that arrives after later ones', () => {
  const fixes = fixesAlong([moving(1000)]);

  expect(trackOf([...fixes, fixes[297]]).meters()).toBe(1000);
});

it('agrees with the server to the metre on a noisy 20 km run', () => {
  const track = trackOf(fixesAlong([moving(20_000)], { noiseMeters: 3 }));

  const measuredByServer = factsOfRecording(aRecording({ meters: 99_000, route: track.route() }));

  expect(measuredByServer.meters).toBe(track.meters());
});

it('never steps back on a noisy run with stops', () => {
  const track = createTrack(ROUTE_STARTED_AT);
  const fixes = fixesAlong([moving(1000), standing(90), moving(1000, 3, 180)], { noiseMeters: 3 });

  const shown = fixes.map((fix) => {
    track.addFixes([fix]);
    return track.meters();
  });

  expect(shown).toEqual([...shown].sort((a, b) => a - b));
});

describe('a pause', () => {
  /** 1 km, then 500 m while paused, then 1 km. */
  function pausedInTheMiddle() {
    const track = createTrack(ROUTE_STARTED_AT);
    track.pause(at(300));
    track.resume(at(450));
    track.addFixes(fixesAlong([moving(2500)]));
    return track;
  }

  it('leaves out the way covered during it', () => {
    expect(pausedInTheMiddle().meters()).toBe(2000);
  });

  it('leaves a gap in the line', () => {
    expect(stretchesOf(pausedInTheMiddle().route())).toHaveLength(2);
  });

  it('takes back distance when it is reported late', () => {
    const track = trackOf(fixesAlong([moving(1200)]));

    track.pause(at(300));

    expect(track.meters()).toBe(1000);
  });

  it('takes back no more than it must from a noisy line', () => {
    const fixes = fixesAlong([moving(1000)], { noiseMeters: 3 });
    const track = trackOf(fixes);

    track.pause(at(298));

    expect(track.meters()).toBeGreaterThanOrEqual(trackOf(fixes.slice(0, 299)).meters());
  });

  it('does not turn a drive during it into a ride', () => {
    const track = createTrack(ROUTE_STARTED_AT);
    track.pause(at(300));
    track.resume(at(600));

    track.addFixes(fixesAlong([moving(1000), moving(6000, 20), moving(1000)]));

    expect([track.meters(), track.rideMeters()]).toEqual([2000, 0]);
  });
});

describe.each(SPEED_READINGS)('with %s as the reported speed', (reportedSpeed) => {
  const options = { reportedSpeed, noiseMeters: 1 };

  it('gives the pace of the last ten seconds', () => {
    const track = trackOf(fixesAlong([moving(300, 3), moving(60, 4)], { reportedSpeed }));

    expect(track.currentPace(at(115))).toBeCloseTo(250, -0.5);
  });

  it('senses running', () => {
    expect(trackOf(fixesAlong([moving(300, 3)], options)).motion(at(100))).toBe('moving');
  });

  it('senses a stop', () => {
    const track = trackOf(fixesAlong([moving(300, 3), standing(15)], options));

    expect(track.motion(at(115))).toBe('still');
  });

  it('senses the runner setting off while paused', () => {
    const track = createTrack(ROUTE_STARTED_AT);
    track.pause(at(110));

    track.addFixes(fixesAlong([moving(300, 3), standing(60), moving(15, 3)], options));

    expect(track.motion(at(165))).toBe('moving');
  });
});

it('does not take one report of no speed for a stop', () => {
  const track = trackOf(fixesAlong([moving(150, 1.5), standing(1)]));

  expect(track.motion(at(101))).toBe('moving');
});

it('does not take shuffling about at a stop for setting off', () => {
  const legs = [moving(300, 3), standing(30), moving(8, 0.4)];

  expect(trackOf(fixesAlong(legs, { reportedSpeed: 'none' })).motion(at(150))).toBe('still');
});

it('does not know the motion when the signal is weak', () => {
  expect(trackOf(fixesAlong([standing(30)], { acc: 40 })).motion(at(30))).toBe('unknown');
});

it('does not know the motion when the signal is lost', () => {
  expect(trackOf(fixesAlong([standing(30)])).motion(at(45))).toBe('unknown');
});

it('gives no pace while standing', () => {
  const track = trackOf(fixesAlong([moving(300, 3), standing(15)]));

  expect(track.currentPace(at(115))).toBeNull();
});

it('gives no pace in a vehicle', () => {
  expect(trackOf(fixesAlong([moving(2000, 10)])).currentPace(at(200))).toBeNull();
});
