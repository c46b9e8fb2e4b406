import type { Units } from '@kilopaw/rules';
import { useMutation } from '@tanstack/react-query';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { PillToggle, type PillOption } from '@/components/ui/pill-toggle';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/theme';
import { useUnits } from '@/features/account/hooks/use-account';
import { NotSavedNotice } from '@/features/sync/components/not-saved-notice';
import { useUpdateSettings } from '@/features/sync/hooks/use-update-settings';

import { useAppearance, useAppearanceMode } from '../hooks/use-appearance';
import type { AppearanceMode } from '../store/appearance';

const LABEL_WIDTH = 72;
const MIN_TOGGLE_WIDTH = 216;

const UNIT_OPTIONS: PillOption<Units>[] = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
];

const MODE_OPTIONS: PillOption<AppearanceMode>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

export function DisplaySection(): ReactElement {
  const units = useUnits();
  const updateSettings = useUpdateSettings();
  const mode = useAppearanceMode();
  const setMode = useMutation({ mutationFn: useAppearance().setMode });

  return (
    <Section icon={SlidersHorizontal} title="Display">
      <Card>
        <ChoiceRow
          label="Units"
          options={UNIT_OPTIONS}
          value={units}
          onChange={(chosen) => updateSettings.mutate({ units: chosen })}
        />
        <ChoiceRow
          label="Theme"
          options={MODE_OPTIONS}
          value={mode}
          onChange={(chosen) => setMode.mutate(chosen)}
        />
      </Card>
      {(updateSettings.isError || setMode.isError) && <NotSavedNotice />}
    </Section>
  );
}

/** The toggle drops below its label where the two do not fit side by side. */
function ChoiceRow<Value>(toggle: ComponentProps<typeof PillToggle<Value>>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <Text style={{ minWidth: LABEL_WIDTH * fontScale }}>{toggle.label}</Text>
      <PillToggle
        {...toggle}
        style={[styles.toggle, { flexBasis: MIN_TOGGLE_WIDTH * fontScale }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: Space.sm,
    paddingHorizontal: Space.lg,
    paddingVertical: Space.md,
  },
  // With flexShrink, a phone would ignore the basis and never wrap the row.
  toggle: { flexGrow: 1, maxWidth: '100%' },
});
