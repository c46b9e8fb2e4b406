import { formatCountOf, ITEMS, lookOf, priceOf, type ItemCode, type Pet } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/theme';
import { useAccount } from '@/features/account/hooks/use-account';
import { PetPicker } from '@/features/pet/components/pet-picker';

import { usePurchase } from '../hooks/use-purchase';
import { lookWith } from '../utils/wardrobe';
import { Preview } from './preview';

type BuySheetProps = {
  code: ItemCode;
  pet: Pet;
  onChoosePet: (petId: string) => void;
  onClose: () => void;
};

export function BuySheet({ code, pet, onChoosePet, onClose }: BuySheetProps): ReactElement {
  const { pets, ownedItems } = useAccount();
  const { buy, isBuying, obstacle, failure } = usePurchase(code, pet, onClose);

  function choosePet(petId: string): void {
    if (!isBuying) onChoosePet(petId);
  }

  return (
    <BottomSheet visible title={ITEMS[code].name} onClose={onClose}>
      <Preview name={pet.name} look={lookWith(lookOf(pet, ownedItems), code)} />
      <View style={styles.question}>
        <Text variant="label">Which pet is it for?</Text>
        <Text variant="caption" color="textMuted">
          It stays with that pet for good.
        </Text>
      </View>
      <PetPicker pets={pets} ownedItems={ownedItems} selectedId={pet.id} onSelect={choosePet} />
      {obstacle !== null && <Notice tone="warning" message={obstacle} />}
      {failure !== null && <Notice tone="danger" message={failure} />}
      <Button
        label={`Buy for ${formatCountOf(priceOf(code), 'gem')}`}
        loading={isBuying}
        disabled={obstacle !== null}
        onPress={buy}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  question: { gap: Space.xxs, marginBottom: -Space.sm },
});
