import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Space } from '@/constants/theme';

import { IconButton } from './icon-button';
import { Text } from './text';

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  right?: ReactNode;
};

export function ScreenHeader({ title, subtitle, onBack, right }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
      <View style={styles.words}>
        <Text variant={onBack ? 'heading' : 'title'} role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant={onBack ? 'caption' : 'body'} color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: Space.md },
  words: { flex: 1, gap: Space.xxs },
});
