import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { useAppearanceMode } from '@/features/profile/hooks/use-appearance';
import { useDevice } from '@/hooks/use-services';
import { SchemeContext } from '@/hooks/use-theme';

import { paperTheme } from './library-themes';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { system } = useDevice();
  const mode = useAppearanceMode();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = mode === 'system' ? systemScheme : mode;

  useEffect(() => system.setAppearance(mode), [system, mode]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <PaperThemeProvider theme={paperTheme(scheme)}>{children}</PaperThemeProvider>
    </SchemeContext>
  );
}
