import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { MaxTextScale, Typography, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
};

// As in the system's own apps, type that is already large grows less than body text does.
const LARGE_FONT_SIZE = 24;

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const type = Typography[variant];
  // A set line height never shrinks. If rounding leaves its box a hair short, iOS finds that no
  // size fits and draws the text at 4 points.
  const lineHeight = props.adjustsFontSizeToFit ? undefined : type.lineHeight;
  return (
    <NativeText
      maxFontSizeMultiplier={
        type.fontSize >= LARGE_FONT_SIZE ? MaxTextScale.large : MaxTextScale.body
      }
      style={[{ ...type, lineHeight, color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
