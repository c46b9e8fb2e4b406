import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Space } from '@/constants/theme';

/** What each button does, by its label. */
export type Actions = Record<string, () => void>;

export function ActionButtons({ actions }: { actions: Actions }): ReactElement {
  return (
    <View style={styles.buttons}>
      {Object.entries(actions).map(([label, action]) => (
        <Button key={label} compact variant="secondary" label={label} onPress={action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: Space.sm },
});
