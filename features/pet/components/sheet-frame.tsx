import { Group, Image, useImage } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { SHEETS } from '@/assets/pet/sheets';
import { NEAREST } from '@/components/pixel/sampling';

import { FRAME_SIZE, frameAfter, SHEET_COLUMNS, type Clip } from '../sprite/sheet-layout';

type SheetFrameProps = {
  sheet: keyof typeof SHEETS;
  clip: Clip;
  /** How many times the clip has played. Without it, the clip's first frame shows. */
  cycles?: DerivedValue<number>;
  width?: number;
  height?: number;
};

/** One frame of a sheet, drawn at the origin at one unit for each art pixel. */
export function SheetFrame({
  sheet,
  clip,
  cycles,
  width = FRAME_SIZE,
  height = FRAME_SIZE,
}: SheetFrameProps): ReactElement | null {
  const image = useImage(SHEETS[sheet]);
  const frame = useDerivedValue(() => frameAfter(cycles?.get() ?? 0, clip));
  const x = useDerivedValue(() => -(frame.get() % SHEET_COLUMNS) * width);
  const y = useDerivedValue(() => -Math.floor(frame.get() / SHEET_COLUMNS) * height);

  if (!image) return null;
  return (
    <Group clip={{ x: 0, y: 0, width, height }}>
      <Image
        image={image}
        x={x}
        y={y}
        width={image.width()}
        height={image.height()}
        sampling={NEAREST}
      />
    </Group>
  );
}
