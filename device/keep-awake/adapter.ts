import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from './types';

const TAG = 'run';

export function createKeepAwake(): KeepAwake {
  return {
    hold() {
      activateKeepAwakeAsync(TAG).catch(warn);
      return () => void deactivateKeepAwake(TAG).catch(warn);
    },
  };
}

// Android refuses both calls once its activity is gone, when there is no screen to keep on.
function warn(error: unknown): void {
  console.warn('The screen lock could not be changed.', error);
}
