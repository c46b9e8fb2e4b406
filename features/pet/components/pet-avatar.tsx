import type { PetLook } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATARS } from '@/assets/pet/avatars';
import { PixelImage } from '@/components/pixel/pixel-image';
import { pixelScale } from '@/components/pixel/pixel-scale';
import { Radius } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { layersOf } from '../sprite/layers';
import { AVATAR_SIZE } from '../sprite/sheet-layout';

type PetAvatarProps = { look: PetLook; size: number };

/** The pet's face in a circle of at most `size`. It needs no canvas, so a list can hold many. */
export function PetAvatar({ look, size }: PetAvatarProps): ReactElement {
  const { colors } = useTheme();
  // Rounded up, so that PixelImage arrives at the same scale.
  const side = Math.ceil(AVATAR_SIZE * pixelScale(size, AVATAR_SIZE));

  return (
    <View style={[styles.circle, { width: side, height: side, backgroundColor: colors.track }]}>
      {layersOf(look).map((layer) => (
        <View key={layer} style={StyleSheet.absoluteFill}>
          <PixelImage source={AVATARS[layer]} artSize={AVATAR_SIZE} size={side} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: Radius.pill, overflow: 'hidden' },
});
