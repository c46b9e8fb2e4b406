import { useReducedMotion } from 'react-native-reanimated';

import { useHasElapsed } from '@/hooks/use-has-elapsed';

/** Whether an animation's pause since mounting is over. With reduced motion there is no pause. */
export function useHasWaited(pauseMs: number): boolean {
  const isMotionReduced = useReducedMotion();
  return useHasElapsed(isMotionReduced ? 0 : pauseMs);
}
