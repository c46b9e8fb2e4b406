import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from './use-theme';

/** The props of a `RefreshControl` that spins until `refresh` has finished. */
export function usePullToRefresh(refresh: (() => Promise<void>) | undefined): RefreshControlProps {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void refresh?.().finally(() => setRefreshing(false));
  }

  return {
    refreshing,
    onRefresh,
    tintColor: colors.textMuted,
    colors: [colors.text],
    progressBackgroundColor: colors.surfaceRaised,
  };
}
