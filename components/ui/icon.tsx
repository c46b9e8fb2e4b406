import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Size, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type IconProps = { icon: LucideIcon; size?: number; color?: ColorName };

export function Icon({ icon: Glyph, size = Size.icon, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={Size.iconStroke} />
    </View>
  );
}
