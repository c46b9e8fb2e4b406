import { Atlas, useImage, useRectBuffer, useRSXformBuffer } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { ImageRequireSource } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { NEAREST } from '@/components/pixel/sampling';

import type { Bounds } from './framing';
import { PARTICLE_SIZE, particleAt, particleCount, type WeatherCode } from './particles';

const SHEETS: Record<WeatherCode, ImageRequireSource> = {
  'weather-rain': require('@/assets/world/weather-rain.png'),
  'weather-snow': require('@/assets/world/weather-snow.png'),
  'weather-leaves': require('@/assets/world/weather-leaves.png'),
};

// Enough for pixel art, and a quarter of the work on a 120 Hz screen.
const UPDATES_PER_SECOND = 30;

type WeatherProps = { code: WeatherCode; bounds: Bounds; seconds: DerivedValue<number> };

export function Weather({ code, bounds, seconds }: WeatherProps): ReactElement | null {
  const sheet = useImage(SHEETS[code]);
  const count = particleCount(code, bounds);
  const time = useDerivedValue(
    () => Math.floor(seconds.get() * UPDATES_PER_SECOND) / UPDATES_PER_SECOND,
  );

  const cells = useRectBuffer(count, (cell, index) => {
    'worklet';
    const { column, row } = particleAt(code, bounds, index, time.get());
    cell.setXYWH(column * PARTICLE_SIZE, row * PARTICLE_SIZE, PARTICLE_SIZE, PARTICLE_SIZE);
  });
  const places = useRSXformBuffer(count, (place, index) => {
    'worklet';
    const { x, y } = particleAt(code, bounds, index, time.get());
    place.set(1, 0, x, y);
  });

  if (!sheet) return null;
  return <Atlas image={sheet} sprites={cells} transforms={places} sampling={NEAREST} />;
}
