import { formatCountOf, type Gains } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GemIcon } from '@/components/pixel/gem-icon';
import { Tag } from '@/components/ui/tag';
import { Space, Typography } from '@/constants/theme';

import { milestonesIn } from '../store/arrival-words';

export function GainTags({ gains }: { gains: Gains }): ReactElement {
  return (
    <View style={styles.tags}>
      <Tag
        left={<GemIcon size={Typography.tag.fontSize} />}
        label={`+${formatCountOf(gains.gems, 'gem')}`}
      />
      {milestonesIn(gains).map((milestone) => (
        <Tag key={milestone} tone="accent" label={milestone} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: Space.xs },
});
