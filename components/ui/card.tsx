import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { Radius, Size, Space } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type CardProps = {
  children: ReactNode;
  /** Free content with a margin. Without it, each child is a row, divided by hairlines. */
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, padded = false, style }: CardProps): ReactElement {
  const { colors } = useTheme();
  const paint = { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <View style={[styles.card, paint, padded && styles.padded, style]}>
      {padded ? children : divided(children)}
    </View>
  );
}

function divided(children: ReactNode): ReactElement[] {
  const rows = Children.toArray(children).filter(isValidElement);
  return rows.map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  card: { borderRadius: Radius.card, borderWidth: Size.hairline, overflow: 'hidden' },
  padded: { padding: Space.lg, gap: Space.md },
});
