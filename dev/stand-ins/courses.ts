import { metersBetween, moveBy, type Position } from '@kilopaw/rules';

type Course = { name: string; meters: number; positionAt(meters: number): Position };

/** East and north on a sketch of any scale. */
type Corner = [east: number, north: number];

const START: Position = { lat: 52.358, lng: 4.8686 };
const ROUNDING_PASSES = 3;

// prettier-ignore
const PARK_SKETCH: Corner[] = [
  [0, 0], [22, -3], [40, 2], [52, -6], [74, -8], [96, 0], [104, 14], [122, 18], [134, 32],
  [128, 50], [110, 56], [98, 46], [84, 48], [80, 64], [62, 74], [40, 70], [34, 56], [42, 42],
  [30, 32], [12, 40], [-8, 42], [-22, 28], [-18, 8], [0, 0],
];
// prettier-ignore
const POND_SKETCH: Corner[] = [
  [0, 0], [14, -3], [28, 3], [30, 15], [20, 18], [12, 26], [-2, 23], [-8, 8], [0, 0],
];
// prettier-ignore
const RIVER_SKETCH: Corner[] = [
  [0, 0], [18, 10], [30, 6], [46, 14], [50, 32], [68, 40], [86, 32], [104, 42], [112, 58],
  [104, 64], [96, 50], [84, 44], [66, 52], [42, 40], [38, 22], [16, 22], [-6, 10], [0, 0],
];

export const COURSES = {
  park: courseFrom('Park', 5205, PARK_SKETCH),
  pond: courseFrom('Pond', 1005, POND_SKETCH),
  lake: courseFrom('Lake', 3005, POND_SKETCH),
  river: courseFrom('River', 21_115, RIVER_SKETCH),
};

export type CourseCode = keyof typeof COURSES;

function courseFrom(name: string, meters: number, sketch: Corner[]): Course {
  let corners = sketch;
  for (let pass = 0; pass < ROUNDING_PASSES; pass++) corners = roundCorners(corners);

  const sketchMeters = piecesOf(corners, 1).at(-1)?.toMeters ?? 1;
  const pieces = piecesOf(corners, meters / sketchMeters);

  function positionAt(metersAlong: number): Position {
    const piece = pieces.find(({ toMeters }) => toMeters >= metersAlong);
    if (!piece) return START;

    const share = (metersAlong - piece.fromMeters) / (piece.toMeters - piece.fromMeters);
    return {
      lat: between(piece.from.lat, piece.to.lat, share),
      lng: between(piece.from.lng, piece.to.lng, share),
    };
  }

  return { name, meters, positionAt };
}

/** One pass of Chaikin's corner cutting, which keeps both ends in place. */
function roundCorners(corners: Corner[]): Corner[] {
  const cuts = corners.flatMap((to, index) => {
    const from = corners[index - 1];
    if (!from) return [];
    return [0.25, 0.75].map((share): Corner => [
      between(from[0], to[0], share),
      between(from[1], to[1], share),
    ]);
  });
  return [...corners.slice(0, 1), ...cuts, ...corners.slice(-1)];
}

type Piece = { from: Position; to: Position; fromMeters: number; toMeters: number };

function piecesOf(corners: Corner[], scale: number): Piece[] {
  const pieces: Piece[] = [];
  for (const [east, north] of corners.slice(1)) {
    const { to: from, toMeters: fromMeters } = pieces.at(-1) ?? { to: START, toMeters: 0 };
    const to = moveBy(START, { eastMeters: east * scale, northMeters: north * scale });
    pieces.push({ from, to, fromMeters, toMeters: fromMeters + metersBetween(from, to) });
  }
  return pieces;
}

function between(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}
