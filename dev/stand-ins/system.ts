import type { Units } from '@kilopaw/rules';

import type { System } from '@/device/system/types';

export type StandInSystem = System & {
  state: { settingsOpenedCount: number; regionUnits: Units; appearance: string };
  openLink(url: string): void;
};

export function createStandInSystem(newId: () => string): StandInSystem {
  const state: StandInSystem['state'] = {
    settingsOpenedCount: 0,
    regionUnits: 'km',
    appearance: 'system',
  };
  const listeners = new Set<(url: string) => void>();

  return {
    state,
    newId,
    async openSettings() {
      state.settingsOpenedCount += 1;
    },
    regionUnits: () => state.regionUnits,
    onLink(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openLink: (url) => listeners.forEach((listener) => listener(url)),
    setAppearance(mode) {
      state.appearance = mode;
    },
    hideSplash: () => undefined,
  };
}
