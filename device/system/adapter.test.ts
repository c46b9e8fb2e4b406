import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import { createSystem } from './adapter';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: async () => true }));

it.each([
  ['us', 'mi'],
  ['uk', 'mi'],
  ['metric', 'km'],
  [null, 'km'],
])('takes the measurement system %s as %s', (measurementSystem, units) => {
  jest.mocked(getLocales).mockReturnValue([{ measurementSystem }]);

  expect(createSystem().regionUnits()).toBe(units);
});

it('reports the link that opened the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('kilopaw://privacy');

  const url = await new Promise((resolve) => createSystem().onLink(resolve));

  expect(url).toBe('kilopaw://privacy');
});

it('reports a link that arrives later', () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  const listener = jest.fn();
  createSystem().onLink(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url: 'kilopaw://privacy' });

  expect(listener).toHaveBeenCalledWith('kilopaw://privacy');
});
