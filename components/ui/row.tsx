import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Size, Space, type ColorName } from '@/constants/theme';

import { Icon } from './icon';
import { Text } from './text';

type RowProps = Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> & {
  label: string;
  labelColor?: ColorName;
  description?: string;
  /** A short current value, shown at the right. */
  value?: string;
  left?: ReactNode;
  /** Takes the place of the chevron. */
  right?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
};

export function Row({
  label,
  labelColor = 'text',
  description,
  value,
  left,
  right,
  onPress,
  disabled = false,
  ...accessibility
}: RowProps): ReactElement {
  const chevron = onPress && <Icon icon={ChevronRight} size={Size.iconSmall} color="textMuted" />;
  const content = (
    <View style={styles.row}>
      {left}
      <View style={styles.words}>
        <Text color={disabled ? 'textMuted' : labelColor}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="figureSmall" color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {right ?? chevron}
    </View>
  );

  if (!onPress) return content;
  return (
    <TouchableRipple role="button" disabled={disabled} onPress={onPress} {...accessibility}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: Size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.md,
    paddingHorizontal: Space.lg,
    paddingVertical: Space.md,
  },
  words: { flex: 1, gap: Space.xxs },
  value: { maxWidth: '50%' },
});
