import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/use-theme';

import { TOP_SPEED, type TimeFlow } from '../time-flow';

export const STRIP_HEIGHT = 28 + (initialWindowMetrics?.insets.top ?? 0);

type DevStripProps = { timeFlow: TimeFlow; isOpen: boolean; onToggle: () => void };

export function DevStrip({ timeFlow, isOpen, onToggle }: DevStripProps): ReactElement {
  const { colors } = useTheme();
  const isOnCourse = useStore(timeFlow, (flow) => flow.isOnCourse);

  return (
    <View style={[styles.strip, { backgroundColor: colors.track }]}>
      <StripButton label={isOpen ? 'Back to the app' : 'Dev controls'} onPress={onToggle} />
      {isOnCourse && !isOpen && (
        <StripButton
          label="Run to the finish"
          onPress={() => timeFlow.setState({ speed: TOP_SPEED })}
        />
      )}
    </View>
  );
}

function StripButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} style={styles.button}>
      <Text variant="tag">{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: { height: STRIP_HEIGHT, flexDirection: 'row' },
  button: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 6 },
});
