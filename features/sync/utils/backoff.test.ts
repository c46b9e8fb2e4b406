import { backoffMs } from './backoff';

it('doubles from one second up to thirty', () => {
  const delays = [1, 2, 3, 4, 5, 6, 2000].map((failureCount) => backoffMs(failureCount, 0));

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('lets jitter take off up to half', () => {
  expect(backoffMs(6, 1)).toBe(15_000);
});
