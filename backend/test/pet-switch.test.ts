import { anId, aRecording } from '@kilopaw/rules/testing';

import { startTestBackend } from '@/dev/server/test-backend';

import { anImport, aRunnerWithRun } from './support/runners';

const ADOPTION = '2026-07-01T12:00:00.000Z';
const NOW = '2026-07-05T12:00:00.000Z';

let now = ADOPTION;
const backend = await startTestBackend({ now: () => new Date(now) });
afterAll(backend.close);

/** A runner with two pets, whose switch back to the first reaches the server at `NOW`. */
async function aRunnerWhoSwitched(activePetSince: string) {
  now = ADOPTION;
  const runner = await aRunnerWithRun(backend, aRecording({ meters: 200_000 }));
  await runner.api.adoptPet({ id: anId(), name: 'Pip' });
  now = NOW;
  await runner.api.updateMe({ activePetId: runner.petId, activePetSince });
  return runner;
}

it('gives an import to the pet that was chosen offline before it started', async () => {
  const { api, petId } = await aRunnerWhoSwitched('2026-07-02T12:00:00Z');

  const { run } = await api.putRun(anId(), anImport({ startedAt: '2026-07-03T12:00:00Z' }));

  expect(run.petId).toBe(petId);
});

it.each([
  ['no earlier than the switch before it', '1969-01-01T00:00:00Z', ADOPTION],
  ['no later than its arrival', '2099-01-01T00:00:00Z', NOW],
])('dates a switch %s', async (_limit, claimed, activatedAt) => {
  const { api, petId } = await aRunnerWhoSwitched(claimed);

  const { petActivations } = await api.getMe();

  expect(petActivations.at(-1)).toEqual({ petId, activatedAt });
});
