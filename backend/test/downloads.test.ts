import { anId, aRecording } from '@kilopaw/rules/testing';
import { strFromU8, unzipSync } from 'fflate';

import { runSql } from '@/dev/server/databases';
import { startTestBackend } from '@/dev/server/test-backend';

import { send } from './support/http';
import { aRoutedRecording, aRunnerWithRun, daysFromNow } from './support/runners';

const backend = await startTestBackend({ settings: { LOG_LEVEL: 'silent' } });
afterAll(backend.close);

describe("a run's GPX", () => {
  it('holds every point of the stored route', async () => {
    const { api, runId } = await aRunnerWithRun(backend, aRoutedRecording({ activeSeconds: 1800 }));

    const gpx = strFromU8(await api.downloadGpx(runId));

    expect(gpx.match(/<trkpt /g)).toHaveLength(1801);
  });

  it('is named by the local date and not by the title', async () => {
    const inTokyo = aRoutedRecording({ startedAt: '2026-06-09T22:00:00Z', utcOffsetMinutes: 540 });
    const { api, token, runId } = await aRunnerWithRun(backend, inTokyo);
    await api.editRun(runId, { title: '"; ../x 🏃' });

    const { headers } = await send(backend, `GET /runs/${runId}/gpx`, { token });

    expect(headers.get('content-disposition')).toBe(
      'attachment; filename="kilopaw-2026-06-10.gpx"',
    );
  });

  it('is refused for a run with no route', async () => {
    const { api, runId } = await aRunnerWithRun(backend, aRecording({ mode: 'indoor' }));

    await expect(api.downloadGpx(runId)).rejects.toMatchObject({ status: 404, code: 'no-route' });
  });
});

describe('the export', () => {
  it('holds the whole account as JSON', async () => {
    const { api } = await aRunnerWithRun(backend, aRecording());

    const { 'account.json': json = new Uint8Array() } = unzipSync(await api.downloadExport());

    expect(JSON.parse(strFromU8(json))).toEqual(await api.getMe());
  });

  it('holds one GPX file for each recording with a route', async () => {
    const { api, runId } = await aRunnerWithRun(backend, aRoutedRecording());
    await api.putRun(runId, aRoutedRecording({ source: 'watch' }));
    await api.putRun(anId(), aRecording({ mode: 'indoor', startedAt: daysFromNow(-1) }));

    const files = unzipSync(await api.downloadExport());

    expect(Object.keys(files).sort()).toEqual([
      'account.json',
      `routes/2026-06-10-${runId}-phone.gpx`,
      `routes/2026-06-10-${runId}-watch.gpx`,
    ]);
  });

  it('holds the same GPX as the run is shared with', async () => {
    const { api, runId } = await aRunnerWithRun(backend, aRoutedRecording({ meters: 500 }));

    const files = unzipSync(await api.downloadExport());

    expect(files[`routes/2026-06-10-${runId}-phone.gpx`]).toEqual(await api.downloadGpx(runId));
  });

  it('fails, and does not pass for whole, when a route cannot be read', async () => {
    const { api, runId } = await aRunnerWithRun(backend, aRoutedRecording());
    const sql = `update recordings set route = 'damaged' where run_id = $1`;
    await runSql(backend.databaseUrl, sql, [runId]);

    await expect(api.downloadExport()).rejects.toMatchObject({ code: 'offline' });
  });
});
