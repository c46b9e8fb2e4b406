const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/**
 * The wait after that many failures in a row. `jitter`, from 0 to 1, takes off up to half, so that
 * phones do not all return at once after an outage.
 */
export function backoffMs(failureCount: number, jitter: number): number {
  const fullDelayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return Math.round(fullDelayMs * (1 - jitter / 2));
}
