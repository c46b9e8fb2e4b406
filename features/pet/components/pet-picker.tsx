import { lookOf, type OwnedItem, type PetFacts } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Text } from '@/components/ui/text';
import { Radius, Space } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { PetAvatar } from './pet-avatar';

const AVATAR_POINTS = 60;
const CHOICE_POINTS = 84;

type PetPickerProps = {
  pets: PetFacts[];
  ownedItems: OwnedItem[];
  selectedId: string | null | undefined;
  onSelect: (petId: string) => void;
};

export function PetPicker({
  pets,
  ownedItems,
  selectedId,
  onSelect,
}: PetPickerProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const width = CHOICE_POINTS * Math.max(1, fontScale);

  return (
    <View role="radiogroup" aria-label="Pets" style={styles.row}>
      {pets.map((pet) => {
        const isSelected = pet.id === selectedId;
        return (
          <TouchableRipple
            key={pet.id}
            borderless
            role="radio"
            aria-label={pet.name}
            aria-checked={isSelected}
            onPress={() => onSelect(pet.id)}
            style={[styles.choice, { width }]}
          >
            <View style={styles.content}>
              <View style={[styles.ring, isSelected && { borderColor: colors.ink }]}>
                <PetAvatar look={lookOf(pet, ownedItems)} size={AVATAR_POINTS} />
              </View>
              <Text
                variant="tag"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                numberOfLines={2}
                style={styles.name}
              >
                {pet.name}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: { borderRadius: Radius.card },
  content: { alignItems: 'center', gap: Space.xs, padding: Space.xs },
  ring: {
    padding: Space.xxs,
    borderWidth: Space.xxs,
    borderColor: 'transparent',
    borderRadius: Radius.pill,
  },
  name: { alignSelf: 'stretch' },
});
