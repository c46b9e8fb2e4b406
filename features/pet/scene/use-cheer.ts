import { useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDevice } from '@/hooks/use-services';

import type { PetMotion } from '../hooks/use-pet-motion';
import { CELEBRATE_CYCLES_PER_SECOND } from '../sprite/sheet-layout';

const LEAP_COUNT = 2;
const LEAPS = {
  duration: (1000 * LEAP_COUNT) / CELEBRATE_CYCLES_PER_SECOND,
  easing: Easing.linear,
};

/** The pet's answer to a tap. `cheering` is null until then, and again once it has landed. */
export function useCheer(): { cheering: PetMotion | null; cheer: () => void } {
  const { haptics } = useDevice();
  const [isCheering, setIsCheering] = useState(false);
  const cycles = useSharedValue(0);

  function cheer(): void {
    if (isCheering) return;
    haptics.play('select');
    setIsCheering(true);
    cycles.set(0);
    cycles.set(
      withTiming(LEAP_COUNT, LEAPS, () => {
        'worklet';
        scheduleOnRN(setIsCheering, false);
      }),
    );
  }

  return { cheering: isCheering ? { motion: 'celebrate', cycles } : null, cheer };
}
