const SAMPLES = 30;
/** In pure noise, the closest third of the speeds spans about half of their median change. */
const CHANGE_PER_SPREAD = 2;

/**
 * Returns a function that takes the speed of each step between fixes, and gives the GPS noise in
 * metres a second, whatever accuracy the phone claims. Corners make speeds change and a new pace
 * makes them spread, but only noise does both, so the smaller of the two is taken.
 */
export function createJitterMeter(): (speed: number) => number {
  const speeds: number[] = [];
  const changes: number[] = [];
  let jitter = Infinity;

  return (speed) => {
    // A phone that repeats its position tells nothing about its noise.
    if (speed === 0) return jitter;

    const previous = speeds.at(-1);
    remember(speeds, speed);
    if (previous === undefined) return jitter;

    remember(changes, Math.abs(speed - previous));
    jitter = Math.min(median(changes), CHANGE_PER_SPREAD * spreadOfClosestThird(speeds));
    return jitter;
  };
}

function remember(samples: number[], value: number): void {
  samples.push(value);
  if (samples.length > SAMPLES) samples.shift();
}

function median(values: number[]): number {
  return sorted(values)[Math.floor(values.length / 2)] ?? Infinity;
}

function spreadOfClosestThird(values: number[]): number {
  const rising = sorted(values);
  const third = Math.ceil(rising.length / 3);
  return rising.reduce(
    (least, value, index) => Math.min(least, (rising[index + third] ?? Infinity) - value),
    Infinity,
  );
}

/** A typed array sorts numbers natively, with no comparing function to call for each pair. */
function sorted(values: number[]): Float64Array {
  return new Float64Array(values).sort();
}
