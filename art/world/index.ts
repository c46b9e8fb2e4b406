import { BADGE_CODES, BELTS, isOfKind, ITEM_CODES } from '@kilopaw/rules';

import { BELT_SIZE, GEM_SIZE, MEDAL_SIZE } from '@/components/pixel/art-sizes';
import { DAYLIGHTS, type Daylight } from '@/features/pet/scene/daylight';

import type { ArtImage } from '../art-file';
import { center, enlarge, fill, type Picture } from '../picture';
import { drawBelt } from './belts';
import { drawGem } from './gem';
import { drawLandscape } from './landscape/landscape';
import { drawLockedMedal, drawMedal } from './medals/medals';
import { drawMedalSparkles } from './medals/sparkles';
import { drawParticleSheets } from './particles';
import { drawRoom } from './room/room';

// `PixelImage` stays crisp as long as it shrinks an image, so icons are stored this much larger.
const ICON_ENLARGEMENT = 8;

export function worldImages(): ArtImage[] {
  return [
    ...DAYLIGHTS.flatMap(landscapes),
    image('room', drawRoom()),
    ...Object.entries(drawParticleSheets()).map(([code, picture]) => image(code, picture)),
    icon('gem', drawGem(), GEM_SIZE),
    icon('medal-sparkles', drawMedalSparkles(), MEDAL_SIZE),
    ...BELTS.map(({ code }) => icon(`belts/${code}`, drawBelt(code), BELT_SIZE)),
    ...BADGE_CODES.map((code) => icon(`medals/${code}`, drawMedal(code), MEDAL_SIZE)),
    ...BADGE_CODES.map((code) => icon(`locked-medals/${code}`, drawLockedMedal(code), MEDAL_SIZE)),
  ];
}

function landscapes(daylight: Daylight): ArtImage[] {
  const weathers = ITEM_CODES.filter((code) => isOfKind(code, 'weather'));
  return [undefined, ...weathers].map((weather) =>
    image(`landscapes/${weather ?? 'clear'}-${daylight}`, drawLandscape(daylight, weather)),
  );
}

function icon(name: string, picture: Picture, size: number): ArtImage {
  const square = center(picture, fill(size, size, undefined));
  return image(name, enlarge(square, ICON_ENLARGEMENT));
}

function image(name: string, picture: Picture): ArtImage {
  return { path: `assets/world/${name}.png`, picture };
}
