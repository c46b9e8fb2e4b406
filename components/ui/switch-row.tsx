import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Motion, Radius } from '@/constants/theme';
import { useDevice } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';

import { Row } from './row';

const KNOB_SIZE = 22;
const KNOB_TRAVEL = 18;
const TRACK_PADDING = 3;

type SwitchRowProps = {
  label: string;
  description?: string;
  left?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the switch, so the target is large and a screen reader meets one control. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const { haptics } = useDevice();

  function toggle(): void {
    haptics.play('select');
    onChange(!value);
  }

  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={toggle}
      right={<Lever isOn={value} />}
    />
  );
}

function Lever({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? KNOB_TRAVEL : 0, { duration: Motion.quickMs }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.ink : colors.track }]}>
      <Animated.View
        style={[styles.knob, { backgroundColor: isOn ? colors.onInk : colors.textMuted }, slide]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: KNOB_SIZE + KNOB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: Radius.pill,
  },
  knob: { width: KNOB_SIZE, height: KNOB_SIZE, borderRadius: Radius.pill },
});
