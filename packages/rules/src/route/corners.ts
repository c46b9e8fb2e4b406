import { offsetFrom, type Offset, type Position } from './geometry';

/** The positions at which a path leaves the straight line by over `meters` (Douglas–Peucker). */
export function cornersOf<Point extends Position>(path: Point[], meters: number): Point[] {
  const start = path[0];
  const end = path.at(-1);
  if (!start || !end || path.length < 3) return [];

  const line = offsetFrom(start, end);
  const distances = path.slice(1, -1).map((point) => metersOffLine(offsetFrom(start, point), line));
  const furthestMeters = Math.max(...distances);
  const index = distances.indexOf(furthestMeters) + 1;
  const corner = path[index];
  if (!corner || furthestMeters <= meters) return [];

  const before = cornersOf(path.slice(0, index + 1), meters);
  const after = cornersOf(path.slice(index), meters);
  return [...before, corner, ...after];
}

/** Measured to the line's nearest point, so that turning back makes a corner too. */
function metersOffLine(point: Offset, line: Offset): number {
  const lengthSquared = line.eastMeters ** 2 + line.northMeters ** 2;
  const along = point.eastMeters * line.eastMeters + point.northMeters * line.northMeters;
  const share = along <= 0 ? 0 : Math.min(1, along / lengthSquared);
  return Math.hypot(
    point.eastMeters - share * line.eastMeters,
    point.northMeters - share * line.northMeters,
  );
}
