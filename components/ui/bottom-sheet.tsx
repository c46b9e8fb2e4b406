import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Motion, Radius, Size, Space } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './text';

const RISE_POINTS = 240;
const DRAG_TO_CLOSE_POINTS = 80;
const SETTLE = { duration: Motion.settleMs, easing: Easing.out(Easing.cubic) };

type SheetProps = { title: string; onClose: () => void; children: ReactNode };

/** Its children mount each time it opens. iOS shows one at a time, so never open two. */
export function BottomSheet({
  visible,
  ...sheet
}: SheetProps & { visible: boolean }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={visible}
      onRequestClose={sheet.onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.overlay }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            role="button"
            aria-label="Close"
            onPress={sheet.onClose}
            style={[styles.fill, { minHeight: insets.top + Size.target }]}
          />
          <Sheet {...sheet} />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(RISE_POINTS);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, SETTLE));
  }, [offset]);

  const drag = Gesture.Pan()
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DRAG_TO_CLOSE_POINTS) scheduleOnRN(onClose);
      offset.set(withTiming(0, SETTLE));
    });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.sheet, { backgroundColor: colors.sheet }, position]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.grip}>
          <View style={[styles.handle, { backgroundColor: colors.borderStrong }]} />
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + Space.lg }]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: Size.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
  },
  grip: { paddingHorizontal: Space.gutter, paddingVertical: Space.sm, gap: Space.lg },
  handle: { width: 36, height: 4, borderRadius: Radius.pill, alignSelf: 'center' },
  content: { paddingHorizontal: Space.gutter, paddingTop: Space.xs, gap: Space.lg },
});
