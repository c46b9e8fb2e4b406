import { routeMeters } from '@kilopaw/rules';

import { startTestBackend } from '@/dev/server/test-backend';

import { anImport, aRoutedRecording, aRunnerWithRun, minutesInto } from './support/runners';

const backend = await startTestBackend();
afterAll(backend.close);

const fiveKm = aRoutedRecording({ meters: 5000 });
const sixKmByWatch = aRoutedRecording({ meters: 6000, source: 'watch', avgHeartRate: 150 });
const atThreeKm = minutesInto(fiveKm, 18);

async function aRunTrimmedToThreeKm() {
  const runner = await aRunnerWithRun(backend, fiveKm);
  await runner.api.trimRun(runner.runId, atThreeKm);
  return runner;
}

it('shortens the run, and the totals follow', async () => {
  const { api } = await aRunTrimmedToThreeKm();

  expect(await api.getMe()).toMatchObject({
    runs: [{ meters: 3000, activeSeconds: 1080, endedAt: atThreeKm }],
    user: { totalMeters: 3000, gems: 30 },
    badges: [{ code: 'first-run' }],
  });
});

it('erases the end of the route', async () => {
  const { api, runId } = await aRunTrimmedToThreeKm();

  const { route = [] } = await api.getRun(runId);

  expect(routeMeters(route)).toBeCloseTo(3000, 0);
});

it('is not undone by a late retry of the upload', async () => {
  const { api, runId } = await aRunTrimmedToThreeKm();

  expect((await api.putRun(runId, fiveKm)).run.meters).toBe(3000);
});

it('cuts a recording of the run that arrives later', async () => {
  const { api, runId } = await aRunTrimmedToThreeKm();

  const { run } = await api.putRun(runId, sixKmByWatch);

  expect(run).toMatchObject({ meters: 3000, avgHeartRate: 150 });
});

it('cuts both recordings of a run', async () => {
  const { api, runId } = await aRunnerWithRun(backend, fiveKm);
  await api.putRun(runId, sixKmByWatch);

  expect((await api.trimRun(runId, atThreeKm)).run.meters).toBe(3000);
});

it('never lengthens a run', async () => {
  const { api, runId } = await aRunTrimmedToThreeKm();

  await api.trimRun(runId, sixKmByWatch.endedAt);

  expect((await api.putRun(runId, sixKmByWatch)).run.meters).toBe(3000);
});

it('keeps the title', async () => {
  const { api, runId } = await aRunnerWithRun(backend, fiveKm);
  await api.editRun(runId, { title: 'Hills' });

  expect((await api.trimRun(runId, atThreeKm)).run.title).toBe('Hills');
});

it('refuses an end that is not after the start', async () => {
  const { api, runId } = await aRunnerWithRun(backend, fiveKm);

  const trim = api.trimRun(runId, fiveKm.startedAt);

  await expect(trim).rejects.toMatchObject({ status: 422, code: 'trim-before-start' });
});

it('refuses an import', async () => {
  const imported = anImport();
  const { api, runId } = await aRunnerWithRun(backend, imported);

  const trim = api.trimRun(runId, minutesInto(imported, 10));

  await expect(trim).rejects.toMatchObject({ status: 422, code: 'is-an-import' });
});
