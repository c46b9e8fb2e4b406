import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Motion, Radius, Size, Space } from '@/constants/theme';
import { useDevice } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';

const THUMB_INSET = 3;

export type PillOption<Value> = { value: Value; label: string; icon?: LucideIcon };

type PillToggleProps<Value> = {
  /** What is being chosen, for a screen reader. */
  label: string;
  options: readonly PillOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The toggle fills its parent's width, so give it a width inside a row. */
  style?: StyleProp<ViewStyle>;
};

export function PillToggle<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: PillToggleProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useDevice();
  const widthPercent = 100 / options.length;
  const leftPercent = widthPercent * options.findIndex((option) => option.value === value);
  const slide = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%` as const, { duration: Motion.quickMs }),
  }));

  function choose(option: PillOption<Value>): void {
    haptics.play('select');
    onChange(option.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        { backgroundColor: colors.surfaceRaised, borderColor: colors.border },
        style,
      ]}
    >
      <Animated.View style={[styles.slot, { width: `${widthPercent}%` }, slide]}>
        <View
          style={[styles.thumb, { backgroundColor: colors.thumb, borderColor: colors.border }]}
        />
      </Animated.View>
      {options.map((option) => {
        const isChosen = option.value === value;
        const color = isChosen ? 'text' : 'textMuted';
        return (
          <TouchableRipple
            key={option.label}
            borderless
            role="radio"
            aria-checked={isChosen}
            onPress={() => choose(option)}
            style={styles.option}
          >
            <>
              {option.icon && <Icon icon={option.icon} size={Size.iconSmall} color={color} />}
              <Text
                variant="label"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {option.label}
              </Text>
            </>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: Radius.pill,
    borderWidth: Size.hairline,
    overflow: 'hidden',
  },
  slot: { position: 'absolute', top: 0, bottom: 0, padding: THUMB_INSET },
  thumb: { flex: 1, borderRadius: Radius.pill, borderWidth: Size.hairline },
  option: {
    flex: 1,
    minHeight: Size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Space.sm,
    paddingHorizontal: Space.sm,
    borderRadius: Radius.pill,
  },
  label: { flexShrink: 1 },
});
