import type { Form } from '@kilopaw/rules';
import { Group, Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

const WIDTHS: Record<Form, number> = { 1: 24, 2: 30, 3: 36 };
const OPACITY = 0.16;

/** The rows of a flat oval under the paws. */
const ROWS = [
  { y: -2, inset: 3 },
  { y: -1, inset: 0 },
  { y: 0, inset: 0 },
  { y: 1, inset: 3 },
];

export function PetShadow({ form }: { form: Form }): ReactElement {
  const width = WIDTHS[form];
  return (
    <Group opacity={OPACITY}>
      {ROWS.map(({ y, inset }) => (
        <Rect key={y} x={inset - width / 2} y={y} width={width - 2 * inset} height={1} />
      ))}
    </Group>
  );
}
