import type { RunMode } from '@kilopaw/rules';

import { pixelScale, snapToDevice } from '@/components/pixel/pixel-scale';

import { FOOT_LINE } from '../sprite/sheet-layout';
import { GROUND_LINE, LAYER_HEIGHT } from './backdrop-layout';

const LEAST_WIDTH: Record<RunMode, number> = { outdoor: 74, indoor: 86 };
const LEAST_GROUND = 10;
const MOST_GROUND = LAYER_HEIGHT - GROUND_LINE;
const LEAST_HEIGHT = FOOT_LINE + LEAST_GROUND;
const GROUND_SHARE_OF_SPARE_HEIGHT = 0.3;

// A taller box zooms in, so that it never sees past the top of the sky.
const TALL_HEIGHT = 128;

export type Box = { width: number; height: number };

/** Where the box's edges fall, in art pixels from the ground under the pet. */
export type Bounds = { left: number; right: number; top: number; bottom: number };

export type Framing = { scale: number; bounds: Bounds };

/** Shows the pet as large as the box allows, and fills the rest with its surroundings. */
export function frameScene(box: Box, place: RunMode): Framing {
  const fittingScale = Math.min(
    pixelScale(box.width, LEAST_WIDTH[place]),
    pixelScale(box.height, LEAST_HEIGHT),
  );
  const scale = Math.max(fittingScale, pixelScale(box.height, TALL_HEIGHT));

  const height = box.height / scale;
  const spareGround = (height - LEAST_HEIGHT) * GROUND_SHARE_OF_SPARE_HEIGHT;
  const top = Math.floor(Math.min(LEAST_GROUND + spareGround, MOST_GROUND) - height);
  const left = -snapToDevice(box.width / 2) / scale;
  return { scale, bounds: { left, right: left + box.width / scale, top, bottom: top + height } };
}
