import type { Clock } from './types';

export function createClock(): Clock {
  return {
    now: () => Date.now(),
    monotonicNow: () => performance.now(),
    // `getTimezoneOffset` counts minutes west of UTC. A bare minus sign would make UTC itself -0.
    utcOffsetMinutes: (at) => 0 - new Date(at).getTimezoneOffset(),
  };
}
