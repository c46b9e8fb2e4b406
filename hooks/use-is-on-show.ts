import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useDevice } from './use-services';

/** Whether the runner can see this screen: it is the one in front, and so is the app. */
export function useIsOnShow(): boolean {
  const { lifecycle } = useDevice();
  const isForeground = useSyncExternalStore(lifecycle.onChange, lifecycle.isForeground);
  const isFocused = useIsFocused();

  return isForeground && isFocused;
}
