import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, Space, Tones, Typography, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';

type NoticeProps = {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  /** Compact buttons for what to do next. */
  children?: ReactNode;
};

export function Notice({
  tone = 'neutral',
  icon,
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { color, ground } = Tones[tone];
  const isProblem = tone === 'warning' || tone === 'danger';
  const usualIcon = isProblem ? CircleAlert : Info;
  useAnnouncement(isProblem ? (title ?? message) : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[ground] }]}>
      <Icon icon={icon ?? usualIcon} size={Typography.caption.lineHeight} color={color} />
      <View style={styles.words}>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant="caption">{message}</Text>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: Space.md, padding: Space.md, borderRadius: Radius.card },
  words: { flex: 1, gap: Space.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: Space.sm, paddingTop: Space.sm },
});
