import type { BadgeCode } from '@kilopaw/rules';

import { MEDAL_SIZE } from '@/components/pixel/art-sizes';

import { OUTLINE } from '../../colors';
import { at, center, compose, draw, outline, type Picture } from '../../picture';
import * as calendar from './calendar-emblems';
import * as distance from './distance-emblems';
import { EMBLEM_COLORS } from './emblem-colors';
import * as pet from './pet-emblems';
import { drawPlate, drawRibbon, type Plate } from './plates';
import * as time from './time-emblems';
import * as total from './total-emblems';

type Design = Plate & { emblem: string };

const DESIGNS: Record<BadgeCode, Design> = {
  'first-run': design('round', 'bronze', 'sky', distance.SHOE),
  '5k': design('round', 'bronze', 'green', distance.FIVE_K),
  '10k': design('round', 'bronze', 'blue', distance.TEN_K),
  '15k': design('round', 'silver', 'violet', distance.FIFTEEN_K),
  'half-marathon': design('round', 'silver', 'red', distance.HALF),
  '30k': design('round', 'silver', 'teal', distance.THIRTY_K),
  marathon: design('round', 'gold', 'blue', distance.TROPHY),
  ultra: design('round', 'gold', 'navy', distance.FLAME),
  'runs-10': design('hexagon', 'bronze', 'teal', total.TEN_RUNS),
  'runs-50': design('hexagon', 'silver', 'orange', total.FIFTY_RUNS),
  'runs-100': design('hexagon', 'gold', 'red', total.HUNDRED_RUNS),
  'runs-250': design('hexagon', 'gold', 'violet', total.TWO_FIFTY_RUNS),
  'total-100': design('shield', 'bronze', 'green', total.SIGNPOST),
  'total-500': design('shield', 'silver', 'teal', total.COMPASS),
  'total-1000': design('shield', 'gold', 'navy', total.GLOBE),
  'one-hour': design('octagon', 'silver', 'blue', time.STOPWATCH),
  'two-hours': design('octagon', 'gold', 'red', time.HOURGLASS),
  'three-days': design('square', 'bronze', 'cream', calendar.CLOVER),
  'seven-days': design('square', 'gold', 'sky', calendar.RAINBOW),
  weekend: design('square', 'bronze', 'teal', calendar.TENT),
  'big-month': design('square', 'silver', 'violet', calendar.CALENDAR),
  'twelve-months': design('square', 'gold', 'blue', calendar.FOUR_SEASON_TREE),
  'welcome-back': design('square', 'silver', 'green', calendar.HOUSE),
  'early-bird': design('octagon', 'silver', 'pink', time.BIRD),
  'night-owl': design('octagon', 'silver', 'navy', time.OWL),
  'first-indoor': design('octagon', 'bronze', 'violet', time.TREADMILL),
  'first-watch': design('octagon', 'bronze', 'sky', time.WATCH),
  'second-form': design('star', 'silver', 'cream', pet.SPROUT),
  'third-form': design('star', 'gold', 'violet', pet.CROWN),
  'new-friend': design('star', 'gold', 'teal', pet.TWO_HEARTS),
};

const RIBBONS: Record<Plate['shape'], Plate['enamel']> = {
  round: 'red',
  hexagon: 'blue',
  shield: 'green',
  octagon: 'teal',
  square: 'orange',
  star: 'pink',
};

// See-through, so that one image is faint on both the light page and the dark one.
const LOCKED_ALPHA = '66';

export function drawMedal(code: BadgeCode): Picture {
  const { emblem, ...plate } = DESIGNS[code];
  const face = center(outline(draw(emblem, EMBLEM_COLORS), OUTLINE), drawPlate(plate));
  const ribbon = drawRibbon(RIBBONS[plate.shape]);
  return compose(MEDAL_SIZE, MEDAL_SIZE, [
    at(ribbon, (MEDAL_SIZE - ribbon.width) / 2, 0),
    at(face, (MEDAL_SIZE - face.width) / 2, MEDAL_SIZE - face.height),
  ]);
}

export function drawLockedMedal(code: BadgeCode): Picture {
  const medal = drawMedal(code);
  return { ...medal, pixels: medal.pixels.map((color) => color && faintGrey(color)) };
}

function faintGrey(color: string): string {
  // Green carries most of a colour's brightness.
  const green = color.slice(3, 5);
  return `#${green.repeat(3)}${LOCKED_ALPHA}`;
}

function design(
  shape: Plate['shape'],
  metal: Plate['metal'],
  enamel: Plate['enamel'],
  emblem: string,
): Design {
  return { shape, metal, enamel, emblem };
}
