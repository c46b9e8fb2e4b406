import { createStorage } from './adapter';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createStorage();

beforeEach(async () => {
  await storage.set('user/a/run', 'mine');
  await storage.set('user/b/run', 'theirs');
});

it('lists only the keys with a prefix', async () => {
  expect(await storage.keysStartingWith('user/a/')).toEqual(['user/a/run']);
});

it('removes only the keys that it is given', async () => {
  await storage.remove(['user/a/run']);

  expect([await storage.get('user/a/run'), await storage.get('user/b/run')]).toEqual([
    null,
    'theirs',
  ]);
});
