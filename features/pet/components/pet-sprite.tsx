import type { PetLook } from '@kilopaw/rules';
import { Group } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import { layersOf } from '../sprite/layers';
import { CLIPS, FOOT_LINE, FRAME_SIZE, type Motion } from '../sprite/sheet-layout';
import { SheetFrame } from './sheet-frame';

type PetSpriteProps = {
  look: PetLook;
  motion?: Motion;
  cycles?: DerivedValue<number>;
  /** The point on the ground under the middle of the pet. */
  x?: number;
  y?: number;
  scale?: number;
};

/** Moves a frame so that the origin is on the ground under its middle. */
export const ONTO_GROUND = [{ translateX: -FRAME_SIZE / 2 }, { translateY: -FOOT_LINE }];

/** Skia nodes, for use inside a `Canvas`. */
export function PetSprite({
  look,
  motion = 'idle',
  cycles,
  x = 0,
  y = 0,
  scale = 1,
}: PetSpriteProps): ReactElement {
  return (
    <Group transform={[{ translateX: x }, { translateY: y }, { scale }, ...ONTO_GROUND]}>
      {layersOf(look).map((layer) => (
        <SheetFrame key={layer} sheet={layer} clip={CLIPS[motion]} cycles={cycles} />
      ))}
    </Group>
  );
}
