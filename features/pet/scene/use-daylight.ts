import { localStart } from '@kilopaw/rules';
import { useSyncExternalStore } from 'react';

import { useDevice } from '@/hooks/use-services';

import { daylightAt, type Daylight } from './daylight';

const CHECK_INTERVAL_MS = 60_000;

export function useDaylight(): Daylight {
  const { clock, lifecycle } = useDevice();

  function subscribe(check: () => void): () => void {
    const timer = setInterval(check, CHECK_INTERVAL_MS);
    const stopListening = lifecycle.onChange(check);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }

  function daylightNow(): Daylight {
    const now = clock.now();
    const { hour } = localStart({
      startedAt: new Date(now).toISOString(),
      utcOffsetMinutes: clock.utcOffsetMinutes(now),
    });
    return daylightAt(hour);
  }

  return useSyncExternalStore(subscribe, daylightNow);
}
