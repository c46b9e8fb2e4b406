import { gainsFromRuns, type Gains } from '@kilopaw/rules';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useAccount } from '@/features/account/hooks/use-account';
import type { RunView } from '@/features/account/store/account-view';

import type { FinishedRun } from '../store/recorder-types';
import { useRecorder } from './use-recorder';

type Summary = {
  /** Missing until a watch that recorded the run alone has sent it. */
  run: RunView | undefined;
  gains: Gains;
  isAwaitingWatch: boolean;
  done(): void;
};

export function useSummary({ runId, petId, formAtStart, hadWatch }: FinishedRun): Summary {
  const recorder = useRecorder();
  const account = useAccount();
  const run = account.runs.find(({ id }) => id === runId);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      void recorder.keep();
      return true;
    });
    return () => subscription.remove();
  }, [recorder]);

  return {
    run,
    gains: gainsFromRuns(account, [runId], petId ? { [petId]: formAtStart } : {}),
    isAwaitingWatch: hadWatch && !run?.recordedBy.includes('watch'),
    done: () => void recorder.keep(),
  };
}
