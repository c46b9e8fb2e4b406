import { useEffect } from 'react';
import {
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { useIsOnShow } from '@/hooks/use-is-on-show';

/**
 * Counts an animation's cycles on the UI thread. A new rate carries on from the same point, and
 * the count stands still while nobody can see it or motion is reduced.
 */
export function useCycles(cyclesPerSecond: number): SharedValue<number> {
  const isOnShow = useIsOnShow();
  const isMotionReduced = useReducedMotion();
  const isPlaying = isOnShow && !isMotionReduced && cyclesPerSecond > 0;

  const cycles = useSharedValue(0);
  const rate = useSharedValue(cyclesPerSecond);
  const frames = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const seconds = (timeSincePreviousFrame ?? 0) / 1000;
    cycles.set(cycles.get() + seconds * rate.get());
  }, false);

  useEffect(() => rate.set(cyclesPerSecond), [rate, cyclesPerSecond]);
  useEffect(() => frames.setActive(isPlaying), [frames, isPlaying]);

  return cycles;
}
