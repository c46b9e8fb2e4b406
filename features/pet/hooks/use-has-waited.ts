import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Whether an animation's pause since mounting is over. With reduced motion there is no pause. */
export function useHasWaited(pauseMs: number): boolean {
  const isSkipped = useReducedMotion() || pauseMs === 0;
  const [isOver, setIsOver] = useState(false);

  useEffect(() => {
    if (isSkipped) return;
    const timer = setTimeout(() => setIsOver(true), pauseMs);
    return () => clearTimeout(timer);
  }, [isSkipped, pauseMs]);

  return isSkipped || isOver;
}
