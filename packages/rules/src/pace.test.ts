import { paceOf, runCyclesPerSecond } from './pace';

describe('runCyclesPerSecond', () => {
  it('falls in a straight line from 3:00 to 10:00 /km', () => {
    expect([180, 390, 600].map(runCyclesPerSecond)).toEqual([3, 2, 1]);
  });

  it('holds the 3:00 rate at any faster pace', () => {
    expect(runCyclesPerSecond(120)).toBe(3);
  });

  it('idles when slower than 10:00 /km', () => {
    expect(runCyclesPerSecond(601)).toBe(0);
  });

  it('idles with no pace', () => {
    expect(runCyclesPerSecond(null)).toBe(0);
  });
});

describe('paceOf', () => {
  it('gives seconds per kilometre', () => {
    expect(paceOf({ meters: 5000, activeSeconds: 1500 })).toBe(300);
  });

  it('has no pace for no distance', () => {
    expect(paceOf({ meters: 0, activeSeconds: 60 })).toBeNull();
  });
});
