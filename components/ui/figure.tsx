import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Space, Typography, type TextVariant } from '@/constants/theme';

import { Text } from './text';

const VARIANTS = {
  regular: { value: 'figure', unit: 'caption' },
  large: { value: 'figureLarge', unit: 'body' },
  hero: { value: 'figureHero', unit: 'heading' },
} satisfies Record<string, { value: TextVariant; unit: TextVariant }>;

// Text that shrinks to fit has its font's own line height, which margins trim to the theme's.
const MONO_LINE_HEIGHT_EMS = 1.32;

type FigureProps = {
  label: string;
  value: string;
  unit?: string;
  size?: keyof typeof VARIANTS;
  /** Sizes the number to suit the screen, in place of the phone's text size. */
  scale?: number;
  centered?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A number over its label. A screen reader says it as one phrase: "Distance 5.20 km". */
export function Figure({
  label,
  value,
  unit,
  size = 'regular',
  scale,
  centered,
  style,
}: FigureProps): ReactElement {
  const variants = VARIANTS[size];
  const { fontSize, lineHeight } = Typography[variants.value];
  const excessHeight = fontSize * MONO_LINE_HEIGHT_EMS - lineHeight;
  const factor = scale ?? 1;
  const scaled = { fontSize: fontSize * factor, marginVertical: (-excessHeight * factor) / 2 };
  return (
    <View
      accessible
      aria-label={`${label} ${value} ${unit ?? ''}`.trim()}
      style={[centered && styles.centered, style]}
    >
      <View style={styles.amount}>
        <Text
          variant={variants.value}
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={scale === undefined}
          style={[styles.value, scaled]}
        >
          {value}
        </Text>
        {unit !== undefined && (
          <Text variant={variants.unit} color="textMuted">
            {unit}
          </Text>
        )}
      </View>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  amount: { maxWidth: '100%', flexDirection: 'row', alignItems: 'baseline', gap: Space.xs },
  value: { flexShrink: 1 },
});
