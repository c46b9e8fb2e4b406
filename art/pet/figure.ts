import { at, grid, type Layer } from '../picture';

/** One leg's way through a stride, from touching the ground to reaching for it again. */
export const STRIDE = ['land', 'bear', 'push', 'trail', 'fold', 'tuck', 'swing', 'reach'] as const;
export const LEG_POSES = ['stand', ...STRIDE] as const;
export const EAR_POSES = ['up', 'tilted', 'back'] as const;
export const FACES = ['calm', 'blink', 'eager', 'joy'] as const;

export type LegPose = (typeof LEG_POSES)[number];
export type EarPose = (typeof EAR_POSES)[number];
export type Face = (typeof FACES)[number];
export type TailPose = 'raised' | 'streaming';

export type Point = { x: number; y: number };

export type Head = {
  skull: Layer;
  ears: Record<EarPose, Layer>;
  faces: Record<Face, Layer>;
  flowerCenter: Point;
};

export type Body = {
  chest: Layer;
  rump: Layer;
  ruff?: Layer;
  tails: Record<TailPose, Layer>;
  satchelCenter: Point;
  satchelStrap: Layer;
};

export type Legs = {
  fore: Record<LegPose, Layer>;
  hind: Record<LegPose, Layer>;
  /** How far ahead of the near legs the far ones stand. */
  stance: number;
};

/** The drawings of one form, each placed where it is in a frame when the pet stands still. */
export type Figure = { head: Head; body: Body; legs: Legs };

export function part({ x, y }: Point, text: string): Layer {
  return at(grid(text), x, y);
}

/** Reads drawings set side by side like a film strip. An empty line starts another row of them. */
export function poses<Name extends string>(
  names: readonly Name[],
  corner: Point,
  text: string,
): Record<Name, Layer> {
  const drawings = text.trim().split('\n\n').flatMap(splitStrip);
  if (drawings.length !== names.length) {
    throw new Error(`There are ${drawings.length} drawings for ${names.join(', ')}.`);
  }
  const entries = drawings.map((drawing, index) => [names[index], part(corner, drawing)]);
  return Object.fromEntries(entries);
}

function splitStrip(strip: string): string[] {
  const lines = strip.split('\n').map((line) => line.trim().split(/ +/));
  const [firstLine = []] = lines;
  return firstLine.map((_, column) => lines.map((line) => line[column]).join('\n'));
}
