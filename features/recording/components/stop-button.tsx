import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { MaxTextScale, Motion, Radius, Size, Space } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const HOLD_MS = 800;
// A running thumb does not keep still.
const WOBBLE_POINTS = 48;
// The fill tells how long to hold, so it plays with reduced motion too.
const FILLING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

type StopButtonProps = {
  onStop: () => void;
  onShortTap: () => void;
  style?: StyleProp<ViewStyle>;
};

/** A touch has to be held, so that a pocket cannot end a run. A screen reader's needs no hold. */
export function StopButton({ onStop, onShortTap, style }: StopButtonProps): ReactElement {
  const { colors } = useTheme();
  const held = useSharedValue(0);
  const fill = useAnimatedStyle(() => ({ width: `${held.get() * 100}%` as const }));

  const hold = Gesture.LongPress()
    .withTestId('hold-to-stop')
    .runOnJS(true)
    .minDuration(HOLD_MS)
    .maxDistance(WOBBLE_POINTS)
    .shouldCancelWhenOutside(false)
    .onBegin(() => held.set(withTiming(1, FILLING)))
    .onStart(() => onStop())
    .onFinalize((_event, wasHeld) => {
      held.set(withTiming(0, { duration: Motion.quickMs }));
      if (!wasHeld) onShortTap();
    });

  return (
    <GestureDetector gesture={hold}>
      <View
        accessible
        role="button"
        aria-label="Stop"
        // TalkBack sends the action, and VoiceOver the tap.
        accessibilityActions={[{ name: 'activate', label: 'Stop the run' }]}
        onAccessibilityAction={onStop}
        onAccessibilityTap={onStop}
        style={[styles.pill, { borderColor: colors.danger }, style]}
      >
        <Animated.View style={[styles.fill, { backgroundColor: colors.danger }, fill]} />
        <Icon icon={Square} color="danger" />
        <Text variant="button" color="danger" maxFontSizeMultiplier={MaxTextScale.button}>
          Stop
        </Text>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: Size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Space.sm,
    borderRadius: Radius.pill,
    borderWidth: Size.outline,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, opacity: 0.25 },
});
