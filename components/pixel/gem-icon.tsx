import type { ReactElement } from 'react';
import type { ImageRequireSource } from 'react-native';

import { GEM_SIZE } from './art-sizes';
import { PixelImage } from './pixel-image';

const GEM_IMAGE: ImageRequireSource = require('@/assets/world/gem.png');

export function GemIcon({ size }: { size: number }): ReactElement {
  return <PixelImage source={GEM_IMAGE} artSize={GEM_SIZE} size={size} />;
}
