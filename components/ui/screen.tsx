import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Size, Space } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useTheme } from '@/hooks/use-theme';

type ScreenProps = {
  children: ReactNode;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays within thumb reach, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False for a screen that brings its own list. Its content then gets no gutter. */
  scroll?: boolean;
  onRefresh?: () => Promise<void>;
  contentStyle?: StyleProp<ViewStyle>;
};

export function Screen({
  children,
  header,
  footer,
  scroll = true,
  onRefresh,
  contentStyle,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pullToRefresh = usePullToRefresh(onRefresh);
  // The tabs keep clear of the status bar and the home bar for their screens.
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  const safeArea = isInTabs ? null : { paddingTop: insets.top, paddingBottom: insets.bottom };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isInTabs}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.column, safeArea]}>
        {header && <View style={styles.header}>{header}</View>}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <RefreshControl {...pullToRefresh} />}
            contentContainerStyle={[styles.content, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: Size.maxContentWidth, alignSelf: 'center' },
  header: { paddingHorizontal: Space.gutter, paddingVertical: Space.sm },
  content: { flexGrow: 1, padding: Space.gutter, gap: Space.xl },
  footer: {
    paddingHorizontal: Space.gutter,
    paddingTop: Space.sm,
    paddingBottom: Space.md,
    gap: Space.sm,
  },
});
