import { offsetFrom, type RoutePoint } from '@kilopaw/rules';

export type DrawnPoint = { x: number; y: number; t: number; startsStretch?: boolean };

type Box = { width: number; height: number; margin: number };

/** A few steps are not blown up to fill the box. */
const MIN_SPAN_METERS = 50;
const MIN_VISIBLE_STEP = 1;

/** Centres a route in a box, north up, with one scale for both directions. */
export function fitRoute(route: RoutePoint[], { width, height, margin }: Box): DrawnPoint[] {
  const [origin] = route;
  if (!origin) return [];

  const placed = route.map((point) => ({ point, offset: offsetFrom(origin, point) }));
  const east = extentOf(placed.map(({ offset }) => offset.eastMeters));
  const north = extentOf(placed.map(({ offset }) => offset.northMeters));
  const scale = Math.min((width - 2 * margin) / east.span, (height - 2 * margin) / north.span);

  return placed.map(({ point, offset }) => ({
    x: width / 2 + (offset.eastMeters - east.middle) * scale,
    y: height / 2 - (offset.northMeters - north.middle) * scale,
    t: point.t,
    startsStretch: point.startsStretch,
  }));
}

/** SVG path data with a gap before each stretch. Steps too small to see are left out. */
export function pathThrough(points: DrawnPoint[]): string {
  const commands: string[] = [];
  let pen: DrawnPoint | undefined;
  for (const point of points) {
    const from = point.startsStretch ? undefined : pen;
    if (from && Math.hypot(point.x - from.x, point.y - from.y) < MIN_VISIBLE_STEP) continue;

    commands.push(`${from ? 'L' : 'M'}${point.x.toFixed(1)} ${point.y.toFixed(1)}`);
    pen = point;
  }
  return commands.join(' ');
}

function extentOf(meters: number[]): { middle: number; span: number } {
  // Spreading a long route into Math.min would overflow the stack.
  const least = meters.reduce((a, b) => Math.min(a, b));
  const most = meters.reduce((a, b) => Math.max(a, b));
  return { middle: (least + most) / 2, span: Math.max(MIN_SPAN_METERS, most - least) };
}
