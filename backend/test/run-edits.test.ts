import { anId, aRecording } from '@kilopaw/rules/testing';

import { runSql } from '@/dev/server/databases';
import { startTestBackend } from '@/dev/server/test-backend';

import { anImport, aRoutedRecording, aRunner, aRunnerWithRun } from './support/runners';

const backend = await startTestBackend();
afterAll(backend.close);

describe('a title', () => {
  it("survives the watch's recording of the run", async () => {
    const { api, runId } = await aRunnerWithRun(backend, aRecording());
    await api.editRun(runId, { title: 'Hills' });

    const { run } = await api.putRun(runId, aRecording({ source: 'watch', meters: 5100 }));

    expect(run.title).toBe('Hills');
  });

  it('is removed by an empty one', async () => {
    const { api, runId } = await aRunnerWithRun(backend, aRecording());
    await api.editRun(runId, { title: 'Hills' });

    await api.editRun(runId, { title: '  ' });

    expect(await api.getRun(runId)).not.toHaveProperty('title');
  });
});

describe('hiding', () => {
  it('takes an import out of the totals', async () => {
    const { api, runId } = await aRunnerWithRun(backend, anImport());

    await api.editRun(runId, { hidden: true });

    expect((await api.getMe()).user).toMatchObject({ totalMeters: 0, gems: 0 });
  });

  it('is undone by showing', async () => {
    const { api, runId } = await aRunnerWithRun(backend, anImport());
    const before = await api.getMe();
    await api.editRun(runId, { hidden: true });

    await api.editRun(runId, { hidden: false });

    expect(await api.getMe()).toEqual(before);
  });

  it('is refused for a run of our own', async () => {
    const { api, runId } = await aRunnerWithRun(backend, aRecording());

    const hiding = api.editRun(runId, { hidden: true });

    await expect(hiding).rejects.toMatchObject({ status: 422, code: 'not-an-import' });
  });
});

describe('deleting a run', () => {
  it("takes its distance from the pet and keeps the pet's form", async () => {
    const { api, runId } = await aRunnerWithRun(backend, aRecording({ meters: 50_000 }));

    await api.deleteRun(runId);

    expect((await api.getMe()).pets).toMatchObject([{ meters: 0, form: 2 }]);
  });

  it('erases its route', async () => {
    const { api, runId } = await aRunnerWithRun(backend, aRoutedRecording());

    await api.deleteRun(runId);

    const sql = 'select route from recordings where run_id = $1';
    expect(await runSql(backend.databaseUrl, sql, [runId])).toEqual([]);
  });

  it('refuses an upload that arrives afterwards, even a first one', async () => {
    const { api } = await aRunner(backend);
    const runId = anId();

    await api.deleteRun(runId);

    await expect(api.putRun(runId, aRecording())).rejects.toMatchObject({ status: 410 });
  });

  it('can be repeated', async () => {
    const { api, runId } = await aRunnerWithRun(backend, aRecording());
    await api.deleteRun(runId);

    await api.deleteRun(runId);

    expect((await api.getMe()).deletedRunIds).toEqual([runId]);
  });

  it('lets the duplicate that it had suppressed count', async () => {
    const imported = anImport();
    const { api, runId } = await aRunnerWithRun(backend, imported);
    const own = await api.putRun(anId(), aRecording({ startedAt: imported.startedAt }));
    expect(await api.getRun(runId)).toMatchObject({ duplicateOf: own.run.id });

    await api.deleteRun(own.run.id);

    expect(await api.getRun(runId)).toMatchObject({ counted: true });
  });

  it('keeps a form that the freed duplicate reached, once that is hidden', async () => {
    const longer = anImport({ meters: 50_000 });
    const own = aRecording({ meters: 49_000, startedAt: longer.startedAt });
    const { api, runId } = await aRunnerWithRun(backend, own);
    const { run } = await api.putRun(anId(), longer);
    await api.deleteRun(runId);

    const { pets } = await api.editRun(run.id, { hidden: true });

    expect(pets).toMatchObject([{ meters: 0, form: 2 }]);
  });

  it('is refused for an import', async () => {
    const { api, runId } = await aRunnerWithRun(backend, anImport());

    await expect(api.deleteRun(runId)).rejects.toMatchObject({ status: 422, code: 'is-an-import' });
  });
});
