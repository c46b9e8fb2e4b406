import { formatCount, formatCountOf } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Space } from '@/constants/theme';

import { GemIcon } from './gem-icon';

const GEM_POINTS = 24;
const COMPACT_GEM_POINTS = 18;

type GemCountProps = {
  gems: number;
  /** For a price in a row. */
  compact?: boolean;
};

export function GemCount({ gems, compact = false }: GemCountProps): ReactElement {
  return (
    <View accessible role="img" aria-label={formatCountOf(gems, 'gem')} style={styles.count}>
      <GemIcon size={compact ? COMPACT_GEM_POINTS : GEM_POINTS} />
      <Text variant={compact ? 'figureSmall' : 'figure'}>{formatCount(gems)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', gap: Space.xs },
});
