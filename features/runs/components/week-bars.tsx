import { RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { Canvas } from '@/components/ui/canvas';
import { Space } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { useLayoutWidth } from '../hooks/use-layout-width';
import type { Week } from '../utils/weekly-distance';

const CHART_HEIGHT = 72;
const EMPTY_BAR_HEIGHT = 3;
const BAR_GAP = 6;

type WeekBarsProps = {
  weeks: Week[];
  chosenIndex: number;
  /** What a screen reader says of the chosen week. */
  description: string;
  onChoose: (index: number) => void;
};

export function WeekBars({
  weeks,
  chosenIndex,
  description,
  onChoose,
}: WeekBarsProps): ReactElement {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const slotWidth = (width + BAR_GAP) / weeks.length;
  const mostMeters = Math.max(1, ...weeks.map((week) => week.meters));
  const barHeights = weeks.map((week) =>
    Math.max(EMPTY_BAR_HEIGHT, (week.meters / mostMeters) * CHART_HEIGHT),
  );

  function step({ nativeEvent }: AccessibilityActionEvent): void {
    const index = chosenIndex + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (weeks[index]) onChoose(index);
  }

  return (
    <View
      accessible
      // iOS gives `role="slider"` no adjustable trait.
      accessibilityRole="adjustable"
      aria-label="Distance by week"
      aria-valuetext={description}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={step}
      onLayout={onLayout}
      style={styles.chart}
    >
      <Canvas style={StyleSheet.absoluteFill}>
        {barHeights.map((height, index) => (
          <RoundedRect
            key={index}
            x={index * slotWidth}
            y={CHART_HEIGHT - height}
            width={Math.max(0, slotWidth - BAR_GAP)}
            height={height}
            r={Space.xs}
            color={index === chosenIndex ? colors.accent : colors.borderStrong}
          />
        ))}
      </Canvas>
      {weeks.map((week, index) => (
        <Pressable
          key={week.monday}
          aria-hidden
          tabIndex={-1}
          onPress={() => onChoose(index)}
          style={styles.slot}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, flexDirection: 'row' },
  slot: { flex: 1 },
});
