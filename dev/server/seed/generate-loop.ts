import { moveBy, type Offset, type Position, type RoutePoint } from '@kilopaw/rules';

/** A park in Edinburgh. */
const HOME: Position = { lat: 55.9412, lng: -3.1923 };
const SECONDS_PER_POINT = 3;
const BENDS = [2, 3, 5, 8, 13];

type Random = () => number;
type Effort = { startedAtMs: number; meters: number; secondsPerKm: number };

/** A winding loop of about the given length, run at a pace that drifts as on hills. */
export function generateLoop(effort: Effort, random: Random): RoutePoint[] {
  const pointCount = Math.round((effort.meters * effort.secondsPerKm) / 1000 / SECONDS_PER_POINT);
  const outline = generateOutline(pointCount, random);
  const steps = outline.map((offset, index) => lengthBetween(outline[index - 1] ?? offset, offset));
  const scale = effort.meters / steps.reduce((sum, step) => sum + step);
  const hillPhase = random() * 2 * Math.PI;

  let meters = 0;
  let t = effort.startedAtMs;
  return outline.map(({ eastMeters, northMeters }, index) => {
    const stepMeters = (steps[index] ?? 0) * scale;
    const hills = 0.05 * Math.sin(meters / 530 + hillPhase) + 0.03 * Math.cos(meters / 1700);
    meters += stepMeters;
    t += stepMeters * effort.secondsPerKm * (1 + hills);
    return {
      ...moveBy(HOME, { eastMeters: eastMeters * scale, northMeters: northMeters * scale }),
      t: Math.round(t),
      acc: 4 + Math.round(random() * 4),
    };
  });
}

/** A closed curve: a stretched circle whose radius swells and shrinks in a few waves. */
function generateOutline(pointCount: number, random: Random): Offset[] {
  const stretch = 1 + random();
  const waves = BENDS.map((count) => ({
    count,
    size: (0.2 + 0.5 * random()) / count,
    phase: random() * 2 * Math.PI,
  }));

  return Array.from({ length: pointCount + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    const swells = waves.map((wave) => wave.size * Math.sin(wave.count * angle + wave.phase));
    const radius = swells.reduce((sum, swell) => sum + swell, 1);
    return {
      eastMeters: stretch * radius * Math.cos(angle),
      northMeters: radius * Math.sin(angle),
    };
  });
}

function lengthBetween(from: Offset, to: Offset): number {
  return Math.hypot(to.eastMeters - from.eastMeters, to.northMeters - from.northMeters);
}
