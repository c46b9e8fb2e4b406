import { createMemoryStorage } from '@/dev/stand-ins/storage';

import { keysOfLargeValue, readLargeValue, writeLargeValue } from './large-value';

it('reads back a value too large for one row', async () => {
  const storage = createMemoryStorage();

  await writeLargeValue(storage, 'key', 'x'.repeat(5_000_000));

  expect(await readLargeValue(storage, 'key')).toHaveLength(5_000_000);
});

it('never splits an emoji between chunks', async () => {
  const storage = createMemoryStorage();

  await writeLargeValue(storage, 'key', '🐾'.repeat(500_000));

  expect([...storage.values.values()].every((chunk) => chunk.isWellFormed())).toBe(true);
});

it('keeps the old value when a write fails halfway', async () => {
  const storage = createMemoryStorage();
  await writeLargeValue(storage, 'key', 'old');
  const set = vi.fn().mockImplementationOnce(storage.set).mockRejectedValue(new Error('full'));

  await expect(
    writeLargeValue({ ...storage, set }, 'key', 'x'.repeat(1_000_000)),
  ).rejects.toThrow();

  expect(await readLargeValue(storage, 'key')).toBe('old');
});

it('leaves nothing behind when a rewritten value is erased', async () => {
  const storage = createMemoryStorage();
  await writeLargeValue(storage, 'key', 'x'.repeat(1_000_000));
  await writeLargeValue(storage, 'key', 'new');

  await storage.remove(await keysOfLargeValue(storage, 'key'));

  expect(storage.values.size).toBe(0);
});
