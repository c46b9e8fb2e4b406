import { DEFAULT_STRIDE_METERS, metersForSteps } from './stride';

it('rounds 6,410 steps at the default stride to 5,000 m', () => {
  expect(metersForSteps(6410, DEFAULT_STRIDE_METERS)).toBe(5000);
});
