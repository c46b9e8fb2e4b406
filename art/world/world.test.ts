import { BADGE_CODES, BELTS } from '@kilopaw/rules';

import { GROUND_LINE, LAYER_WIDTH } from '@/features/pet/scene/backdrop-layout';

import { grid, pixelAt, type Picture } from '../picture';
import { drawBelt } from './belts';
import { stand, tilingLayer } from './layer';
import { drawLockedMedal, drawMedal } from './medals/medals';

function countDistinct(pictures: Picture[]) {
  return new Set(pictures.map((picture) => picture.pixels.join())).size;
}

it('draws 30 medals that all differ, earned or locked', () => {
  const medals = BADGE_CODES.flatMap((code) => [drawMedal(code), drawLockedMedal(code)]);

  expect(countDistinct(medals)).toBe(60);
});

it('draws nine belts that all differ', () => {
  expect(countDistinct(BELTS.map(({ code }) => drawBelt(code)))).toBe(9);
});

it('carries a picture that crosses the right edge of a layer on at the left', () => {
  const layer = tilingLayer(stand(grid('ab'), [LAYER_WIDTH / 2, 0]));

  expect(pixelAt(layer, LAYER_WIDTH - 1, GROUND_LINE - 1)).toBe('a');
  expect(pixelAt(layer, 0, GROUND_LINE - 1)).toBe('b');
});
