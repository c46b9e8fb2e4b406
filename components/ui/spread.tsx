import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Space } from '@/constants/theme';

/** Two texts at the ends of one line, or on two lines where large text needs them. */
export function Spread({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.spread}>{children}</View>;
}

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: Space.md,
  },
});
