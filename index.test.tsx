import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

// The entry, the adapters and the libraries are all real here. Only native code is mocked.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// HealthKit's library binds every method of its native objects as it loads.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => new Proxy({}, { get: () => jest.fn() }) },
}));

// jest-expo otherwise passes for Expo Go, which has no background location.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const hideSplash = jest.fn();

// jest-expo supplies Expo's other native modules.
Object.assign(globalThis.expo.modules, {
  ExpoAudio: { AudioPlayer: class {}, AudioRecorder: class {} },
  ExpoLightSensor: {},
  ExpoSecureStore: { getValueWithKeyAsync: async () => null },
  ExpoSplashScreen: { preventAutoHideAsync: async () => true, hide: hideSplash },
  StepCounter: { stopAsync: async () => {} },
  WatchLink: { connection: async () => 'unpaired', listInbox: async () => [] },
});

function launch() {
  process.env.EXPO_PUBLIC_API_URL = 'https://kilopaw.test';
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('./index');

  const [, provideApp] = register.mock.lastCall;
  const App = provideApp();
  render(<App />);
}

it('goes from the splash screen to Welcome on a new phone', async () => {
  launch();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(hideSplash).toHaveBeenCalled();
});
