import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Run } from '@kilopaw/rules';
import { anId, aRecording } from '@kilopaw/rules/testing';

import { createThrowAwayDatabase, runSql, type ThrowAwayDatabase } from '@/dev/server/databases';
import { startLocalBackend, type LocalBackend } from '@/dev/server/local-backend';
import { signInByName } from '@/dev/server/sign-in-by-name';

import { send } from '../support/http';

const dumps = readdirSync(__dirname).filter((file) => file.endsWith('.sql'));
const versions = dumps.map((file) => path.basename(file, '.sql'));

function read(file: string) {
  return readFileSync(path.join(__dirname, file), 'utf8');
}

describe.each(versions)('a database that version %s wrote', (version) => {
  const sample = JSON.parse(read(`${version}.json`));
  let database: ThrowAwayDatabase;
  let backend: LocalBackend;

  beforeEach(async () => {
    database = await createThrowAwayDatabase();
    await runSql(database.url, read(`${version}.sql`));
    const now = () => new Date(sample.writtenAt);
    backend = await startLocalBackend({ databaseUrl: database.url, now });
  });
  afterEach(() => backend.close().finally(database.drop));

  it('opens with the whole account', async () => {
    const { api } = await signInByName(backend.url, 'sample');

    expect(await api.getMe()).toMatchObject(sample.account);
  });

  it('opens with every route', async () => {
    const { api } = await signInByName(backend.url, 'sample');

    const runs = await Promise.all(sample.runs.map((run: Run) => api.getRun(run.id)));

    expect(runs).toMatchObject(sample.runs);
  });

  it('keeps its phones signed in', async () => {
    const body = { refreshToken: sample.refreshToken };

    expect((await send(backend, 'POST /auth/refresh', { body })).status).toBe(200);
  });

  it('takes a new run', async () => {
    const { api } = await signInByName(backend.url, 'sample');

    const { user } = await api.putRun(anId(), aRecording({ startedAt: sample.writtenAt }));

    expect(user.totalMeters).toBe(sample.account.user.totalMeters + 5000);
  });
});
