import { canAdopt, FINAL_FORM, FORM_METERS, formatMilestone } from '@kilopaw/rules';
import { useNavigation } from '@react-navigation/native';
import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/theme';
import { useAccount } from '@/features/account/hooks/use-account';
import { PetPicker } from '@/features/pet/components/pet-picker';
import { NotSavedNotice } from '@/features/sync/components/not-saved-notice';
import { useUpdateSettings } from '@/features/sync/hooks/use-update-settings';

import { PetStoryRow } from './pet-story-row';

export function PetsSection(): ReactElement {
  const navigation = useNavigation();
  const { user, pets, ownedItems, activePet } = useAccount();
  const updateSettings = useUpdateSettings();
  const mayAdopt = canAdopt(pets);
  const fullGrowth = formatMilestone(FORM_METERS[FINAL_FORM], user.units);

  return (
    <Section icon={PawPrint} title="Pets">
      <Card>
        {activePet && (
          <View style={styles.switcher}>
            <PetPicker
              pets={pets}
              ownedItems={ownedItems}
              selectedId={activePet.id}
              onSelect={(activePetId) => updateSettings.mutate({ activePetId })}
            />
            <Text variant="caption" color="textMuted">
              {activePet.name} comes on your next run.
            </Text>
          </View>
        )}
        {pets.map((pet) => (
          <PetStoryRow key={pet.id} pet={pet} />
        ))}
        <Row
          label="Adopt another pet"
          description={
            mayAdopt
              ? 'Everyone is grown. There is room for one more.'
              : `Once every pet is fully grown, at ${fullGrowth}.`
          }
          onPress={mayAdopt ? () => navigation.navigate('Adopt') : undefined}
          disabled={!mayAdopt}
        />
      </Card>
      {updateSettings.isError && <NotSavedNotice />}
    </Section>
  );
}

const styles = StyleSheet.create({
  switcher: { padding: Space.lg, gap: Space.sm },
});
