import type { PetLook } from '@kilopaw/rules';
import { Canvas } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { pixelScale, snapToDevice } from '@/components/pixel/pixel-scale';

import { FRAME_SIZE, STANDING_HEIGHTS } from '../sprite/sheet-layout';
import { PetSprite } from './pet-sprite';

type PetPortraitProps = { look: PetLook; size: number };

/** The pet standing still in the middle of a square. The text beside it has to name it. */
export function PetPortrait({ look, size }: PetPortraitProps): ReactElement {
  const scale = pixelScale(size, FRAME_SIZE);
  const ground = (size + STANDING_HEIGHTS[look.form] * scale) / 2;

  return (
    <View aria-hidden>
      <Canvas style={{ width: size, height: size }}>
        <PetSprite look={look} x={snapToDevice(size / 2)} y={snapToDevice(ground)} scale={scale} />
      </Canvas>
    </View>
  );
}
