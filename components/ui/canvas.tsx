import { Group, Canvas as SkiaCanvas, type CanvasProps } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { useIsOnShow } from '@/hooks/use-is-on-show';

/**
 * Use this in place of Skia's own. On iOS, what Skia draws in the background or on a hidden tab
 * is lost, and the canvas stays blank or stale until its nodes next change.
 */
export function Canvas({ children, ...canvas }: CanvasProps): ReactElement {
  const isOnShow = useIsOnShow();

  return (
    <SkiaCanvas {...canvas}>
      {children}
      {/* An empty node, whose return has Skia draw everything again. */}
      {isOnShow && <Group />}
    </SkiaCanvas>
  );
}
