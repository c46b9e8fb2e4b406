import { localTime } from '@kilopaw/rules';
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
    return daylightAt(localTime(now, clock.utcOffsetMinutes(now)).hour);
  }

  return useSyncExternalStore(subscribe, daylightNow);
}
