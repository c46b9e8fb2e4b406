import { FRAME_SIZE } from '@/features/pet/sprite/sheet-layout';

import {
  at,
  compose,
  neighborsOf,
  outline,
  pixelAt,
  plot,
  type Layer,
  type Picture,
} from '../picture';
import type { Point } from './figure';

export const OUTLINE_LETTER = '#';
const CREASE_LETTER = '%';

/** Slides the rows so that the top moves right by `pixels` and the bottom stays. */
export function bentSideways({ picture, x: left, y: top }: Layer, pixels: number): Layer[] {
  return Array.from({ length: picture.height }, (_, y) => {
    const row = plot(picture.width, 1, (x) => pixelAt(picture, x, y));
    return at(row, left + Math.round(pixels * (1 - y / picture.height)), top + y);
  });
}

/** Slides the columns so that the left end moves up by `pixels` and the right end stays. */
export function bentUpwards({ picture, x: left, y: top }: Layer, pixels: number): Layer[] {
  return Array.from({ length: picture.width }, (_, x) => {
    const column = plot(1, picture.height, (_x, y) => pixelAt(picture, x, y));
    return at(column, left + x, top - Math.round(pixels * (1 - x / picture.width)));
  });
}

/** Where one part lies over another, a crease in the fur's darkest shade keeps them apart. */
export function overlap(behind: Picture, front: Picture): Picture {
  const edge = outlined(front);
  return plot(FRAME_SIZE, FRAME_SIZE, (x, y) => {
    const isCrease = pixelAt(edge, x, y) && pixelAt(behind, x, y);
    return pixelAt(front, x, y) ?? (isCrease ? CREASE_LETTER : pixelAt(behind, x, y));
  });
}

export function outlined(frame: Picture): Picture {
  return inFrame([at(outline(frame, OUTLINE_LETTER), -1, -1)]);
}

/** A lone clear pixel between two outlines would flicker as the legs cross. */
export function withoutPinholes(frame: Picture): Picture {
  return plot(FRAME_SIZE, FRAME_SIZE, (x, y) => {
    const isEnclosed = neighborsOf(frame, x, y).every(Boolean);
    return pixelAt(frame, x, y) ?? (isEnclosed ? OUTLINE_LETTER : undefined);
  });
}

/** Bending leaves one-pixel bumps and notches where it crosses a step in the drawing's edge. */
export function smoothed(frame: Picture): Picture {
  return plot(FRAME_SIZE, FRAME_SIZE, (x, y) => {
    const neighbors = neighborsOf(frame, x, y).filter(Boolean);
    if (neighbors.length <= 1) return undefined;
    return pixelAt(frame, x, y) ?? (neighbors.length >= 3 ? neighbors[0] : undefined);
  });
}

export function centeredOn({ x, y }: Point, picture: Picture): Layer {
  return at(picture, x - Math.floor(picture.width / 2), y - Math.floor(picture.height / 2));
}

export function moved({ picture, x, y }: Layer, forward: number, up: number): Layer {
  return at(picture, x + forward, y - up);
}

export function inFrame(layers: Layer[]): Picture {
  return compose(FRAME_SIZE, FRAME_SIZE, layers);
}
