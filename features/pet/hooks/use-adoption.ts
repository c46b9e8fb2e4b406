import { petNameSchema, type Pet } from '@kilopaw/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAccount } from '@/features/account/hooks/use-account';
import { useSync } from '@/features/sync/hooks/use-sync';
import { useDevice } from '@/hooks/use-services';

export type Adoption = {
  isFirstPet: boolean;
  name: string;
  nameError: string | undefined;
  isAdopting: boolean;
  failure: Error | null;
  adoptedPet: Pet | undefined;
  setName: (name: string) => void;
  adopt: () => void;
};

export function useAdoption(): Adoption {
  const { system } = useDevice();
  const sync = useSync();
  const { pets, user } = useAccount();
  // One id for every attempt, so that trying again cannot adopt twice or roll another coat.
  const [petId] = useState(system.newId);
  const [name, setName] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsedName = petNameSchema.safeParse(name);
  const isFirstPet = pets.length === 0;

  async function send(validName: string): Promise<void> {
    const units = system.regionUnits();
    // The setting is sent even if the phone cannot store it, so the adoption goes ahead.
    if (isFirstPet && units !== user.units) {
      await sync.updateSettings({ units }).catch(console.warn);
    }
    await sync.change((api) => api.adoptPet({ id: petId, name: validName }));
  }

  const request = useMutation({ mutationFn: send });

  function adopt(): void {
    setHasSubmitted(true);
    if (!parsedName.success || request.isPending) return;
    Keyboard.dismiss();
    request.mutate(parsedName.data);
  }

  return {
    isFirstPet,
    name,
    nameError: hasSubmitted ? parsedName.error?.issues[0]?.message : undefined,
    isAdopting: request.isPending,
    failure: request.error,
    // Taken from the account, where the pet also turns up if the server's reply was lost.
    adoptedPet: pets.find((pet) => pet.id === petId),
    setName,
    adopt,
  };
}
