import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { createApi } from '@kilopaw/api-client';
import { COATS } from '@kilopaw/rules';
import { aRecording, routeFor } from '@kilopaw/rules/testing';

import { startTestBackend } from '@/dev/server/test-backend';

import { createFakeApi, FAKE_API_URL } from '../fake-api';

// What the app relies on. It holds for the fake as well, so screen tests can be believed.

function startFake() {
  const fake = createFakeApi();
  return {
    signIn() {
      const session = fake.openSession(randomUUID());
      const tokens = { read: async () => session, write: async () => {} };
      const api = createApi({
        baseUrl: FAKE_API_URL,
        fetch: fake.fetch,
        tokens,
        onSessionExpired() {},
      });
      return { api: api.asUser(session.userId) };
    },
    close() {},
  };
}

const anImport = () =>
  aRecording({
    source: 'import',
    sourceName: 'Strava',
    externalId: 'workout',
    startedAt: new Date().toISOString(),
  });

describe.each([
  ['the real backend', startTestBackend],
  ['the fake API', startFake],
])('%s', (_, start) => {
  let server;
  let api;
  let pet;
  let runId;

  beforeAll(async () => {
    server = await start();
  });
  afterAll(() => server.close());
  beforeEach(async () => {
    ({ api } = await server.signIn());
    pet = await api.adoptPet({ id: randomUUID(), name: ' Biscuit ' });
    runId = randomUUID();
  });

  describe('pets', () => {
    it('adopts a cub with a trimmed name and its coat’s tier', () => {
      expect(pet).toMatchObject({
        name: 'Biscuit',
        form: 1,
        meters: 0,
        tier: COATS[pet.coat].tier,
      });
    });

    it('makes the new pet active', async () => {
      expect((await api.getMe()).user.activePetId).toBe(pet.id);
    });

    it('answers a retried adoption with the same pet', async () => {
      expect(await api.adoptPet(pet)).toEqual(pet);
    });

    it('dates a change of pet to when it was made', async () => {
      await api.putRun(runId, aRecording({ meters: 200_000 }));
      const { adoptedAt } = await api.adoptPet({ id: randomUUID(), name: 'Miso' });
      await setTimeout(20);
      const activePetSince = new Date(Date.parse(adoptedAt) + 10).toISOString();

      await api.updateMe({ activePetId: pet.id, activePetSince });

      const { petActivations } = await api.getMe();
      expect(petActivations.at(-1)).toEqual({ petId: pet.id, activatedAt: activePetSince });
    });

    it('refuses another pet while one is growing', async () => {
      const adoption = api.adoptPet({ id: randomUUID(), name: 'Miso' });

      await expect(adoption).rejects.toMatchObject({ status: 422, code: 'pets-still-growing' });
    });
  });

  describe('runs', () => {
    it('answers an upload with the new totals', async () => {
      expect(await api.putRun(runId, aRecording({ meters: 5205 }))).toMatchObject({
        run: { id: runId, counted: true, gemsAwarded: 52, petId: pet.id },
        user: { gems: 52, totalMeters: 5205 },
        pets: [{ meters: 5205 }],
        badges: [
          { code: 'first-run', runId },
          { code: '5k', runId },
        ],
      });
    });

    it('changes nothing on a repeated upload', async () => {
      const first = await api.putRun(runId, aRecording());

      expect(await api.putRun(runId, aRecording({ meters: 9000 }))).toEqual(first);
    });

    it('merges the phone’s and the watch’s recordings', async () => {
      await api.putRun(runId, aRecording({ source: 'watch', meters: 4900, avgHeartRate: 150 }));
      await api.putRun(runId, aRecording({ meters: 5000 }));

      expect((await api.getMe()).runs).toMatchObject([{ meters: 5000, avgHeartRate: 150 }]);
    });

    it('names the field of a bad upload', async () => {
      const upload = api.putRun(runId, aRecording({ utcOffsetMinutes: 9999 }));

      await expect(upload).rejects.toThrow(/^utcOffsetMinutes/);
    });

    it('gives a route back', async () => {
      const route = routeFor(aRecording());
      await api.putRun(runId, aRecording({ route }));

      expect((await api.getRun(runId)).route).toHaveLength(route.length);
    });

    it('renames a run', async () => {
      await api.putRun(runId, aRecording());

      expect((await api.editRun(runId, { title: 'Hills' })).run.title).toBe('Hills');
    });

    it('keeps a trim when the upload is repeated', async () => {
      const recording = aRecording({ route: routeFor(aRecording()) });
      await api.putRun(runId, recording);
      await api.trimRun(runId, '2026-06-10T07:15:00.000Z');

      expect((await api.putRun(runId, recording)).user.totalMeters).toBeCloseTo(2500, -1);
    });

    it('trims a watch’s recording that arrives after the trim', async () => {
      await api.putRun(runId, aRecording());
      await api.trimRun(runId, '2026-06-10T07:15:00.000Z');

      const { run } = await api.putRun(runId, aRecording({ source: 'watch' }));

      expect(run.meters).toBe(2500);
    });

    it('answers 410 to an upload that comes after its deletion', async () => {
      await api.deleteRun(runId);

      await expect(api.putRun(runId, aRecording())).rejects.toMatchObject({ status: 410 });
    });

    it('keeps the form when a run is deleted', async () => {
      await api.putRun(runId, aRecording({ meters: 50_000 }));
      await api.deleteRun(runId);

      expect((await api.getMe()).pets).toMatchObject([{ meters: 0, form: 2 }]);
    });
  });

  describe('imports', () => {
    beforeEach(async () => {
      await api.putRun(runId, anImport());
    });

    it('answers 409 to a stored workout under another id', async () => {
      await expect(api.putRun(randomUUID(), anImport())).rejects.toMatchObject({ status: 409 });
    });

    it('takes a hidden import out of the totals', async () => {
      expect((await api.editRun(runId, { hidden: true })).user.totalMeters).toBe(0);
    });

    it('refuses to delete an import', async () => {
      await expect(api.deleteRun(runId)).rejects.toMatchObject({ code: 'is-an-import' });
    });
  });

  describe('the shop, with 600 gems', () => {
    const equippedCodes = async () =>
      (await api.getMe()).ownedItems.filter((item) => item.equipped).map((item) => item.itemCode);

    beforeEach(async () => {
      await api.putRun(runId, aRecording({ meters: 60_000 }));
    });

    it('answers 422 to an item that costs more', async () => {
      await expect(api.buyItem('weather-rain', pet.id)).rejects.toMatchObject({ status: 422 });
    });

    it('charges a repeated buy once', async () => {
      await api.buyItem('flower-daisy', pet.id);

      expect((await api.buyItem('flower-daisy', pet.id)).user.gems).toBe(300);
    });

    it('equips what is bought in place of another of its kind', async () => {
      await api.buyItem('flower-daisy', pet.id);
      await api.buyItem('flower-poppy', pet.id);

      expect(await equippedCodes()).toEqual(['flower-poppy']);
    });

    it('takes an item off', async () => {
      const { ownedItem } = await api.buyItem('flower-daisy', pet.id);
      await api.setEquipped(ownedItem.id, false);

      expect(await equippedCodes()).toEqual([]);
    });
  });

  describe('the account', () => {
    it('stores settings', async () => {
      const settings = { units: 'mi', strideMeters: 0.85, healthImport: true };
      await api.updateMe(settings);

      expect((await api.getMe()).user).toMatchObject(settings);
    });

    it.each(['endSession', 'deleteMe'])('refuses the tokens after %s', async (call) => {
      await api[call]();

      await expect(api.getMe()).rejects.toMatchObject({ status: 401 });
    });
  });
});
