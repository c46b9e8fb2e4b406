import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/theme';

type ChoiceRowProps<Value> = {
  label: string;
  choices: Record<string, Value>;
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function ChoiceRow<Value>(props: ChoiceRowProps<Value>): ReactElement {
  const { label, choices, value, onChange } = props;
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <View style={styles.choices}>
        {Object.entries(choices).map(([name, choice]) => (
          <Button
            key={name}
            compact
            variant={choice === value ? 'primary' : 'secondary'}
            label={name}
            aria-label={`${label}: ${name}`}
            onPress={() => onChange(choice)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: Space.sm, paddingHorizontal: Space.lg, paddingVertical: Space.md },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: Space.xs },
});
