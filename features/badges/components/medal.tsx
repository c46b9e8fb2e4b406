import type { BadgeCode } from '@kilopaw/rules';
import type { ReactElement } from 'react';

import { MEDAL_SIZE } from '@/components/pixel/art-sizes';
import { PixelImage } from '@/components/pixel/pixel-image';

import { EARNED_MEDALS, LOCKED_MEDALS } from './medal-images';

type MedalProps = { code: BadgeCode; locked?: boolean; size: number };

export function Medal({ code, locked = false, size }: MedalProps): ReactElement {
  const images = locked ? LOCKED_MEDALS : EARNED_MEDALS;
  return <PixelImage source={images[code]} artSize={MEDAL_SIZE} size={size} />;
}
