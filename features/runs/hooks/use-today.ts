import { localTime } from '@kilopaw/rules';
import { useSyncExternalStore } from 'react';

import { useDevice } from '@/hooks/use-services';

/** Today's day number on this phone. Tabs stay mounted for days, so it is read again on return. */
export function useToday(): number {
  const { clock, lifecycle } = useDevice();

  function readToday(): number {
    const now = clock.now();
    return localTime(now, clock.utcOffsetMinutes(now)).dayNumber;
  }

  return useSyncExternalStore(lifecycle.onChange, readToday);
}
