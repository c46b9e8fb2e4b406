import { LANDSCAPE_LAYERS, type LandscapeLayer } from '@/features/pet/scene/backdrop-layout';
import type { Daylight } from '@/features/pet/scene/daylight';
import type { WeatherCode } from '@/features/pet/scene/particles';

import { grid, paint, sheet, type Picture } from '../../picture';
import { fillBelow, scatter, stand, strip, tilingLayer } from '../layer';
import * as distant from './distant-grids';
import { landscapePalette } from './lighting';
import { drawClouds, drawSky } from './sky';
import * as tree from './tree-grids';
import * as wayside from './wayside-grids';

export function drawLandscape(daylight: Daylight, weather?: WeatherCode): Picture {
  const layers: Record<LandscapeLayer, Picture> = {
    sky: drawSky(daylight, weather === 'weather-rain'),
    clouds: drawClouds(),
    mountains: drawMountains(),
    lake: drawLake(),
    meadow: drawMeadow(),
    path: drawPath(),
    verge: drawVerge(),
  };
  const backToFront = LANDSCAPE_LAYERS.map((name) => layers[name]);
  return paint(sheet(backToFront, 1), landscapePalette(daylight, weather));
}

function drawMountains(): Picture {
  return tilingLayer(
    fillBelow('k', 31, { waves: 4, swell: 3 }),
    stand(grid(distant.LOW_PEAK), [-82, 22], [40, 21], [-118, 18]),
    stand(grid(distant.HIGH_PEAK), [-27, 20], [96, 16]),
  );
}

function drawLake(): Picture {
  return tilingLayer(
    fillBelow('i', 23, { waves: 3, swell: 1.5 }),
    stand(grid(distant.FAR_WOOD), [-112, 21], [-56, 21], [34, 21], [54, 20], [104, 21]),
    stand(grid(distant.FAR_COPSE), [-88, 21], [-22, 21], [16, 21], [80, 22]),
    stand(grid(distant.COTTAGE), [-35, 21]),
    fillBelow('V', 20),
    fillBelow('v', 18, { waves: 7, swell: 0.8 }),
    stand(grid('VVVVVVV'), ...scatter(12, 14, 16)),
    stand(grid('zzzzz'), ...scatter(13, 11, 17)),
    stand(grid('zz'), ...scatter(17, 11, 19)),
    stand(grid(distant.SAILBOAT), [-74, 15]),
  );
}

function drawMeadow(): Picture {
  return tilingLayer(
    stand(grid(wayside.REEDS), [-52, 11], [-90, 11], [72, 11], [78, 10]),
    fillBelow('G', 12, { waves: 3, swell: 1 }),
    fillBelow('g', 10, { waves: 5, swell: 1 }),
    stand(grid(wayside.BUTTERCUPS), ...scatter(9, 7, 9)),
    stand(grid(tree.PINE), [-114, 10], [-100, 8], [118, 9]),
    stand(grid(tree.OAK), [44, 8]),
    stand(grid(tree.BUSH), [-60, 8], [60, 7], [128, 7]),
    stand(grid(wayside.FENCE), [-40, 7]),
    stand(grid(wayside.BENCH), [88, 7]),
    stand(grid(wayside.LANTERN), [101, 7]),
    stand(grid(wayside.ROCK), [-82, 8]),
    stand(grid(wayside.MUSHROOM), [36, 7], [-106, 7]),
  );
}

function drawPath(): Picture {
  return tilingLayer(
    fillBelow('g', 0),
    strip(grid(wayside.PATH), -8),
    stand(grid(wayside.PEBBLES), ...scatter(9, -4, 0)),
    stand(grid(wayside.MILESTONE), [-70, 5]),
    stand(grid(wayside.TUFT), ...scatter(14, -12, -10)),
  );
}

function drawVerge(): Picture {
  return tilingLayer(
    fillBelow('h', -12, { waves: 6, swell: 1.2 }),
    stand(grid(wayside.TUFT), ...scatter(40, -13, -12)),
    stand(grid(wayside.TALL_GRASS), ...scatter(22, -34, -18)),
    stand(grid(wayside.DAISY), ...scatter(23, -32, -10)),
    stand(grid(wayside.CAMPION), ...scatter(13, -30, -12)),
  );
}
