import { Group } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import { BASKET_CLIPS } from '../sprite/sheet-layout';
import { ONTO_GROUND } from './pet-sprite';
import { SheetFrame } from './sheet-frame';

type BasketProps = { motion: keyof typeof BASKET_CLIPS; cycles: DerivedValue<number> };

export const BASKET_DESCRIPTION = 'A cub peeks out of a basket';

/** Skia nodes, for use on a `Stage`. */
export function Basket({ motion, cycles }: BasketProps): ReactElement {
  return (
    <Group transform={ONTO_GROUND}>
      <SheetFrame sheet="basket" clip={BASKET_CLIPS[motion]} cycles={cycles} />
    </Group>
  );
}
