import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/app/theme-provider';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/theme';
import { ServicesContext, type Services } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';

import { DevPanel, type DevPanelProps } from './dev-panel';

// The same width as in public/index.html.
const SIDE_BY_SIDE_WIDTH = 860;
const STRIP_HEIGHT = 28 + (initialWindowMetrics?.insets.top ?? 0);

type DevFrameProps = DevPanelProps & { services: Services; children: ReactNode };

/** Keeps the controls clear of the app: beside it if there is room, or behind a strip above it. */
export function DevFrame({ services, children, ...panel }: DevFrameProps): ReactElement {
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={styles.frame}>
      <ServicesContext value={services}>
        <ThemeProvider>
          {!isWide && <Strip isOpen={isOpen} onPress={() => setIsOpen(!isOpen)} />}
          {(isWide || isOpen) && (
            <View style={isWide ? styles.beside : styles.over}>
              <DevPanel {...panel} />
            </View>
          )}
        </ThemeProvider>
      </ServicesContext>
      <View testID="app" style={styles.app}>
        {children}
      </View>
    </View>
  );
}

function Strip({ isOpen, onPress }: { isOpen: boolean; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.strip, { backgroundColor: colors.track }]}
    >
      <Text variant="tag">{isOpen ? 'Back to the app' : 'Dev controls'}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  app: { flex: 1, overflow: 'hidden' },
  strip: {
    height: STRIP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 6,
  },
  beside: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: 400,
    marginLeft: Space.xl,
  },
  over: { position: 'absolute', top: STRIP_HEIGHT, bottom: 0, left: 0, right: 0, zIndex: 1 },
});
