import { COATS, TIER_NAMES, type Coat } from '@kilopaw/rules';
import type { ReactElement } from 'react';

import { SWATCHES } from '@/assets/pet/swatches';
import { PixelImage } from '@/components/pixel/pixel-image';
import { Tag } from '@/components/ui/tag';
import { Typography } from '@/constants/theme';

import { SWATCH_SIZE } from '../sprite/sheet-layout';

export function CoatTag({ coat }: { coat: Coat }): ReactElement {
  const { name, tier } = COATS[coat];
  return (
    <Tag
      label={`${name} · ${TIER_NAMES[tier]}`}
      tone={tier === 'rare' ? 'accent' : 'neutral'}
      left={
        <PixelImage source={SWATCHES[coat]} artSize={SWATCH_SIZE} size={Typography.tag.fontSize} />
      }
    />
  );
}
