import { GROUND_LINE, LAYER_HEIGHT, LAYER_WIDTH } from '@/features/pet/scene/backdrop-layout';
import { scatterPoint } from '@/features/pet/scene/scatter-point';

import { at, compose, plot, type Layer, type Picture } from '../picture';

/** Pixels to the right of the pet, and above the ground that it stands on. */
type Spot = [right: number, up: number];

/** One layer of a backdrop. What crosses a side comes back in at the other, so that it tiles. */
export function tilingLayer(...parts: Layer[][]): Picture {
  const wrapped = parts
    .flat()
    .flatMap(({ picture, x, y }) =>
      [x - LAYER_WIDTH, x, x + LAYER_WIDTH].map((left) => at(picture, left, y)),
    );
  return compose(LAYER_WIDTH, LAYER_HEIGHT, wrapped);
}

/** Stands a copy of the picture on each spot, by the middle of its lower edge. */
export function stand(picture: Picture, ...spots: Spot[]): Layer[] {
  const centeredLeft = Math.floor((LAYER_WIDTH - picture.width) / 2);
  const groundedTop = GROUND_LINE - picture.height;
  return spots.map(([right, up]) => at(picture, centeredLeft + right, groundedTop - up));
}

/** Repeats the picture from side to side, with its lower edge at that height. */
export function strip(picture: Picture, up: number): Layer[] {
  return Array.from({ length: Math.ceil(LAYER_WIDTH / picture.width) }, (_, index) =>
    at(picture, index * picture.width, GROUND_LINE - picture.height - up),
  );
}

/** Fills everything below a height. With `waves`, the top rises and falls that many times. */
export function fillBelow(
  letter: string,
  up: number,
  { waves, swell }: { waves: number; swell: number } = { waves: 0, swell: 0 },
): Layer[] {
  const picture = plot(LAYER_WIDTH, LAYER_HEIGHT, (x, y) => {
    const angle = (2 * Math.PI * x) / LAYER_WIDTH;
    const rise = swell * (Math.sin(angle * waves) + Math.cos(angle * (2 * waves + 1)) / 3);
    return y >= GROUND_LINE - up - Math.round(rise) ? letter : undefined;
  });
  return [at(picture, 0, 0)];
}

/** Spots all along a layer between two heights, spread evenly but in no visible order. */
export function scatter(count: number, lowest: number, highest: number): Spot[] {
  return Array.from({ length: count }, (_, index) => {
    const { x, y } = scatterPoint(index + count * highest);
    return [Math.floor((x - 0.5) * LAYER_WIDTH), lowest + Math.round(y * (highest - lowest))];
  });
}
