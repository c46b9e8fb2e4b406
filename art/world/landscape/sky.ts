import { GROUND_LINE } from '@/features/pet/scene/backdrop-layout';
import type { Daylight } from '@/features/pet/scene/daylight';

import { draw, grid, type Layer, type Picture } from '../../picture';
import { fillBelow, scatter, stand, strip, tilingLayer } from '../layer';
import { BIG_CLOUD, MOON, SMALL_CLOUD, STAR, SUN, WISP } from './sky-grids';

const BANDS = [
  { letter: '6', up: GROUND_LINE },
  { letter: '5', up: 92 },
  { letter: '4', up: 72 },
  { letter: '3', up: 57 },
  { letter: '2', up: 45 },
  { letter: '1', up: 36 },
];

const BAND_EDGE = `
  ....#####...............###.................#######.............
  ................................................................
  ##############....###############.....###################...####
  ................................................................
`;

export function drawSky(daylight: Daylight, isOvercast: boolean): Picture {
  const bands = BANDS.flatMap(({ letter, up }) => [
    ...fillBelow(letter, up),
    ...strip(draw(BAND_EDGE, { '#': letter }), up),
  ]);
  return tilingLayer(bands, isOvercast ? [] : lightsOf(daylight));
}

export function drawClouds(): Picture {
  return tilingLayer(
    stand(grid(BIG_CLOUD), [28, 62], [-84, 46], [-22, 88], [110, 72]),
    stand(grid(SMALL_CLOUD), [78, 48], [-56, 70], [40, 104], [-110, 98]),
    stand(grid(WISP), [-44, 56], [44, 80], [122, 52], [-30, 118]),
  );
}

function lightsOf(daylight: Daylight): Layer[] {
  switch (daylight) {
    case 'dawn':
      return stand(grid(SUN), [-14, 42]);
    case 'day':
      return stand(grid(SUN), [-14, 59]);
    case 'dusk':
      return stand(grid(SUN), [-15, 38]);
    case 'night':
      return [
        ...stand(grid('O'), ...scatter(110, 38, GROUND_LINE)),
        ...stand(grid('o'), ...scatter(37, 46, GROUND_LINE)),
        ...stand(grid(STAR), ...scatter(23, 48, GROUND_LINE)),
        ...stand(grid(MOON), [-14, 60]),
      ];
  }
}
