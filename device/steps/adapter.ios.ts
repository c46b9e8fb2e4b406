import { Pedometer } from 'expo-sensors';

import { motionAccess, requestMotionAccess } from './motion-access';
import type { Steps } from './types';

/** iOS counts steps all the time and keeps seven days of them, so nothing has to stay awake. */
export function createSteps(): Steps {
  let report: ((count: number) => void) | undefined;
  let subscription: Pedometer.Subscription | undefined;

  return {
    access: motionAccess,
    requestAccess: requestMotionAccess,
    async start(since) {
      const earlierSteps = await countBetween(since, Date.now());
      // A subscription counts from zero only when it is the sole one.
      subscription?.remove();
      subscription = Pedometer.watchStepCount(({ steps }) => report?.(earlierSteps + steps));
    },
    async stop() {
      subscription?.remove();
      subscription = undefined;
    },
    countBetween,
    onCount(listener) {
      report = listener;
    },
  };
}

async function countBetween(since: number, until: number): Promise<number> {
  if (until <= since) return 0;
  const { steps } = await Pedometer.getStepCountAsync(new Date(since), new Date(until));
  return steps;
}
