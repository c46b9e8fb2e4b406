import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Size, Space } from '@/constants/theme';

import { Icon } from './icon';
import { Text } from './text';

type SectionProps = {
  icon: LucideIcon;
  title: string;
  right?: ReactNode;
  /** Usually a `Card`. */
  children: ReactNode;
};

export function Section({ icon, title, right, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Icon icon={icon} size={Size.iconSmall} />
        <Text variant="label" role="heading" style={styles.title}>
          {title}
        </Text>
        {right}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: Space.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.sm,
    paddingHorizontal: Space.xs,
  },
  title: { flex: 1 },
});
