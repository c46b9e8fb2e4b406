import { ApiError } from '@kilopaw/api-client';
import { ITEMS, type ItemCode, type Pet } from '@kilopaw/rules';
import { useMutation } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import { useAccount } from '@/features/account/hooks/use-account';
import { useSync } from '@/features/sync/hooks/use-sync';
import { useDevice } from '@/hooks/use-services';

import { describeShortfall } from '../utils/shortfall';
import { findOwned } from '../utils/wardrobe';

type Purchase = {
  buy: () => void;
  isBuying: boolean;
  /** Why the item cannot be bought for this pet. */
  obstacle: string | null;
  /** Why the last attempt failed, if another may work. */
  failure: string | null;
};

export function usePurchase(code: ItemCode, pet: Pet, onBought: () => void): Purchase {
  const sync = useSync();
  const account = useAccount();
  const { haptics } = useDevice();
  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: (petId: string) => sync.change((api) => api.buyItem(code, petId)),
  });

  function celebrate(): void {
    haptics.play('success');
    AccessibilityInfo.announceForAccessibility(`${ITEMS[code].name} bought for ${pet.name}.`);
    onBought();
  }

  function findObstacle(): string | null {
    if (findOwned(account.ownedItems, pet.id, code)) return `${pet.name} already has this.`;
    const shortfall = describeShortfall(code, account);
    if (shortfall) return `Not enough gems yet. ${shortfall}.`;
    // The server's word holds until the lower balance reaches this phone.
    const isRefused = error instanceof ApiError && error.code === 'not-enough-gems';
    return isRefused ? 'Not enough gems yet.' : null;
  }

  // The new balance arrives a moment before the purchase ends, and must not read as an obstacle.
  const isBuying = isPending || isSuccess;
  const obstacle = isBuying ? null : findObstacle();
  return {
    buy: () => mutate(pet.id, { onSuccess: celebrate }),
    isBuying,
    obstacle,
    failure: error && !obstacle ? error.message : null,
  };
}
