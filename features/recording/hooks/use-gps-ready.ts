import { useEffect, useState } from 'react';

import { useDevice } from '@/hooks/use-services';

import { isGoodFix, SILENT_AFTER_MS } from '../store/live-run';

/** Warms the GPS up before Go, and tells when it is good enough for the first metres to count. */
export function useGpsReady(): boolean {
  const { location, clock } = useDevice();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const preview = location
      // The first fix can be a remembered one from somewhere else.
      .preview((fix) => setIsReady(isGoodFix(fix) && clock.now() - fix.t <= SILENT_AFTER_MS))
      .catch(() => setIsReady(false));
    return () => void preview.then((stop) => stop?.());
  }, [location, clock]);

  return isReady;
}
