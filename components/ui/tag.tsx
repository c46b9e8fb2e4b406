import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, Space, Tones, Typography, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';

type TagProps = { label: string; tone?: Tone; icon?: LucideIcon; left?: ReactNode };

export function Tag({ label, tone = 'neutral', icon, left }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { color, ground } = Tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[ground] }]}>
      {left}
      {icon && <Icon icon={icon} size={Typography.tag.fontSize} color={color} />}
      <Text variant="tag" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.xs,
    paddingHorizontal: Space.sm,
    paddingVertical: Space.xs,
    borderRadius: Radius.pill,
  },
  label: { flexShrink: 1 },
});
