import { drawParticleSheets } from '@/art/world/particles';

import { PARTICLE_SIZE, particleAt, particleCount, type WeatherCode } from './particles';

const BOUNDS = { left: -40, right: 40, top: -70, bottom: 16 };

function particlesAt(code: WeatherCode, seconds: number) {
  const length = particleCount(code, BOUNDS);
  return Array.from({ length }, (_, index) => particleAt(code, BOUNDS, index, seconds));
}

describe.each(['weather-rain', 'weather-snow', 'weather-leaves'] as const)('%s', (code) => {
  it('falls', () => {
    expect(particleAt(code, BOUNDS, 0, 0.1).y).toBeGreaterThan(particleAt(code, BOUNDS, 0, 0).y);
  });

  it.each([0, 7, 86_400])('is in every quarter of the scene after %i seconds', (seconds) => {
    const quarters = particlesAt(code, seconds).map(({ x, y }) => `${x < 0} ${y < -27}`);

    expect(new Set(quarters).size).toBe(4);
  });

  it('uses its sheet up to the last cell and no further', () => {
    const particles = Array.from({ length: 200 }, (_, step) => particlesAt(code, step / 7)).flat();

    expect(drawParticleSheets()[code]).toMatchObject({
      width: (Math.max(...particles.map(({ column }) => column)) + 1) * PARTICLE_SIZE,
      height: (Math.max(...particles.map(({ row }) => row)) + 1) * PARTICLE_SIZE,
    });
  });
});
