import { Group, Image, type SkImage } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { NEAREST } from '@/components/pixel/sampling';

import { GROUND_LINE, LAYER_HEIGHT, LAYER_WIDTH } from './backdrop-layout';
import type { Framing } from './framing';

type BackdropLayerProps = {
  backdrop: SkImage;
  /** The layer's place in the backdrop, from the back. */
  index: number;
  framing: Framing;
  /** The layer moves left by `speed` art pixels for each unit of `progress`. */
  progress: DerivedValue<number>;
  speed: number;
};

export function BackdropLayer({
  backdrop,
  index,
  framing,
  progress,
  speed,
}: BackdropLayerProps): ReactElement {
  const devicePixels = framing.scale * PixelRatio.get();
  // In whole device pixels the art stays sharp, and a slow layer seldom redraws the canvas.
  const shift = useDerivedValue(() => {
    const artPixels = (progress.get() * speed) % LAYER_WIDTH;
    return Math.round(artPixels * devicePixels) / devicePixels;
  });
  const transform = useDerivedValue(() => [{ translateX: -shift.get() }]);

  return (
    <Group transform={transform}>
      {tileLefts(framing).map((left) => (
        <Image
          key={left}
          image={backdrop}
          x={left}
          y={-GROUND_LINE - index * LAYER_HEIGHT}
          width={backdrop.width()}
          height={backdrop.height()}
          sampling={NEAREST}
        />
      ))}
    </Group>
  );
}

/** One tile is centred on the pet, and a spare one waits at the right to scroll in. */
function tileLefts({ bounds }: Framing): number[] {
  const tilesEachSide = Math.round(bounds.right / LAYER_WIDTH);
  return Array.from(
    { length: 2 * tilesEachSide + 2 },
    (_, tile) => (tile - tilesEachSide - 0.5) * LAYER_WIDTH,
  );
}
