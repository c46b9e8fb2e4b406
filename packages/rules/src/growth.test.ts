import { canAdopt, formAfter, growthOf } from './growth';

describe('formAfter', () => {
  it.each([
    [49_999, 1],
    [50_000, 2],
    [199_999, 2],
    [200_000, 3],
  ])('at %i m is form %i', (meters, form) => {
    expect(formAfter(meters, 1)).toBe(form);
  });

  it('never lowers a form', () => {
    expect(formAfter(0, 2)).toBe(2);
  });
});

describe('growthOf', () => {
  it('measures the bar within the current stage', () => {
    expect(growthOf({ form: 2, meters: 125_000 })).toEqual({
      fraction: 0.5,
      next: { form: 3, metersLeft: 75_000 },
    });
  });

  it('shows an empty bar for a pet with less distance than its form took', () => {
    expect(growthOf({ form: 2, meters: 40_000 }).fraction).toBe(0);
  });

  it('is full, with no next form, for a grown pet', () => {
    expect(growthOf({ form: 3, meters: 200_000 })).toEqual({ fraction: 1 });
  });
});

describe('canAdopt', () => {
  it('allows the first pet', () => {
    expect(canAdopt([])).toBe(true);
  });

  it('allows another once every pet is grown', () => {
    expect(canAdopt([{ form: 3 }, { form: 3 }])).toBe(true);
  });

  it('refuses while any pet is still growing', () => {
    expect(canAdopt([{ form: 3 }, { form: 2 }])).toBe(false);
  });
});
