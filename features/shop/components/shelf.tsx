import { isOfKind, ITEM_CODES, type ItemCode, type ItemKind, type OwnedItem } from '@kilopaw/rules';
import type { LucideIcon } from 'lucide-react-native';
import Backpack from 'lucide-react-native/icons/backpack';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import Flower from 'lucide-react-native/icons/flower';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';

import type { Fitting } from '../hooks/use-fitting';
import type { Wardrobe } from '../hooks/use-wardrobe';
import { findOwned } from '../utils/wardrobe';
import { ForSaleRow, OwnedRow } from './item-rows';

const HEADINGS: Record<ItemKind, { icon: LucideIcon; title: string }> = {
  flower: { icon: Flower, title: 'Flowers' },
  satchel: { icon: Backpack, title: 'Satchels' },
  weather: { icon: CloudSnow, title: 'Weather on Home' },
};

type ShelfProps = {
  kind: ItemKind;
  wardrobe: Wardrobe;
  fitting: Fitting;
  isOffline: boolean;
  onBuy: (code: ItemCode) => void;
};

export function Shelf({ kind, wardrobe, fitting, isOffline, onBuy }: ShelfProps): ReactElement {
  const { ownedItems, failure } = wardrobe;

  function equip(item: OwnedItem, equipped: boolean): void {
    fitting.takeOffTried();
    wardrobe.equip({ item, equipped });
  }

  function rowFor(code: ItemCode): ReactElement {
    const item = findOwned(ownedItems, fitting.pet.id, code);
    return item ? (
      <OwnedRow
        key={code}
        item={item}
        failure={failure?.itemId === item.id ? failure.message : null}
        isOffline={isOffline}
        onEquip={(equipped) => equip(item, equipped)}
      />
    ) : (
      <ForSaleRow
        key={code}
        code={code}
        isTried={code === fitting.triedCode}
        isOffline={isOffline}
        onTry={() => fitting.toggleTried(code)}
        onBuy={() => onBuy(code)}
      />
    );
  }

  return (
    <Section {...HEADINGS[kind]}>
      <Card>{ITEM_CODES.filter((code) => isOfKind(code, kind)).map(rowFor)}</Card>
    </Section>
  );
}
