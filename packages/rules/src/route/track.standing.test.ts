import { measure, percentOff, repeat, SEEDS, SPEED_READINGS } from '../testing/measure-fixes';
import { fixesAlong, moving, standing } from '../testing/routes';

describe.each(SPEED_READINGS)('with %s as the reported speed', (reportedSpeed) => {
  it('adds nothing in ten minutes of standing with 3 m of noise', () => {
    const fixes = fixesAlong([standing(600)], { reportedSpeed, noiseMeters: 3 });

    expect(measure(fixes).meters).toBe(0);
  });

  it.each(SEEDS)('adds nothing in ten minutes of standing with 3 m of drift (seed %i)', (seed) => {
    const options = { reportedSpeed, noiseMeters: 3, driftSeconds: 30, seed };

    expect(measure(fixesAlong([standing(600)], options)).meters).toBe(0);
  });

  it('keeps the way up to a stop when fixes come every 15 s', () => {
    const fixes = fixesAlong([moving(520, 2), standing(60)], { reportedSpeed });

    expect(measure(fixes.filter((_, second) => second % 15 === 0)).meters).toBe(520);
  });
});

describe('standing', () => {
  it.each(SEEDS)('adds under 5 m at a traffic light with 3 m of noise (seed %i)', (seed) => {
    const options = { noiseMeters: 3, seed };
    const before = measure(fixesAlong([moving(1000)], options));

    const after = measure(fixesAlong([moving(1000), standing(180)], options));

    expect(after.meters - before.meters).toBeLessThan(5);
  });

  it('leaves out a drift of 60 m and back while the phone reports standing', () => {
    const drift = [moving(60, 2, 0), moving(60, 1, 180)];

    expect(measure(fixesAlong(drift, { reportedSpeed: 'zero' })).meters).toBe(0);
  });

  it('is not ended by one stray report of movement', () => {
    const fixes = fixesAlong([standing(60), moving(60, 2)], { reportedSpeed: 'zero' });
    fixes[80].speed = 1;

    expect(measure(fixes).meters).toBe(0);
  });

  it('is ended by fixes that come only once a minute', () => {
    const fixes = fixesAlong([standing(120), moving(5000)]);

    expect(measure(fixes.filter((_, second) => second % 60 === 0)).meters).toBe(5000);
  });

  it('keeps a turn during which the phone briefly reports no speed', () => {
    const fixes = fixesAlong([moving(500, 2, 0), moving(500, 2, 180)]);
    fixes.slice(235, 265).forEach((fix) => (fix.speed = 0));

    expect(measure(fixes).meters).toBe(1000);
  });
});

describe('setting off', () => {
  it.each([
    ['true', 10],
    ['none', 30],
    ['zero', 110],
  ] as const)('with %s as the reported speed shows by %i m', (reportedSpeed, meters) => {
    expect(measure(fixesAlong([moving(meters)], { reportedSpeed })).meters).toBe(meters);
  });

  it('is noticed in circles so tight that the phone reports almost no speed', () => {
    const circle = Array.from({ length: 24 }, (_, index) => moving(1.25, 1.25, index * 15));
    const fixes = fixesAlong(repeat(10, circle)).map((fix) => ({ ...fix, speed: 0.2 }));

    expect(percentOff(measure(fixes).meters, 300)).toBeLessThan(1);
  });

  it('believes a speed that was stuck at 0 once it works again', () => {
    const fixes = fixesAlong([moving(500), moving(500), standing(60), moving(60, 1)]);
    [...fixes.slice(0, 150), ...fixes.slice(301)].forEach((fix) => (fix.speed = 0));

    expect(measure(fixes).meters).toBe(1000);
  });
});
