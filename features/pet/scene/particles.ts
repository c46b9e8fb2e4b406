import type { ItemCodeOf } from '@kilopaw/rules';

import type { Bounds } from './framing';
import { scatterPoint } from './scatter-point';

// A weather's sheet has a row for each variety of particle: falling frames, then landed ones.
export const PARTICLE_SIZE = 6;
const VARIETY_COUNT = 3;
const FALLING_FRAMES = 4;
const LANDED_FRAMES = 2;

/** The farthest particles land this far above the pet's paws, at the edge of the lake. */
const FARTHEST_LANDING = -16;

export type WeatherCode = ItemCodeOf<'weather'>;

/** Distances are in art pixels, and speeds in art pixels a second. */
type Weather = {
  areaPerParticle: number;
  fallSpeed: number;
  windSpeed: number;
  sway: number;
  framesPerSecond: number;
  landedSeconds: number;
};

const WEATHERS: Record<WeatherCode, Weather> = {
  'weather-rain': {
    areaPerParticle: 100,
    fallSpeed: 100,
    windSpeed: -30,
    sway: 0,
    framesPerSecond: 0,
    landedSeconds: 0.14,
  },
  'weather-snow': {
    areaPerParticle: 130,
    fallSpeed: 11,
    windSpeed: -2,
    sway: 2,
    framesPerSecond: 2,
    landedSeconds: 2,
  },
  'weather-leaves': {
    areaPerParticle: 420,
    fallSpeed: 13,
    windSpeed: -8,
    sway: 5,
    framesPerSecond: 3,
    landedSeconds: 2.5,
  },
};

/** Where a particle is drawn, and which cell of its sheet shows. */
type Particle = { x: number; y: number; column: number; row: number };

export function particleCount(code: WeatherCode, bounds: Bounds): number {
  const area = (bounds.right - bounds.left) * (bounds.bottom - bounds.top);
  return Math.round(area / WEATHERS[code].areaPerParticle);
}

/** A particle falls, lies a moment and starts again elsewhere. The time alone says where it is. */
export function particleAt(
  code: WeatherCode,
  bounds: Bounds,
  index: number,
  seconds: number,
): Particle {
  'worklet';
  const weather = WEATHERS[code];
  const { x: lane, y: headStart, z: nearness } = scatterPoint(index);
  const startY = bounds.top - PARTICLE_SIZE;
  const landingY = FARTHEST_LANDING + nearness * (bounds.bottom - FARTHEST_LANDING);
  const fallSpeed = weather.fallSpeed * (0.75 + nearness / 2);
  const fallSeconds = (landingY - startY) / fallSpeed;

  const lifeSeconds = fallSeconds + weather.landedSeconds;
  const lives = seconds / lifeSeconds + headStart;
  const age = (lives % 1) * lifeSeconds;
  const secondsFallen = Math.min(age, fallSeconds);

  const span = bounds.right - bounds.left + PARTICLE_SIZE;
  const startFromRight = ((lane + scatterPoint(Math.floor(lives)).x) % 1) * span;
  const blown = secondsFallen * weather.windSpeed + Math.sin(secondsFallen + index) * weather.sway;

  const fallingFrame = Math.floor(age * weather.framesPerSecond + index) % FALLING_FRAMES;
  const landedFrame = Math.floor(((age - fallSeconds) / weather.landedSeconds) * LANDED_FRAMES);
  return {
    x: bounds.right - ((span + startFromRight - blown) % span),
    y: startY + secondsFallen * fallSpeed,
    column: age < fallSeconds ? fallingFrame : FALLING_FRAMES + landedFrame,
    row: index % VARIETY_COUNT,
  };
}
