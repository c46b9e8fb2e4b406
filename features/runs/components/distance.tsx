import { distanceFigure, type Units } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { Typography, type ColorName } from '@/constants/theme';

type DistanceProps = { meters: number; units: Units; color?: ColorName };

export function Distance({ meters, units, color }: DistanceProps): ReactElement {
  return (
    <Text variant="figure" color={color}>
      {distanceFigure(meters, units)}
      <Text variant="caption" color="textMuted" style={styles.unit}>
        {` ${units}`}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  // A nested text with a smaller line height would set it for the whole line on Android.
  unit: { lineHeight: Typography.figure.lineHeight },
});
