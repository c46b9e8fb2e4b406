import { OUTLINE } from '../../colors';
import { draw, outline, plot, type Palette, type Picture } from '../../picture';

const PLATE_SIZE = 30;
const MIDDLE = PLATE_SIZE / 2;
const RIM_WIDTH = 3;

/** For each row from the top, how far the plate reaches to either side of its middle. */
const SHAPES = {
  round: withLowerHalf([4, 7, 8, 10, 11, 12, 12, 13, 14, 14, 14, 15, 15, 15, 15]),
  hexagon: withLowerHalf([2, 4, 6, 8, 10, 12, 14, 14, 14, 14, 14, 14, 14, 14, 14]),
  octagon: withLowerHalf([7, 8, 9, 10, 11, 12, 13, 14, 15, 15, 15, 15, 15, 15, 15]),
  square: withLowerHalf([0, 11, 13, 13, 14, 14, 14, 14, 14, 14, 14, 14, 14, 14, 14]),
  star: withLowerHalf([2, 3, 4, 11, 12, 12, 12, 12, 12, 12, 12, 13, 14, 15, 15]),
  shield: [
    3, 6, 13, 14, 14, 14, 14, 14, 14, 14, 14, 14, 14, 14, 14, 14, 14, 14, 14, 13, 13, 13, 12, 11,
    10, 9, 8, 6, 4, 2,
  ],
};

const METALS = {
  bronze: { glint: '#ffe0b8', light: '#f2b077', base: '#cf8049', shade: '#96503c' },
  silver: { glint: '#ffffff', light: '#e9eef7', base: '#b9c2d8', shade: '#8387ab' },
  gold: { glint: '#fffbd9', light: '#ffe473', base: '#f7b733', shade: '#c47529' },
};

const ENAMELS = {
  sky: { light: '#a9e2fb', base: '#7cc8f2', shade: '#5398d6' },
  blue: { light: '#5f9bf0', base: '#3f76d9', shade: '#3050a8' },
  navy: { light: '#55579e', base: '#41417f', shade: '#2f2b5c' },
  teal: { light: '#45c4b5', base: '#259d9b', shade: '#1f6c7c' },
  green: { light: '#66c267', base: '#3d9c57', shade: '#286b4d' },
  cream: { light: '#fff8e0', base: '#ffe9b5', shade: '#dfb583' },
  orange: { light: '#ffa95e', base: '#f2803d', shade: '#bd5136' },
  red: { light: '#ea5c5e', base: '#c93a4e', shade: '#8c2648' },
  pink: { light: '#ffcfd6', base: '#faa9bd', shade: '#d676a0' },
  violet: { light: '#a27ae0', base: '#8056c4', shade: '#573893' },
};

const RIBBON = `
  aabwwbbc......ccbwwbbc
  .aabwwbbc....ccbwwbbc.
  .aabwwbbc....ccbwwbbc.
  ..aabwwbbc..ccbwwbbc..
  ..aabwwbbc..ccbwwbbc..
  ...aabwwbbcocbwwbbc...
  ...aabwwbbcocbwwbbc...
  ....aabwwbbcocwbbc....
  ....cccccccccccccc....
`;

export type Plate = {
  shape: keyof typeof SHAPES;
  metal: keyof typeof METALS;
  enamel: keyof typeof ENAMELS;
};

/** An enamel face sunk into a metal rim, lit from the top left. */
export function drawPlate(plate: Plate): Picture {
  const picture = plot(PLATE_SIZE, PLATE_SIZE, (x, y) => {
    if (!isOnPlate(plate, x, y)) return undefined;
    return isOnFace(plate, x, y) ? faceColor(plate, x, y) : rimColor(plate, x, y);
  });
  return outline(picture, OUTLINE);
}

export function drawRibbon(enamel: Plate['enamel']): Picture {
  const { light, base, shade } = ENAMELS[enamel];
  const palette: Palette = { a: light, b: base, c: shade, w: ENAMELS.cream.light, o: OUTLINE };
  return outline(draw(RIBBON, palette), OUTLINE);
}

function rimColor(plate: Plate, x: number, y: number): string {
  const metal = METALS[plate.metal];
  const isOuterEdge = !isWithin(plate, x, y, 1);
  const isInnerEdge = isWithin(plate, x, y, RIM_WIDTH - 1);
  const facesLight = x + y < PLATE_SIZE - 1;
  if (isInnerEdge) return facesLight ? metal.base : metal.light;
  if (facesLight) return Math.abs(x - y) <= 2 ? metal.glint : metal.light;
  return isOuterEdge ? metal.shade : metal.base;
}

function faceColor(plate: Plate, x: number, y: number): string {
  const enamel = ENAMELS[plate.enamel];
  const isInRimShadow = !isOnFace(plate, x - 1, y) || !isOnFace(plate, x, y - 1);
  if (isInRimShadow) return enamel.shade;
  return x + y < PLATE_SIZE - 4 ? enamel.light : enamel.base;
}

function isOnFace(plate: Plate, x: number, y: number): boolean {
  return isWithin(plate, x, y, RIM_WIDTH);
}

function isWithin(plate: Plate, x: number, y: number, margin: number): boolean {
  return (
    isOnPlate(plate, x - margin, y) &&
    isOnPlate(plate, x + margin, y) &&
    isOnPlate(plate, x, y - margin) &&
    isOnPlate(plate, x, y + margin)
  );
}

function isOnPlate(plate: Plate, x: number, y: number): boolean {
  const reach = SHAPES[plate.shape][y] ?? 0;
  return x >= MIDDLE - reach && x < MIDDLE + reach;
}

function withLowerHalf(upperHalf: number[]): number[] {
  return [...upperHalf, ...[...upperHalf].reverse()];
}
