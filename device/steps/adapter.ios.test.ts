import { Pedometer } from 'expo-sensors';

import { createSteps } from './adapter';

jest.mock('expo-sensors', () => ({
  Pedometer: { getStepCountAsync: jest.fn(), watchStepCount: jest.fn() },
}));

const pedometer = jest.mocked(Pedometer);
const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  pedometer.watchStepCount.mockReturnValue(subscription);
  pedometer.getStepCountAsync.mockResolvedValue({ steps: 2000 });
});

it('adds live steps to those taken while the app was dead', async () => {
  const steps = createSteps();
  const listener = jest.fn();
  steps.onCount(listener);
  await steps.start(Date.now() - 600_000);

  pedometer.watchStepCount.mock.lastCall?.[0]({ steps: 410 });

  expect(listener).toHaveBeenLastCalledWith(2410);
});

it('replaces its subscription when started again', async () => {
  const steps = createSteps();

  await steps.start(0);
  await steps.start(0);

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

it('looks up past steps in the phone’s history', async () => {
  await createSteps().countBetween(1000, 5000);

  expect(pedometer.getStepCountAsync).toHaveBeenCalledWith(new Date(1000), new Date(5000));
});

it('counts none, where the library would throw, once the clock is set back past the start', async () => {
  expect(await createSteps().countBetween(5000, 1000)).toBe(0);
});
