import type { BadgeCode } from '@kilopaw/rules';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type ImageRequireSource } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { MEDAL_SIZE } from '@/components/pixel/art-sizes';
import { PixelImage } from '@/components/pixel/pixel-image';

import { Medal } from './medal';

const SPARKLES: ImageRequireSource = require('@/assets/world/medal-sparkles.png');
const MEDAL_POINTS = 80;
const BOUNCE = { duration: 500, dampingRatio: 0.45 };
const SPARKLE = { duration: 900 };

type NewMedalProps = { code: BadgeCode; delayMs: number };

/** The medal springs out of its locked outline in a ring of sparkles. */
export function NewMedal({ code, delayMs }: NewMedalProps): ReactElement {
  const arrival = useSharedValue(0);
  const burst = useSharedValue(0);

  useEffect(() => {
    arrival.set(withDelay(delayMs, withSpring(1, BOUNCE)));
    burst.set(withDelay(delayMs, withTiming(1, SPARKLE)));
  }, [arrival, burst, delayMs]);

  const lockedStyle = useAnimatedStyle(() => ({ opacity: Math.max(0, 1 - arrival.get()) }));
  const earnedStyle = useAnimatedStyle(() => ({ transform: [{ scale: arrival.get() }] }));
  const sparklesStyle = useAnimatedStyle(() => ({
    opacity: interpolate(burst.get(), [0, 0.2, 0.7, 1], [0, 1, 1, 0]),
    transform: [{ scale: interpolate(burst.get(), [0, 1], [0.8, 1.4]) }],
  }));

  return (
    <View>
      <Animated.View style={lockedStyle}>
        <Medal code={code} size={MEDAL_POINTS} locked />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, earnedStyle]}>
        <Medal code={code} size={MEDAL_POINTS} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, sparklesStyle]}>
        <PixelImage source={SPARKLES} artSize={MEDAL_SIZE} size={MEDAL_POINTS} />
      </Animated.View>
    </View>
  );
}
