import { FORM_METERS, FORM_NAMES, formatMilestone, FORMS, type Coat } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useUnits } from '@/features/account/hooks/use-account';

import { PetPortrait } from './pet-portrait';

const PORTRAIT_POINTS = 84;

/** A new cub beside the shadows of what it will become. */
export function FormsAhead({ coat }: { coat: Coat }): ReactElement {
  const units = useUnits();

  return (
    <Card padded style={styles.forms}>
      {FORMS.map((form) => (
        <View key={form} accessible style={styles.form}>
          <PetPortrait look={{ form, coat }} size={PORTRAIT_POINTS} isShadow={form > 1} />
          <Text variant="label">{FORM_NAMES[form]}</Text>
          <Text variant="caption" color="textMuted">
            {form > 1 ? `at ${formatMilestone(FORM_METERS[form], units)}` : 'today'}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  forms: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: 0 },
  form: { alignItems: 'center' },
});
