import { FORM_METERS, sumOf } from '@kilopaw/rules';

import { generateTrainingLog } from './training-log';

// The log follows the weekdays, so its length depends on the day when it is seeded.
describe.each([1, 2, 3, 4, 5, 6, 7])('seeded on %i March', (dayOfMonth) => {
  const log = generateTrainingLog(new Date(2027, 2, dayOfMonth));
  const meters = sumOf(log, ({ recording }) => recording.meters);

  it('is long enough for the second pet to reach its second form', () => {
    const longestRun = Math.max(...log.map(({ recording }) => recording.meters));
    // One run is a duplicate, and another takes the first pet past its last form.
    const leftForSecondPet = meters - FORM_METERS[3] - 2 * longestRun;

    expect(leftForSecondPet).toBeGreaterThan(FORM_METERS[2]);
  });

  it('leaves the second pet room to grow', () => {
    expect(meters).toBeLessThan(2 * FORM_METERS[3]);
  });
});
