import {
  formatDistance,
  formatDistanceLeft,
  formatCountOf,
  MAX_STRIDE_METERS,
  METERS_PER_UNIT,
  MIN_STRIDE_METERS,
  parseDecimal,
  strideMetersSchema,
  type Units,
} from '@kilopaw/rules';

export type StrideInput = { strideMeters: number } | { error: string };

/** "0.78", or "0.785" where the millimetres matter. */
export function strideFigure(strideMeters: number): string {
  return strideMeters.toFixed(3).replace(/0$/, '');
}

export function readStride(text: string): StrideInput {
  const result = strideMetersSchema.safeParse(parseDecimal(text));
  if (result.success) return { strideMeters: Number(strideFigure(result.data)) };
  return { error: result.error.issues.map((issue) => issue.message).join(' ') };
}

/** The stride that makes a run's steps come to the distance that the treadmill showed. */
export function readTreadmillDistance(text: string, steps: number, units: Units): StrideInput {
  const strideMeters = ((parseDecimal(text) ?? 0) * METERS_PER_UNIT[units]) / steps;
  if (strideMetersSchema.safeParse(strideMeters).success) {
    return { strideMeters: Number(strideFigure(strideMeters)) };
  }
  const least = formatDistanceLeft(steps * MIN_STRIDE_METERS, units);
  const most = formatDistance(steps * MAX_STRIDE_METERS, units);
  return {
    error: `For ${formatCountOf(steps, 'step')}, enter a distance from ${least} to ${most}.`,
  };
}
