import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { Radius, Space } from '@/constants/theme';
import { useDevice } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';

import { useRecorder } from '../hooks/use-recorder';
import type { Control } from '../store/open-run';
import { StopButton } from './stop-button';

const HINT_MS = 3000;

export function RunControls({ isPaused }: { isPaused: boolean }): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useDevice();
  const recorder = useRecorder();
  const [isHintShown, setIsHintShown] = useState(false);

  useEffect(() => {
    if (!isHintShown) return undefined;
    const timer = setTimeout(() => setIsHintShown(false), HINT_MS);
    return () => clearTimeout(timer);
  }, [isHintShown]);

  function press(control: Control): void {
    haptics.play('control');
    void recorder[control]();
  }

  return (
    <View style={styles.controls}>
      <Button
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? Play : Pause}
        onPress={() => press(isPaused ? 'resume' : 'pause')}
        style={styles.main}
      />
      <StopButton
        onStop={() => press('stop')}
        onShortTap={() => setIsHintShown(true)}
        style={styles.stop}
      />
      {isHintShown && (
        <View style={[styles.hint, { backgroundColor: colors.ink }]}>
          <Text variant="label" color="onInk">
            Hold to stop
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: Space.sm },
  // A phone would add Paper's least width to this share, and squeeze Stop.
  main: { flex: 3, minWidth: 0 },
  stop: { flex: 2 },
  hint: {
    position: 'absolute',
    right: 0,
    bottom: '100%',
    marginBottom: Space.sm,
    paddingHorizontal: Space.lg,
    paddingVertical: Space.sm,
    borderRadius: Radius.card,
  },
});
