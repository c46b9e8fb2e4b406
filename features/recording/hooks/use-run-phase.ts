import type { RecorderState } from '../store/recorder-types';
import { useRecorderState } from './use-recorder';

type RunPhase = 'loading' | 'idle' | 'live' | 'summary';

export function useRunPhase(): RunPhase {
  return useRecorderState(phaseOf);
}

function phaseOf({ isLoading, live, finished }: RecorderState): RunPhase {
  if (isLoading) return 'loading';
  if (live) return 'live';
  return finished ? 'summary' : 'idle';
}
