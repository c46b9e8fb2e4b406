import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Radius, Size } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';

type IconButtonProps = {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, disabled }: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.circle, { backgroundColor: colors.surfaceRaised }]}
    >
      <Icon icon={icon} color={disabled ? 'faint' : 'text'} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: Size.target,
    height: Size.target,
    borderRadius: Radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
