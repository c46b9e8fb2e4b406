export const DEFAULT_STRIDE_METERS = 0.78;
export const MIN_STRIDE_METERS = 0.3;
export const MAX_STRIDE_METERS = 2;

export function metersForSteps(steps: number, strideMeters: number): number {
  return Math.round(steps * strideMeters);
}
