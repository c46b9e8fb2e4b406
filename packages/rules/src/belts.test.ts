import { beltProgress } from './belts';

describe('beltProgress', () => {
  it.each([
    [25, 'white', 'yellow'],
    [100, 'yellow', 'orange'],
    [250, 'orange', 'green'],
    [500, 'green', 'blue'],
    [1000, 'blue', 'purple'],
    [2000, 'purple', 'brown'],
    [3500, 'brown', 'red'],
    [5000, 'red', 'black'],
  ])('turns at %i km from %s to %s', (km, before, after) => {
    const belts = [km * 1000 - 1, km * 1000].map((meters) => beltProgress(meters).belt.code);

    expect(belts).toEqual([before, after]);
  });

  it('measures the way to the next belt', () => {
    expect(beltProgress(40_000)).toMatchObject({ fraction: 0.2, next: { metersLeft: 60_000 } });
  });

  it('has no belt after black', () => {
    expect(beltProgress(9_000_000).next).toBeUndefined();
  });
});
