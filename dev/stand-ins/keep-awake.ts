import type { KeepAwake } from '@/device/keep-awake/types';

export type StandInKeepAwake = KeepAwake & { isHeld(): boolean };

export function createStandInKeepAwake(): StandInKeepAwake {
  let isHeld = false;

  return {
    hold() {
      isHeld = true;
      return () => {
        isHeld = false;
      };
    },
    isHeld: () => isHeld,
  };
}
