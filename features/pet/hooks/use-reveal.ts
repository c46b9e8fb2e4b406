import { useEffect } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useDevice } from '@/hooks/use-services';

import { useHasWaited } from './use-has-waited';

/** Turns true after the suspense, when the news is also felt, and said to a screen reader. */
export function useReveal(suspenseMs: number, news: string): boolean {
  const { haptics } = useDevice();
  const isRevealed = useHasWaited(suspenseMs);

  useAnnouncement(isRevealed ? news : undefined);
  useEffect(() => {
    if (isRevealed) haptics.play('success');
  }, [isRevealed, haptics]);

  return isRevealed;
}
