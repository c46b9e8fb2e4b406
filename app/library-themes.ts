import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { Colors, Fonts, type Scheme } from '@/constants/theme';

export function paperTheme(scheme: Scheme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = Colors[scheme];
  return {
    ...base,
    // Each weight is a family of its own, so Paper's weights would be faked on top of it.
    fonts: configureFonts({ config: { fontFamily: Fonts.sans, fontWeight: 'normal' } }),
    colors: {
      ...base.colors,
      primary: colors.ink,
      onPrimary: colors.onInk,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceRaised,
      onSurfaceVariant: colors.textMuted,
      surfaceDisabled: colors.track,
      onSurfaceDisabled: colors.textMuted,
      outline: colors.borderStrong,
      outlineVariant: colors.border,
      error: colors.danger,
    },
  };
}

export function navigationTheme(scheme: Scheme): NavigationTheme {
  const colors = Colors[scheme];
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.text,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
  };
}
