import { measure, percentOff, repeat, SPEED_READINGS } from '../testing/measure-fixes';
import { fixesAlong, moving, standing, type Leg } from '../testing/routes';
import { stretchesOf } from './geometry';

function driving(minutes: number, kmPerHour: number): Leg {
  return { seconds: minutes * 60, metersPerSecond: kmPerHour / 3.6, headingDegrees: 90 };
}

const FROM_LIGHT_TO_LIGHT = [moving(16, 4), moving(240, 11), moving(16, 4), standing(35)];

describe.each(SPEED_READINGS)('with %s as the reported speed', (reportedSpeed) => {
  const options = { reportedSpeed, noiseMeters: 2 };

  it.each([
    ['15 minutes at 30 km/h', [driving(15, 30)]],
    ['10 minutes at 90 km/h and 15 minutes parked', [driving(10, 90), standing(900)]],
    ['stop-and-go traffic', [standing(20), ...repeat(12, FROM_LIGHT_TO_LIGHT)]],
  ])('measures 5 km within 100 m before %s', (_, ride) => {
    const { meters } = measure(fixesAlong([moving(5000), ...ride], options));

    expect(percentOff(meters, 5000)).toBeLessThan(2);
  });

  it.each([
    ['ten 100 m sprints at 9 m/s', 2000, repeat(10, [moving(100, 9), moving(100, 2.5)])],
    ['5 km at 2:50 /km', 5000, [moving(5000, 1000 / 170)]],
    ['five times 400 m in 52 s', 3000, repeat(5, [moving(400, 400 / 52), moving(200, 2)])],
  ])('credits %s', (_, trueMeters, legs) => {
    expect(percentOff(measure(fixesAlong(legs, options)).meters, trueMeters)).toBeLessThan(2);
  });
});

it('tells how far the ride went', () => {
  expect(measure(fixesAlong([moving(5000), driving(15, 30)])).rideMeters).toBe(7500);
});

it('credits the runs on both sides of a ride', () => {
  const fixes = fixesAlong([moving(2000), driving(5, 50), standing(20), moving(3000)]);

  expect(measure(fixes).meters).toBe(5000);
});

it('leaves one gap in the line for a ride', () => {
  const fixes = fixesAlong([moving(2000), driving(5, 90), standing(20), moving(3000)]);

  expect(stretchesOf(measure(fixes).route)).toHaveLength(2);
});

it('leaves out the slow way through a car park at both ends of a ride', () => {
  const ride = [standing(30), moving(120, 3), driving(5, 50), moving(120, 3), standing(30)];

  expect(measure(fixesAlong([moving(1000), ...ride])).meters).toBe(1000);
});

it('leaves out a crawl of a minute and a half at the end of a ride', () => {
  const fixes = fixesAlong([moving(1000), driving(5, 50), driving(1.5, 15)]);

  expect(measure(fixes).meters).toBe(1000);
});

it('leaves out a drive whose signal is lost, though it averages a running pace', () => {
  const unseen = { ...driving(10, 15), hasSignal: false };
  const ride = [moving(50, 10), unseen, moving(50, 10)];

  expect(measure(fixesAlong(ride)).meters).toBeLessThanOrEqual(100);
});

it('takes at most five minutes of sprints and standing rests for the drive that follows', () => {
  const sprints = repeat(20, [moving(100, 8), standing(90)]);

  const { meters } = measure(fixesAlong([...sprints, driving(5, 50)]));

  expect(meters).toBeGreaterThanOrEqual(1700);
});

it('does not take two GPS jumps for a ride', () => {
  const fixes = fixesAlong([moving(2000)]);
  fixes.slice(200, 220).forEach((fix) => (fix.lng += 0.01));

  expect(measure(fixes).rideMeters).toBe(0);
});
