import { LANDSCAPE_LAYERS, type LandscapeLayer } from '@/features/pet/scene/backdrop-layout';
import type { Daylight } from '@/features/pet/scene/daylight';

import { grid, paint, sheet, type Picture } from '../../picture';
import { fillBelow, scatter, stand, strip, tilingLayer } from '../layer';
import * as distant from './distant-grids';
import { landscapePalette } from './lighting';
import { drawClouds, drawSky } from './sky';
import * as tree from './tree-grids';
import * as wayside from './wayside-grids';

export function drawLandscape(daylight: Daylight): Picture {
  const layers: Record<LandscapeLayer, Picture> = {
    sky: drawSky(daylight),
    clouds: drawClouds(),
    mountains: drawMountains(),
    lake: drawLake(),
    meadow: drawMeadow(),
    path: drawPath(),
    verge: drawVerge(),
  };
  const backToFront = LANDSCAPE_LAYERS.map((name) => layers[name]);
  return paint(sheet(backToFront, 1), landscapePalette(daylight));
}

function drawMountains(): Picture {
  return tilingLayer(
    fillBelow('k', 31, { waves: 4, swell: 3 }),
    stand(grid(distant.LOW_PEAK), [-66, 22], [50, 21], [-104, 18]),
    stand(grid(distant.HIGH_PEAK), [4, 20], [104, 16]),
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
    stand(grid(wayside.REEDS), [-52, 10], [-90, 10], [72, 10], [78, 9]),
    fillBelow('G', 11, { waves: 3, swell: 1 }),
    fillBelow('g', 8, { waves: 5, swell: 1 }),
    stand(grid(wayside.BUTTERCUPS), ...scatter(9, 5, 7)),
    stand(grid(tree.PINE), [-114, 8], [-100, 6], [118, 7]),
    stand(grid(tree.OAK), [46, 6]),
    stand(grid(tree.BUSH), [-60, 6], [60, 5], [128, 5]),
    stand(grid(wayside.FENCE), [-40, 5]),
    stand(grid(wayside.BENCH), [88, 5]),
    stand(grid(wayside.LANTERN), [101, 5]),
    stand(grid(wayside.ROCK), [-82, 6]),
    stand(grid(wayside.MUSHROOM), [36, 5], [-106, 5]),
  );
}

function drawPath(): Picture {
  return tilingLayer(
    fillBelow('g', 0),
    strip(grid(wayside.PATH), -10),
    stand(grid(wayside.PEBBLES), ...scatter(9, -6, -2)),
    stand(grid(wayside.MILESTONE), [-70, 3]),
    stand(grid(wayside.TUFT), ...scatter(14, -14, -12)),
  );
}

function drawVerge(): Picture {
  return tilingLayer(
    fillBelow('h', -14, { waves: 6, swell: 1.2 }),
    stand(grid(wayside.TUFT), ...scatter(40, -15, -14)),
    stand(grid(wayside.TALL_GRASS), ...scatter(22, -34, -18)),
    stand(grid(wayside.DAISY), ...scatter(23, -30, -12)),
    stand(grid(wayside.CAMPION), ...scatter(13, -28, -13)),
  );
}
