import { MEDAL_SIZE } from '@/components/pixel/art-sizes';

import { at, compose, draw, type Picture } from '../../picture';
import { EMBLEM_COLORS } from './emblem-colors';

const LARGE = `
  ...Y...
  ...Y...
  ..YyY..
  YYycyYY
  ..YyY..
  ...Y...
  ...Y...
`;

const SMALL = `
  .Y.
  YyY
  .Y.
`;

export function drawMedalSparkles(): Picture {
  const large = draw(LARGE, EMBLEM_COLORS);
  const small = draw(SMALL, EMBLEM_COLORS);
  return compose(MEDAL_SIZE, MEDAL_SIZE, [
    at(large, 1, 5),
    at(small, 18, 0),
    at(large, 33, 9),
    at(small, 37, 25),
    at(large, 28, 33),
    at(small, 6, 36),
    at(small, 0, 23),
  ]);
}
