import { formatDistance, type Pet } from '@kilopaw/rules';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Row } from '@/components/ui/row';
import { useUnits } from '@/features/account/hooks/use-account';

import { PetStory } from './pet-story';

export function PetStoryRow({ pet }: { pet: Pet }): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const [isOpen, setIsOpen] = useState(false);
  const title = `${pet.name}’s story`;

  function openRun(runId: string): void {
    setIsOpen(false);
    navigation.navigate('RunDetail', { runId });
  }

  return (
    <>
      <Row
        label={title}
        description={`${formatDistance(pet.meters, units)} together`}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <PetStory pet={pet} onOpenRun={openRun} />
      </BottomSheet>
    </>
  );
}
