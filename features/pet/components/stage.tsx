import { Group } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { pixelScale, snapToDevice } from '@/components/pixel/pixel-scale';
import { Canvas } from '@/components/ui/canvas';
import { Radius } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { STAGE, STAGE_CLIPS, type Backdrop } from '../sprite/sheet-layout';
import { SheetFrame } from './sheet-frame';

type StageProps = {
  label: string;
  maxHeight: number;
  /** Skia nodes, in art pixels from the middle of the ground. */
  children: ReactNode;
};

export function Stage({ label, maxHeight, children }: StageProps): ReactElement {
  const { colors } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const scale = pixelScale(maxHeight, STAGE.height);
  const width = Math.min(windowWidth, STAGE.width * scale);
  const origin = [{ translateX: snapToDevice(width / 2) }, { translateY: STAGE.footLine * scale }];

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { maxWidth: width, backgroundColor: colors.surfaceRaised }]}
    >
      <Canvas style={{ width, height: STAGE.height * scale }}>
        <Group transform={[...origin, { scale }]}>
          <StageLayer backdrop="calm" layer="backdrop" />
          {children}
        </Group>
      </Canvas>
    </View>
  );
}

type StageLayerProps = {
  backdrop: Backdrop;
  layer: keyof typeof STAGE_CLIPS;
  cycles?: DerivedValue<number>;
};

export function StageLayer({ backdrop, layer, cycles }: StageLayerProps): ReactElement {
  return (
    <Group transform={[{ translateX: -STAGE.width / 2 }, { translateY: -STAGE.footLine }]}>
      <SheetFrame
        sheet={`stage-${backdrop}`}
        clip={STAGE_CLIPS[layer]}
        cycles={cycles}
        width={STAGE.width}
        height={STAGE.height}
      />
    </Group>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignSelf: 'center',
    alignItems: 'center',
    borderRadius: Radius.scene,
    overflow: 'hidden',
  },
});
