import { lookOf, type RunMode } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '@/features/account/hooks/use-account';
import { PetScene } from '@/features/pet/scene/pet-scene';

type RunSceneProps = { petId: string | undefined; mode: RunMode; secondsPerKm: number | null };

/** Takes whatever height the rest of the screen leaves. */
export function RunScene({ petId, mode, secondsPerKm }: RunSceneProps): ReactElement | null {
  const { pets, ownedItems } = useAccount();
  const pet = pets.find(({ id }) => id === petId);
  if (!pet) return null;

  return (
    <PetScene
      name={pet.name}
      look={lookOf(pet, ownedItems)}
      place={mode}
      secondsPerKm={secondsPerKm}
      style={styles.scene}
    />
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, minHeight: 132 },
});
