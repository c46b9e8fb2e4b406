import { FORM_METERS, sumOf } from '@kilopaw/rules';

import { generateTrainingLog } from './training-log';

it.each([1, 2, 3, 4, 5, 6, 7])('leaves the second pet room to grow on %i March', (dayOfMonth) => {
  const log = generateTrainingLog(new Date(2027, 2, dayOfMonth));

  const meters = sumOf(log, ({ recording }) => recording.meters);

  expect(meters).toBeLessThan(2 * FORM_METERS[3]);
});
