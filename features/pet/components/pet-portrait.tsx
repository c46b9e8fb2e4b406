import type { PetLook } from '@kilopaw/rules';
import { BlendColor, Group } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { pixelScale, snapToDevice } from '@/components/pixel/pixel-scale';
import { Canvas } from '@/components/ui/canvas';
import { useTheme } from '@/hooks/use-theme';

import { FRAME_SIZE, STANDING_HEIGHTS } from '../sprite/sheet-layout';
import { PetSprite } from './pet-sprite';

type PetPortraitProps = { look: PetLook; size: number; isShadow?: boolean };

/** The pet standing still in the middle of a square. The text beside it has to name it. */
export function PetPortrait({ look, size, isShadow }: PetPortraitProps): ReactElement {
  const { colors } = useTheme();
  const scale = pixelScale(size, FRAME_SIZE);
  const ground = (size + STANDING_HEIGHTS[look.form] * scale) / 2;

  return (
    <View aria-hidden>
      <Canvas style={{ width: size, height: size }}>
        <Group>
          {isShadow && <BlendColor color={colors.faint} mode="srcIn" />}
          <PetSprite
            look={look}
            x={snapToDevice(size / 2)}
            y={snapToDevice(ground)}
            scale={scale}
          />
        </Group>
      </Canvas>
    </View>
  );
}
