import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Motion, Radius, Space, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type ProgressBarProps = {
  /** What the bar measures, for a screen reader. */
  label: string;
  fraction: number;
  /** Where the bar starts, if it should be seen filling. */
  fromFraction?: number;
  fillMs?: number;
  color?: ColorName;
  height?: number;
};

export function ProgressBar({
  label,
  fraction,
  fromFraction = fraction,
  fillMs = Motion.settleMs,
  color = 'accent',
  height = Space.sm,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const shown = useSharedValue(fromFraction);
  const width = useAnimatedStyle(() => ({ width: `${shown.get() * 100}%` }));

  useEffect(() => {
    shown.set(withTiming(fraction, { duration: fillMs }));
  }, [shown, fraction, fillMs]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      style={[styles.track, { height, backgroundColor: colors.track }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, width]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: Radius.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: Radius.pill },
});
