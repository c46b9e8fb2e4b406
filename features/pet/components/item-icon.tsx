import type { ItemCode } from '@kilopaw/rules';
import type { ReactElement } from 'react';

import { ITEM_ICONS } from '@/assets/pet/items';
import { PixelImage } from '@/components/pixel/pixel-image';

import { ITEM_ICON_SIZE } from '../sprite/sheet-layout';

export function ItemIcon({ code, size }: { code: ItemCode; size: number }): ReactElement {
  return <PixelImage source={ITEM_ICONS[code]} artSize={ITEM_ICON_SIZE} size={size} />;
}
