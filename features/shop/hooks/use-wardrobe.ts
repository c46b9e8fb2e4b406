import type { OwnedItem } from '@kilopaw/rules';
import { useMutation, useMutationState } from '@tanstack/react-query';

import { useAccount } from '@/features/account/hooks/use-account';
import { useSync } from '@/features/sync/hooks/use-sync';

import { applyEquipChange, type EquipChange } from '../utils/wardrobe';

const EQUIP = 'equip';

export type Wardrobe = {
  /** With the changes that are still on their way to the server, so a toggle answers at once. */
  ownedItems: OwnedItem[];
  equip: (change: EquipChange) => void;
  failure: { itemId: string; message: string } | null;
};

export function useWardrobe(): Wardrobe {
  const sync = useSync();
  const { ownedItems } = useAccount();
  const { mutate, error, variables } = useMutation({
    mutationKey: [EQUIP],
    // One at a time, so that quick taps reach the server in their order.
    scope: { id: EQUIP },
    mutationFn: ({ item, equipped }: EquipChange) =>
      sync.change((api) => api.setEquipped(item.id, equipped)),
  });
  const unconfirmed = useMutationState({
    filters: { mutationKey: [EQUIP], status: 'pending' },
    select: (mutation) => mutation.state.variables as EquipChange,
  });

  return {
    ownedItems: unconfirmed.reduce(applyEquipChange, ownedItems),
    equip: mutate,
    failure: error ? { itemId: variables.item.id, message: error.message } : null,
  };
}
