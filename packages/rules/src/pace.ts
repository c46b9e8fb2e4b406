const FASTEST = { secondsPerKm: 180, cyclesPerSecond: 3 };
const SLOWEST = { secondsPerKm: 600, cyclesPerSecond: 1 };

/** Seconds per kilometre, or null where there is no distance or time to take a pace from. */
export function paceOf(run: { meters: number; activeSeconds: number }): number | null {
  if (run.meters <= 0 || run.activeSeconds <= 0) return null;
  return run.activeSeconds / (run.meters / 1000);
}

/** How many times a second the pet goes through its run cycle. At 0 it idles. */
export function runCyclesPerSecond(secondsPerKm: number | null): number {
  if (secondsPerKm === null || secondsPerKm > SLOWEST.secondsPerKm) return 0;

  const pace = Math.max(secondsPerKm, FASTEST.secondsPerKm);
  const effort = (SLOWEST.secondsPerKm - pace) / (SLOWEST.secondsPerKm - FASTEST.secondsPerKm);
  return SLOWEST.cyclesPerSecond + effort * (FASTEST.cyclesPerSecond - SLOWEST.cyclesPerSecond);
}
