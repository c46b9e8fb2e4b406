/** What a hardware step counter showed: all steps since the phone last started. */
export type CounterReading = { at: number; counter: number };

export function stepsBetweenReadings(earlier: CounterReading, later: CounterReading): number {
  const hasRestarted = later.counter < earlier.counter;
  return hasRestarted ? later.counter : later.counter - earlier.counter;
}

/** The first reading from `since` on is the baseline. Readings are in the order they were taken. */
export function stepsInReadings(readings: CounterReading[], since: number, until: number): number {
  let steps = 0;
  let previous: CounterReading | undefined;
  for (const reading of readings) {
    if (reading.at > until) break;
    if (previous) steps += stepsBetweenReadings(previous, reading);
    if (previous || reading.at >= since) previous = reading;
  }
  return steps;
}
