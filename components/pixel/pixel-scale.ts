import { PixelRatio } from 'react-native';

/**
 * The most points for each art pixel at which the art still fits. It is a whole number of device
 * pixels, because otherwise some art pixels come out wider than their neighbours.
 */
export function pixelScale(points: number, artPixels: number): number {
  const density = PixelRatio.get();
  const devicePixels = Math.floor((points * density) / artPixels);
  return Math.max(1, devicePixels) / density;
}

export function snapToDevice(points: number): number {
  return PixelRatio.roundToNearestPixel(points);
}
