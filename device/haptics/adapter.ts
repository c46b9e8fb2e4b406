import * as ExpoHaptics from 'expo-haptics';

import type { HapticKind, Haptics } from './types';

const EFFECTS: Record<HapticKind, () => Promise<void>> = {
  select: () => ExpoHaptics.selectionAsync(),
  control: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Heavy),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};

export function createHaptics(): Haptics {
  return {
    play(kind) {
      EFFECTS[kind]().catch(console.warn);
    },
  };
}
