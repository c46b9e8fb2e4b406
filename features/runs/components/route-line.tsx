import type { RoutePoint } from '@kilopaw/rules';
import { Circle, Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Canvas } from '@/components/ui/canvas';
import { Space } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { useLayoutWidth } from '../hooks/use-layout-width';
import { fitRoute, pathThrough, type DrawnPoint } from '../utils/route-drawing';
import { RouteFrame } from './route-frame';

const LINE_WIDTH = 3.5;
const MARKER_RADIUS = 7;

type RouteLineProps = {
  route: RoutePoint[];
  height: number;
  /** The route after this moment, in epoch milliseconds, is drawn as cut off. */
  endsAt?: number;
};

export function RouteLine({ route, height, endsAt = Infinity }: RouteLineProps): ReactElement {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const points = width > 0 ? fitRoute(route, { width, height, margin: Space.xl }) : [];
  const kept = points.filter((point) => point.t <= endsAt);
  const cut = points.slice(Math.max(0, kept.length - 1));

  return (
    <RouteFrame accessible role="img" aria-label="Route" height={height} onLayout={onLayout}>
      <Canvas style={StyleSheet.absoluteFill}>
        <Group style="stroke" strokeWidth={LINE_WIDTH} strokeCap="round" strokeJoin="round">
          {cut.length > 1 && <Path path={pathThrough(cut)} color={colors.borderStrong} />}
          {kept.length > 1 && <Path path={pathThrough(kept)} color={colors.accent} />}
        </Group>
        <Marker at={kept[0]} ring={colors.accent} centre={colors.background} />
        <Marker at={kept.at(-1)} ring={colors.background} centre={colors.ink} />
      </Canvas>
    </RouteFrame>
  );
}

type MarkerProps = { at: DrawnPoint | undefined; ring: string; centre: string };

function Marker({ at, ring, centre }: MarkerProps): ReactElement | null {
  if (!at) return null;
  return (
    <>
      <Circle cx={at.x} cy={at.y} r={MARKER_RADIUS} color={ring} />
      <Circle cx={at.x} cy={at.y} r={MARKER_RADIUS - Space.xxs} color={centre} />
    </>
  );
}
