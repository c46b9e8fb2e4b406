import type { HapticKind, Haptics } from '@/device/haptics/types';

export type StandInHaptics = Haptics & { played: HapticKind[] };

export function createStandInHaptics(): StandInHaptics {
  const played: HapticKind[] = [];
  return { played, play: (kind) => played.push(kind) };
}
