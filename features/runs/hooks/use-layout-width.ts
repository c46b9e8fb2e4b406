import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, 0 until it is laid out. A Skia canvas has no `onLayout` of its own. */
export function useLayoutWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const [width, setWidth] = useState(0);
  return { width, onLayout: (event) => setWidth(event.nativeEvent.layout.width) };
}
