import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-services';

import type { Appearance, AppearanceMode } from '../store/appearance';

declare module '@/hooks/use-services' {
  interface Services {
    appearance: Appearance;
  }
}

export function useAppearance(): Appearance {
  return useServices().appearance;
}

export function useAppearanceMode(): AppearanceMode {
  return useStore(useAppearance().store, (state) => state.mode);
}
