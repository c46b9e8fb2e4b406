import type { Lifecycle } from '@/device/lifecycle/types';

export type StandInLifecycle = Lifecycle & {
  setForeground(isForeground: boolean): void;
  dropListeners(): void;
};

export function createStandInLifecycle(): StandInLifecycle {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isForeground = true;

  return {
    isForeground: () => isForeground,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground(value) {
      isForeground = value;
      listeners.forEach((listener) => listener(value));
    },
    dropListeners: () => listeners.clear(),
  };
}
