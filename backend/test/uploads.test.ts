import { routeMeters } from '@kilopaw/rules';
import { anId, aRecording, moving, routeAlong } from '@kilopaw/rules/testing';

import { startTestBackend } from '@/dev/server/test-backend';

import { send } from './support/http';
import { anImport, aRoutedRecording, aRunner } from './support/runners';

const backend = await startTestBackend();
afterAll(backend.close);

describe('an upload', () => {
  it('answers with the run and all that it earned', async () => {
    const { api } = await aRunner(backend);

    expect(await api.putRun(anId(), aRoutedRecording({ meters: 5200 }))).toMatchObject({
      run: { meters: 5200, counted: true, gemsAwarded: 52, hasRoute: true },
      user: { gems: 52, totalMeters: 5200 },
      pets: [{ meters: 5200 }],
      badges: [{ code: 'first-run' }, { code: '5k' }],
    });
  });

  it('returns the stored run when repeated, even with other figures', async () => {
    const { api } = await aRunner(backend);
    const first = await api.putRun(anId(), aRecording({ meters: 5000 }));

    expect(await api.putRun(first.run.id, aRecording({ meters: 9000 }))).toEqual(first);
  });

  it('takes an id in capitals for the same run', async () => {
    const { api } = await aRunner(backend);
    const runId = 'abcdef00-0000-4000-8000-000000000000';
    const first = await api.putRun(runId, aRecording());

    expect(await api.putRun(runId.toUpperCase(), aRecording())).toEqual(first);
  });

  it('stores times that come with an offset in UTC', async () => {
    const { api } = await aRunner(backend);

    const { run } = await api.putRun(
      anId(),
      aRecording({ startedAt: '2026-06-10T07:00:00+09:00' }),
    );

    expect(run.startedAt).toBe('2026-06-09T22:00:00.000Z');
  });

  it("lowers a phone run's distance to the length of its route", async () => {
    const { api } = await aRunner(backend);

    const { run } = await api.putRun(anId(), { ...aRoutedRecording(), meters: 6000 });

    expect(run.meters).toBe(5000);
  });

  it('rounds fractional figures to the nearest whole', async () => {
    const { api } = await aRunner(backend);
    const fractions = { meters: 4999.8, activeSeconds: 1800.4, avgHeartRate: 151.5 };

    const { run } = await api.putRun(anId(), aRecording(fractions));

    expect(run).toMatchObject({ meters: 5000, activeSeconds: 1800, avgHeartRate: 152 });
  });

  it.each([
    { petId: null, route: null, steps: null, avgHeartRate: null, externalId: null },
    { sourceName: '' },
    { route: [] },
  ])('takes %j as left out', async (empties) => {
    const [clean, other] = [await aRunner(backend), await aRunner(backend)];
    const { run } = await clean.api.putRun(anId(), aRecording());
    const body = { ...aRecording(), ...empties };

    const answer = await send(backend, `PUT /runs/${run.id}`, { token: other.token, body });

    expect(answer.body).toHaveProperty('run', { ...run, petId: other.petId });
  });

  it('drops fields that it does not know', async () => {
    const { token } = await aRunner(backend);
    const body = { ...aRecording(), gemsAwarded: 999, cadence: 170 };

    const answer = await send(backend, `PUT /runs/${anId()}`, { token, body });

    expect(answer.body).toMatchObject({ run: { gemsAwarded: 50 } });
  });

  it('takes 48 hours at one unrounded point a second, and gives the same length back', async () => {
    const { api } = await aRunner(backend);
    const activeSeconds = 48 * 3600;
    const route = routeAlong([moving(activeSeconds * 2, 2)], { noiseMeters: 0.3, acc: Math.PI });
    const { run } = await api.putRun(anId(), aRecording({ meters: 345_600, activeSeconds, route }));

    const stored = await api.getRun(run.id);

    expect(stored.route).toHaveLength(172_801);
    expect(Math.abs(routeMeters(stored.route ?? []) - routeMeters(route))).toBeLessThan(2);
  });
});

describe('a phone and a watch recording with one run id', () => {
  const phone = aRoutedRecording({ meters: 3000 });
  const watch = aRoutedRecording({ meters: 5000, source: 'watch', avgHeartRate: 151 });

  it.each([
    ['phone', [phone, watch]],
    ['watch', [watch, phone]],
  ])(
    "are one run with the longer one's figures and route, %s first",
    async (_first, recordings) => {
      const { api } = await aRunner(backend);
      const runId = anId();

      for (const recording of recordings) await api.putRun(runId, recording);

      const run = await api.getRun(runId);
      expect(run).toMatchObject({ source: 'watch', meters: 5000, avgHeartRate: 151 });
      expect(routeMeters(run.route ?? [])).toBeCloseTo(5000, 0);
    },
  );
});

describe('a workout imported again under another run id', () => {
  it('changes nothing', async () => {
    const { api, token } = await aRunner(backend);
    const { run } = await api.putRun(anId(), anImport({ externalId: 'workout-1' }));
    await api.editRun(run.id, { hidden: true });
    const before = await api.getMe();

    const body = anImport({ externalId: 'workout-1', meters: 9000 });
    await send(backend, `PUT /runs/${anId()}`, { token, body });

    expect(await api.getMe()).toEqual(before);
  });

  it('gets a 409 with the stored result', async () => {
    const { api, token } = await aRunner(backend);
    const body = anImport();
    const stored = await api.putRun(anId(), body);

    const answer = await send(backend, `PUT /runs/${anId()}`, { token, body });

    expect(answer.body).toMatchObject({ status: 409, code: 'already-stored', ...stored });
  });
});

it('does not merge an import into a recording of our own', async () => {
  const { api } = await aRunner(backend);
  const { run } = await api.putRun(anId(), aRecording());

  await expect(api.putRun(run.id, anImport())).rejects.toMatchObject({ status: 409 });
});
