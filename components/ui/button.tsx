import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { MaxTextScale, Radius, Size, Space, Typography, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';

type Variant = 'primary' | 'secondary' | 'quiet' | 'danger';
type Look = { mode: 'contained' | 'outlined' | 'text'; text: ColorName; ground?: ColorName };

const LOOKS: Record<Variant, Look> = {
  primary: { mode: 'contained', text: 'onInk', ground: 'ink' },
  secondary: { mode: 'outlined', text: 'text' },
  quiet: { mode: 'text', text: 'textMuted' },
  danger: { mode: 'contained', text: 'onInk', ground: 'danger' },
};

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  /** A smaller pill, for a row or a notice. */
  compact?: boolean;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  compact = false,
  icon,
  loading = false,
  disabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const look = LOOKS[variant];
  const iconColor = disabled ? 'textMuted' : look.text;

  function press(): void {
    if (!loading) onPress();
  }

  return (
    <PaperButton
      mode={look.mode}
      buttonColor={look.ground && colors[look.ground]}
      textColor={colors[look.text]}
      icon={
        icon &&
        (() => <Icon icon={icon} size={compact ? Size.iconSmall : Size.icon} color={iconColor} />)
      }
      loading={loading}
      disabled={disabled}
      onPress={press}
      accessibilityLabel={ariaLabel}
      maxFontSizeMultiplier={MaxTextScale.button}
      style={[styles.pill, style]}
      contentStyle={compact ? styles.compactContent : styles.content}
      labelStyle={compact ? Typography.label : Typography.button}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  // Paper gives a border only to the outlined variant, which would make that one taller.
  pill: { borderRadius: Radius.pill, borderWidth: Size.outline },
  content: { minHeight: Size.button - 2 * Size.outline, paddingHorizontal: Space.xs },
  compactContent: { minHeight: Size.target },
});
