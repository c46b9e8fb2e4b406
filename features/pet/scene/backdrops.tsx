import { useImage } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { ImageRequireSource } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { BackdropLayer } from './backdrop-layer';
import { LANDSCAPE_LAYERS, ROOM_LAYERS, type LandscapeLayer } from './backdrop-layout';
import type { Daylight } from './daylight';
import type { Framing } from './framing';
import { LANDSCAPES } from './landscape-images';
import type { WeatherCode } from './particles';

const ROOM: ImageRequireSource = require('@/assets/world/room.png');

type Movement = {
  /** Art pixels that the pet has run. */
  travel: DerivedValue<number>;
  seconds: DerivedValue<number>;
};

const PARALLAX: Record<LandscapeLayer, { follows: keyof Movement; speed: number }> = {
  sky: { follows: 'travel', speed: 0 },
  clouds: { follows: 'seconds', speed: 0.8 },
  mountains: { follows: 'travel', speed: 0.04 },
  lake: { follows: 'travel', speed: 0.12 },
  meadow: { follows: 'travel', speed: 0.55 },
  path: { follows: 'travel', speed: 1 },
  verge: { follows: 'travel', speed: 1.3 },
};

type LandscapeProps = Movement & { daylight: Daylight; weather?: WeatherCode; framing: Framing };

export function Landscape({ daylight, weather, framing, ...movement }: LandscapeProps): ReactNode {
  const backdrop = useImage(LANDSCAPES[weather ?? 'clear'][daylight]);
  if (!backdrop) return null;

  return LANDSCAPE_LAYERS.map((layer, index) => (
    <BackdropLayer
      key={layer}
      backdrop={backdrop}
      index={index}
      framing={framing}
      progress={movement[PARALLAX[layer].follows]}
      speed={PARALLAX[layer].speed}
    />
  ));
}

type RoomProps = Pick<Movement, 'travel'> & { framing: Framing };

export function Room({ framing, travel }: RoomProps): ReactNode {
  const backdrop = useImage(ROOM);
  if (!backdrop) return null;

  return ROOM_LAYERS.map((layer, index) => (
    <BackdropLayer
      key={layer}
      backdrop={backdrop}
      index={index}
      framing={framing}
      progress={travel}
      speed={layer === 'belt' ? 1 : 0}
    />
  ));
}
