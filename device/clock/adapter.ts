import type { Clock } from './types';

export function createClock(): Clock {
  return {
    now: () => Date.now(),
    monotonicNow: () => performance.now(),
    // `getTimezoneOffset` counts minutes west of UTC.
    utcOffsetMinutes: (at) => 0 - new Date(at).getTimezoneOffset(),
  };
}
