import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ImageSourcePropType } from 'react-native';

import { pixelScale } from './pixel-scale';

type PixelImageProps = {
  /** A square PNG that art/ has enlarged, since `Image` blurs what it enlarges itself. */
  source: ImageSourcePropType;
  /** The drawing's width in art pixels. */
  artSize: number;
  size: number;
};

/** Still pixel art that needs no Skia canvas. It is decoration: the text beside it names it. */
export function PixelImage({ source, artSize, size }: PixelImageProps): ReactElement {
  const drawnSize = artSize * pixelScale(size, artSize);

  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      <Image source={source} fadeDuration={0} style={{ width: drawnSize, height: drawnSize }} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
