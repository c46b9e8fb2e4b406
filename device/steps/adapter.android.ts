import { StepCounter } from '@/modules/step-counter';

import { askToShowRunNotification } from '../location/notification-permission';
import { stepsBetweenReadings, stepsInReadings } from './counter-readings';
import { motionAccess, requestMotionAccess } from './motion-access';
import type { Steps } from './types';

/** expo-sensors lets go of the sensor when the screen locks, so a service of our own holds it. */
export function createSteps(): Steps {
  let report: ((count: number) => void) | undefined;
  let subscription: { remove(): void } | undefined;

  return {
    access: motionAccess,
    async requestAccess() {
      const access = await requestMotionAccess();
      if (access === 'granted') await askToShowRunNotification();
      return access;
    },
    async start(since) {
      const readings = await StepCounter.getReadingsAsync();
      let count = stepsInReadings(readings, since, Infinity);
      let previous = readings.some(({ at }) => at >= since) ? readings.at(-1) : undefined;

      subscription?.remove();
      subscription = StepCounter.addListener('onReading', (reading) => {
        count += stepsBetweenReadings(previous ?? reading, reading);
        previous = reading;
        report?.(count);
      });
      await StepCounter.startAsync();
      report?.(count);
    },
    async stop() {
      subscription?.remove();
      subscription = undefined;
      await StepCounter.stopAsync();
    },
    async countBetween(since, until) {
      return stepsInReadings(await StepCounter.getReadingsAsync(), since, until);
    },
    onCount(listener) {
      report = listener;
    },
  };
}
