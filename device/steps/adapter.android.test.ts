import { StepCounter } from '@/modules/step-counter';

import { createSteps } from './adapter';

jest.mock('expo-sensors', () => ({}));
jest.mock('@/modules/step-counter', () => ({
  StepCounter: {
    startAsync: jest.fn(),
    stopAsync: jest.fn(),
    getReadingsAsync: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));

const SINCE = 1_780_000_000_000;
const service = jest.mocked(StepCounter);

function serviceHasLogged(counters: number[], from = SINCE) {
  const readings = counters.map((counter, second) => ({ at: from + second * 1000, counter }));
  service.getReadingsAsync.mockResolvedValue(readings);
}

async function countAfterLiveReadings(counters: number[]) {
  const steps = createSteps();
  const listener = jest.fn();
  steps.onCount(listener);
  await steps.start(SINCE);
  for (const counter of counters) service.addListener.mock.lastCall?.[1]({ at: SINCE, counter });
  return listener.mock.lastCall[0];
}

it('counts from the first reading, not from when the phone started', async () => {
  serviceHasLogged([]);

  expect(await countAfterLiveReadings([62_400, 62_500])).toBe(100);
});

it('counts 350 when the counter reports 100, 200, 300, restarts and reports 50', async () => {
  serviceHasLogged([]);

  expect(await countAfterLiveReadings([0, 100, 200, 300, 50])).toBe(350);
});

it('carries on from what the service logged while the app was dead', async () => {
  serviceHasLogged([500, 2500]);

  expect(await countAfterLiveReadings([2910])).toBe(2410);
});

it('ignores readings left over from an earlier run', async () => {
  serviceHasLogged([500, 2500], SINCE - 60_000);

  expect(await countAfterLiveReadings([9000, 9010])).toBe(10);
});

it('looks up the count at an earlier moment', async () => {
  serviceHasLogged([500, 503, 506, 509]);

  expect(await createSteps().countBetween(SINCE, SINCE + 2000)).toBe(6);
});

it('stops the service', async () => {
  await createSteps().stop();

  expect(service.stopAsync).toHaveBeenCalled();
});
