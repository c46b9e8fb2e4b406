import { PixelRatio } from 'react-native';

import { FOOT_LINE, FRAME_SIZE } from '../sprite/sheet-layout';
import { GROUND_LINE, LAYER_HEIGHT } from './backdrop-layout';
import { frameScene } from './framing';

describe.each([
  { width: 288, height: 110, density: 2 },
  { width: 361, height: 402.5, density: 3 },
  { width: 379.43, height: 219, density: 2.625 },
  { width: 360, height: 800, density: 1.5 },
])('a scene of $width × $height points at density $density', ({ density, ...box }) => {
  beforeEach(() => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(density);
  });

  it('puts every art pixel on whole device pixels', () => {
    const { scale, bounds } = frameScene(box, 'outdoor');

    for (const artPixels of [1, bounds.left, bounds.top]) {
      const devicePixels = artPixels * scale * density;
      expect(devicePixels).toBeCloseTo(Math.round(devicePixels));
    }
  });

  it('shows the whole pet', () => {
    const { bounds } = frameScene(box, 'outdoor');

    expect(bounds.right - bounds.left).toBeGreaterThanOrEqual(FRAME_SIZE);
    expect(bounds.top).toBeLessThanOrEqual(-FOOT_LINE);
    expect(bounds.bottom).toBeGreaterThan(0);
  });

  it('sees nothing above or below the backdrop', () => {
    const { bounds } = frameScene(box, 'outdoor');

    expect(bounds.top).toBeGreaterThanOrEqual(-GROUND_LINE);
    expect(bounds.bottom).toBeLessThanOrEqual(LAYER_HEIGHT - GROUND_LINE);
  });
});
