import { randomUUID } from 'node:crypto';

import { SEASONED_RUNNER } from '../logins';
import { startTestBackend } from '../test-backend';
import { seedSeasonedRunner } from './seed-seasoned-runner';

const backend = await startTestBackend();
afterAll(backend.close);

const interrupted = await backend.signIn(SEASONED_RUNNER);
await interrupted.api.adoptPet({ id: randomUUID(), name: 'Half-seeded' });
await seedSeasonedRunner(backend.databaseUrl);

const { api } = await backend.signIn(SEASONED_RUNNER);
const account = await api.getMe();

it('replaces an interrupted history with a grown pet and a growing one', () => {
  expect(account.pets).toMatchObject([
    { name: 'Juniper', form: 3 },
    { name: 'Miso', form: 2 },
  ]);
});

it.each([
  { source: 'phone', hasRoute: true },
  { source: 'watch', avgHeartRate: expect.any(Number) },
  { source: 'import', counted: true },
  { mode: 'indoor' },
  { uncountedReason: 'duplicate' },
  { uncountedReason: 'too-short' },
])('has a run like %j', (kind) => {
  expect(account.runs).toContainEqual(expect.objectContaining(kind));
});

it('seeds only once', async () => {
  await seedSeasonedRunner(backend.databaseUrl);

  expect(await api.getMe()).toEqual(account);
});
