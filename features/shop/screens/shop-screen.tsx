import { formatCountOf, ITEM_KINDS, ITEMS, type ItemCode } from '@kilopaw/rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GemCount } from '@/components/pixel/gem-count';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Tag } from '@/components/ui/tag';
import { Space } from '@/constants/theme';
import { useAccount } from '@/features/account/hooks/use-account';
import { PetPicker } from '@/features/pet/components/pet-picker';
import { useSync } from '@/features/sync/hooks/use-sync';
import { useSyncStatus } from '@/features/sync/hooks/use-sync-status';

import { BuySheet } from '../components/buy-sheet';
import { Preview } from '../components/preview';
import { Shelf } from '../components/shelf';
import { useFitting } from '../hooks/use-fitting';
import { useWardrobe } from '../hooks/use-wardrobe';

/** The preview stays in sight while the shelves scroll, unless large text would leave them no room. */
const LEAST_HEIGHT_TO_PIN = 560;

export function ShopScreen(): ReactElement {
  const sync = useSync();
  const { isOffline } = useSyncStatus();
  const { user, pets } = useAccount();
  const wardrobe = useWardrobe();
  const fitting = useFitting(wardrobe.ownedItems);
  const [codeToBuy, setCodeToBuy] = useState<ItemCode | null>(null);
  const { height, fontScale } = useWindowDimensions();
  const isHeaderPinned = height / fontScale >= LEAST_HEIGHT_TO_PIN;

  function startBuying(code: ItemCode): void {
    fitting.takeOffTried();
    setCodeToBuy(code);
  }

  const header = (
    <View style={styles.header}>
      <ScreenHeader
        title="Shop"
        subtitle={
          isOffline ? 'Buying and equipping need a connection.' : 'Tap an item to try it on.'
        }
        right={<GemCount gems={user.gems} />}
      />
      <Preview name={fitting.pet.name} look={fitting.look} />
      {fitting.triedCode && (
        <View style={styles.triedTag}>
          <Tag label={`Trying on: ${ITEMS[fitting.triedCode].name}`} />
        </View>
      )}
    </View>
  );

  return (
    <Screen
      header={isHeaderPinned && header}
      onRefresh={sync.refresh}
      contentStyle={styles.content}
    >
      {!isHeaderPinned && header}
      {user.gemsOwed > 0 && (
        <Notice
          message={`Your next runs first make up ${formatCountOf(user.gemsOwed, 'gem')}, spent from a run that no longer counts.`}
        />
      )}
      {pets.length > 1 && (
        <PetPicker
          pets={pets}
          ownedItems={wardrobe.ownedItems}
          selectedId={fitting.pet.id}
          onSelect={fitting.choosePet}
        />
      )}
      {ITEM_KINDS.map((kind) => (
        <Shelf
          key={kind}
          kind={kind}
          wardrobe={wardrobe}
          fitting={fitting}
          isOffline={isOffline}
          onBuy={startBuying}
        />
      ))}
      {codeToBuy && (
        <BuySheet
          code={codeToBuy}
          pet={fitting.pet}
          onChoosePet={fitting.choosePet}
          onClose={() => setCodeToBuy(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: Space.md, paddingTop: Space.sm },
  triedTag: {
    position: 'absolute',
    left: Space.sm,
    right: Space.sm,
    bottom: Space.sm,
    flexDirection: 'row',
  },
  content: { paddingTop: Space.sm, gap: Space.lg },
});
