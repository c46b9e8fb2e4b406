import { GROUND_LINE, ROOM_LAYERS, type RoomLayer } from '@/features/pet/scene/backdrop-layout';

import { OUTLINE } from '../../colors';
import { fill, grid, mirror, paint, sheet } from '../../picture';
import type { Layer, Palette, Picture } from '../../picture';
import { fillBelow, stand, strip, tilingLayer } from '../layer';
import * as room from './room-grids';

const CUT_OUT = '_';

const COLORS: Palette = {
  o: OUTLINE,
  1: '#f6dfc0',
  2: '#f1d5b4',
  3: '#ddb99e',
  4: '#aed0c8',
  5: '#9cc2bd',
  6: '#84aaae',
  c: '#fff6e2',
  C: '#e3cdb6',
  M: '#e6b683',
  m: '#d9a472',
  n: '#bb845e',
  N: '#96634f',
  w: '#ffffff',
  W: '#dcdceb',
  s: '#9fa0bd',
  S: '#565370',
  q: '#f79a80',
  r: '#e8705f',
  R: '#b94f55',
  y: '#ffd662',
  Y: '#e5a23e',
  l: '#9bdb78',
  g: '#5cb464',
  G: '#39845a',
  a: '#bfeaf8',
  b: '#6ba6e6',
  B: '#4e78c2',
};

export function drawRoom(): Picture {
  const layers: Record<RoomLayer, Picture> = {
    belt: tilingLayer(strip(grid(room.BELT), -2)),
    room: cutOut(drawInterior()),
  };
  const backToFront = ROOM_LAYERS.map((name) => layers[name]);
  return paint(sheet(backToFront, 1), COLORS);
}

function drawInterior(): Picture {
  const wallpaper = sheet([fill(4, GROUND_LINE, '1'), fill(4, GROUND_LINE, '2')], 2);
  return tilingLayer(
    fillBelow('m', 0),
    strip(wallpaper, 0),
    [-10, -20, -30, -40].flatMap((up) => strip(grid(room.FLOORBOARDS), up)),
    strip(grid(room.PANELLING), 0),
    strip(fill(1, GROUND_LINE, 'c'), 80),
    strip(grid(room.CEILING), 74),
    strip(grid(room.BUNTING), 67),
    stand(fill(1, 14, 'N'), [4, 62]),
    stand(grid(room.LAMP), [4, 56]),
    windowAt(-42, 20),
    stand(grid(room.CLOCK), [35, 41]),
    stand(grid(room.SHELF), [58, 28], [-92, 26]),
    stand(grid(room.PLANT), [-54, -4], [88, -4]),
    stand(grid(room.BOWL), [56, -7]),
    stand(grid(room.DECK), [3, -8]),
    stand(grid(room.CONSOLE), [33, 1]),
  );
}

function windowAt(right: number, up: number): Layer[] {
  const pane = fill(15, 13, CUT_OUT);
  const curtain = grid(room.CURTAIN);
  return [
    ...stand(fill(36, 31, 'c'), [right, up]),
    ...stand(pane, [right - 8, up + 2], [right + 9, up + 2]),
    ...stand(pane, [right - 8, up + 16], [right + 9, up + 16]),
    ...stand(fill(40, 1, 'c'), [right, up]),
    ...stand(fill(40, 1, '3'), [right, up - 1]),
    ...stand(fill(48, 1, 'N'), [right, up + 31]),
    ...stand(curtain, [right - 17, up + 5]),
    ...stand(mirror(curtain), [right + 18, up + 5]),
  ];
}

function cutOut(picture: Picture): Picture {
  const pixels = picture.pixels.map((letter) => (letter === CUT_OUT ? undefined : letter));
  return { ...picture, pixels };
}
