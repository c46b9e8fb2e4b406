import { useEffect, useState } from 'react';

/** Whether that much time has passed since mounting. */
export function useHasElapsed(delayMs: number): boolean {
  const [isOver, setIsOver] = useState(false);

  useEffect(() => {
    if (delayMs === 0) return undefined;
    const timer = setTimeout(() => setIsOver(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);

  return delayMs === 0 || isOver;
}
