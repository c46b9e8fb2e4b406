import { useEffect } from 'react';

import { useIsOnShow } from '@/hooks/use-is-on-show';
import { useDevice } from '@/hooks/use-services';

import type { LiveRun } from '../store/recorder-types';
import { useRecorder, useRecorderState } from './use-recorder';

// Several times a second, or the timer would now and then be seen to skip a second.
const TICK_MS = 250;

/** Null for the moment between Stop and the screen leaving. */
export function useLiveRun(): LiveRun | null {
  const { keepAwake } = useDevice();
  const recorder = useRecorder();
  const live = useRecorderState((state) => state.live);
  const isOnShow = useIsOnShow();
  const isIndoor = live?.mode === 'indoor';

  useEffect(() => {
    if (!isOnShow) return undefined;
    recorder.tick();
    const timer = setInterval(recorder.tick, TICK_MS);
    return () => clearInterval(timer);
  }, [isOnShow, recorder]);

  // Without GPS to keep it running, iOS suspends a locked app, which silences its cues.
  useEffect(() => (isIndoor ? keepAwake.hold() : undefined), [isIndoor, keepAwake]);

  return live;
}
