import { AppState, type AppStateStatus } from 'react-native';

import type { Lifecycle } from './types';

export function createLifecycle(): Lifecycle {
  return {
    isForeground: () => isVisible(AppState.currentState),
    onChange(listener) {
      let wasVisible = isVisible(AppState.currentState);
      const subscription = AppState.addEventListener('change', (state) => {
        if (isVisible(state) === wasVisible) return;
        wasVisible = !wasVisible;
        listener(wasVisible);
      });
      return () => subscription.remove();
    },
  };
}

// iOS is "inactive" while a permission prompt or Control Centre lies over the app.
function isVisible(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}
