import { createMemoryStorage } from '@/dev/stand-ins/storage';
import type { Storage } from '@/device/storage/types';

import { createAppearance } from './appearance';

async function modeAtStart(storage: Storage) {
  const appearance = createAppearance(storage);
  await appearance.ready;
  return appearance.store.getState().mode;
}

it('follows the system until the runner chooses', async () => {
  expect(await modeAtStart(createMemoryStorage())).toBe('system');
});

it('keeps the choice for the next start', async () => {
  const storage = createMemoryStorage();

  await createAppearance(storage).setMode('dark');

  expect(await modeAtStart(storage)).toBe('dark');
});

it('follows the system when storage cannot be read', async () => {
  const unreadable = { ...createMemoryStorage(), get: () => Promise.reject(new Error('I/O')) };

  expect(await modeAtStart(unreadable)).toBe('system');
});
