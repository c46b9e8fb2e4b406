import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Radius } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** The ground that a route is drawn on. It also holds the route's place while it loads. */
export function RouteFrame({ height, ...view }: ViewProps & { height: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      {...view}
      style={[styles.frame, { minHeight: height, backgroundColor: colors.surfaceRaised }]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: Radius.card, overflow: 'hidden', justifyContent: 'center' },
});
