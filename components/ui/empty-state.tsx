import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Size, Space } from '@/constants/theme';

import { Icon } from './icon';
import { Text } from './text';

type EmptyStateProps = {
  icon?: LucideIcon;
  /** A picture in place of the icon. */
  picture?: ReactNode;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
};

export function EmptyState({
  icon,
  picture,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      {picture}
      {icon && <Icon icon={icon} size={Size.iconHero} color="textMuted" />}
      <View style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Space.lg,
    padding: Space.xl,
  },
  words: { gap: Space.xs },
});
