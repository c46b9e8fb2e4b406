import type { Coat } from '@kilopaw/rules';
import type { ReactElement } from 'react';

import { SWATCHES } from '@/assets/pet/swatches';
import { PixelImage } from '@/components/pixel/pixel-image';

import { SWATCH_SIZE } from '../sprite/sheet-layout';

export function CoatSwatch({ coat, size }: { coat: Coat; size: number }): ReactElement {
  return <PixelImage source={SWATCHES[coat]} artSize={SWATCH_SIZE} size={size} />;
}
