import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ThemeProvider } from '@/app/theme-provider';
import { Space } from '@/constants/theme';
import { ServicesContext, type Services } from '@/hooks/use-services';

import { DevPanel, type DevPanelProps } from './dev-panel';
import { DevStrip, STRIP_HEIGHT } from './dev-strip';

// The same width as in public/index.html.
const SIDE_BY_SIDE_WIDTH = 860;

type DevFrameProps = DevPanelProps & { services: Services; children: ReactNode };

/** Keeps the controls clear of the app: beside it if there is room, or behind a strip above it. */
export function DevFrame({ services, children, ...panel }: DevFrameProps): ReactElement {
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={styles.frame}>
      <ServicesContext value={services}>
        <ThemeProvider>
          {!isWide && (
            <DevStrip
              timeFlow={panel.timeFlow}
              isOpen={isOpen}
              onToggle={() => setIsOpen(!isOpen)}
            />
          )}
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

const styles = StyleSheet.create({
  frame: { flex: 1 },
  app: { flex: 1, overflow: 'hidden' },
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
