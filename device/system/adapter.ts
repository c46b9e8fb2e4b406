import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Linking } from 'react-native';

import type { System } from './types';

export function createSystem(): System {
  SplashScreen.preventAutoHideAsync().catch(console.warn);

  return {
    newId: () => randomUUID(),
    openSettings: () => Linking.openSettings(),
    regionUnits() {
      const { measurementSystem } = getLocales()[0];
      return measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km';
    },
    onLink(listener) {
      Linking.getInitialURL().then((url) => url && listener(url), console.warn);
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    setAppearance: (mode) => Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode),
    hideSplash: () => SplashScreen.hide(),
  };
}
