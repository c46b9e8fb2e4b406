import type { BeltCode } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import type { ImageRequireSource } from 'react-native';

import { BELT_SIZE } from './art-sizes';
import { PixelImage } from './pixel-image';

const BELT_IMAGES: Record<BeltCode, ImageRequireSource> = {
  white: require('@/assets/world/belts/white.png'),
  yellow: require('@/assets/world/belts/yellow.png'),
  orange: require('@/assets/world/belts/orange.png'),
  green: require('@/assets/world/belts/green.png'),
  blue: require('@/assets/world/belts/blue.png'),
  purple: require('@/assets/world/belts/purple.png'),
  brown: require('@/assets/world/belts/brown.png'),
  red: require('@/assets/world/belts/red.png'),
  black: require('@/assets/world/belts/black.png'),
};

export function BeltImage({ code, size }: { code: BeltCode; size: number }): ReactElement {
  return <PixelImage source={BELT_IMAGES[code]} artSize={BELT_SIZE} size={size} />;
}
