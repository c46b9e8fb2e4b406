import type { PetLook } from '@kilopaw/rules';
import { Fill, Group } from '@shopify/react-native-skia';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/hooks/use-theme';

import { useCycles } from '../hooks/use-cycles';
import {
  CELEBRATE_CYCLES_PER_SECOND,
  IDLE_CYCLES_PER_SECOND,
  type Backdrop,
} from '../sprite/sheet-layout';
import { PetSprite } from './pet-sprite';
import { Stage, StageLayer } from './stage';

const FLASH_MS = 450;
const CONFETTI_MS = 1600;
const BACKDROP_CYCLES_PER_SECOND = 0.6;
const LEAP_COUNT = 4;

type CelebrationProps = {
  label: string;
  look: PetLook;
  backdrop: Backdrop;
  maxHeight: number;
  isRevealed: boolean;
  /** The Skia nodes on stage until the reveal. */
  children: ReactNode;
};

/** After a flash the pet leaps for joy in a burst of confetti, and then settles. */
export function Celebration({
  label,
  look,
  backdrop,
  maxHeight,
  isRevealed,
  children,
}: CelebrationProps): ReactElement {
  const { colors } = useTheme();
  const seconds = useCycles(isRevealed ? 1 : 0);
  const turns = useDerivedValue(() => seconds.get() * BACKDROP_CYCLES_PER_SECOND);
  const leaps = useDerivedValue(() => seconds.get() * CELEBRATE_CYCLES_PER_SECOND);
  const breaths = useDerivedValue(() => seconds.get() * IDLE_CYCLES_PER_SECOND);
  const leapingOpacity = useDerivedValue(() => (leaps.get() < LEAP_COUNT ? 1 : 0));
  const settledOpacity = useDerivedValue(() => 1 - leapingOpacity.get());

  const flashOpacity = useSharedValue(1);
  const burst = useSharedValue(0);
  const confettiOpacity = useDerivedValue(() => (burst.get() < 1 ? 1 : 0));

  useEffect(() => {
    if (!isRevealed) return;
    flashOpacity.set(withTiming(0, { duration: FLASH_MS }));
    burst.set(withTiming(1, { duration: CONFETTI_MS, easing: Easing.linear }));
  }, [isRevealed, flashOpacity, burst]);

  return (
    <Stage label={label} maxHeight={maxHeight}>
      {!isRevealed && children}
      {/* Mounted from the start, so that its sheets have loaded by the reveal. */}
      <Group opacity={isRevealed ? 1 : 0}>
        <StageLayer backdrop={backdrop} layer="backdrop" cycles={turns} />
        <Group opacity={confettiOpacity}>
          <StageLayer backdrop={backdrop} layer="confetti" cycles={burst} />
        </Group>
        <Group opacity={leapingOpacity}>
          <PetSprite look={look} motion="celebrate" cycles={leaps} />
        </Group>
        <Group opacity={settledOpacity}>
          <PetSprite look={look} motion="idle" cycles={breaths} />
        </Group>
        <Fill color={colors.flash} opacity={flashOpacity} />
      </Group>
    </Stage>
  );
}
