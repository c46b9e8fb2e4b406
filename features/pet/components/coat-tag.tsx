import { COATS, TIER_NAMES, type Coat } from '@kilopaw/rules';
import type { ReactElement } from 'react';

import { Tag } from '@/components/ui/tag';
import { Typography } from '@/constants/theme';

import { CoatSwatch } from './coat-swatch';

export function CoatTag({ coat }: { coat: Coat }): ReactElement {
  const { name, tier } = COATS[coat];
  return (
    <Tag
      label={`${name} · ${TIER_NAMES[tier]}`}
      tone={tier === 'rare' ? 'accent' : 'neutral'}
      left={<CoatSwatch coat={coat} size={Typography.tag.fontSize} />}
    />
  );
}
