import * as SecureStore from 'expo-secure-store';

import { createTokenStore } from './adapter';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

const session = { userId: 'user', accessToken: 'access', refreshToken: 'refresh' };
const tokenStore = createTokenStore();

beforeEach(() => tokenStore.write(session));

it('reads back the session', async () => {
  expect(await tokenStore.read()).toEqual(session);
});

it('has no session once cleared', async () => {
  await tokenStore.clear();

  expect(await tokenStore.read()).toBeNull();
});

it('keeps the session readable while the screen is locked', () => {
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: 'after first unlock',
  });
});
