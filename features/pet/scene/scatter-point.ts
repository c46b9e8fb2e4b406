const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Steps of irrational length cover the unit cube evenly, however many points are taken. */
export function scatterPoint(index: number): { x: number; y: number; z: number } {
  'worklet';
  const steps = Math.abs(index);
  return {
    x: (steps * GOLDEN_RATIO) % 1,
    y: (steps * Math.SQRT2) % 1,
    z: (steps * Math.sqrt(3)) % 1,
  };
}
