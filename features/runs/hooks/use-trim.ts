import { trimRecording, type Recording, type RoutePoint, type Run } from '@kilopaw/rules';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDeferredValue, useState } from 'react';

import { useSync } from '@/features/sync/hooks/use-sync';

import { trimEnds } from '../utils/trim-ends';

export type Trim = {
  /** Which of the possible ends is chosen, from 0 to `lastPosition`. */
  position: number;
  lastPosition: number;
  moveTo: (position: number) => void;
  /** The run as the server will leave it. */
  preview: Recording;
  save: UseMutationResult<unknown, Error, void>;
};

export function useTrim(run: Run, route: RoutePoint[] | undefined, onTrimmed: () => void): Trim {
  const sync = useSync();
  const ends = trimEnds(run, route);
  const lastPosition = ends.length - 1;
  const [position, moveTo] = useState(lastPosition);
  // Measuring a long route again must not hold up the slider.
  const previewPosition = useDeferredValue(position);

  function endAt(index: number): string {
    return new Date(ends[index] ?? run.endedAt).toISOString();
  }

  const save = useMutation({
    mutationFn: () => sync.change((api) => api.trimRun(run.id, endAt(position))),
    onSuccess: onTrimmed,
  });
  const preview = trimRecording({ ...run, route }, endAt(previewPosition));
  return { position, lastPosition, moveTo, preview, save };
}
