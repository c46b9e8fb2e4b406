import { runCyclesPerSecond } from '@kilopaw/rules';
import type { SharedValue } from 'react-native-reanimated';

import { IDLE_CYCLES_PER_SECOND, type Motion } from '../sprite/sheet-layout';
import { useCycles } from './use-cycles';

export type PetMotion = { motion: Motion; cycles: SharedValue<number> };

/** The pet runs at the runner's pace, and idles when that is too slow to be a run. */
export function usePetMotion(secondsPerKm: number | null): PetMotion {
  const runRate = runCyclesPerSecond(secondsPerKm);
  const isRunning = runRate > 0;
  const cycles = useCycles(isRunning ? runRate : IDLE_CYCLES_PER_SECOND);
  return { motion: isRunning ? 'run' : 'idle', cycles };
}
