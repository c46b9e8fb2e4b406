import { readFile } from 'node:fs/promises';

import { anId, aRecording } from '@kilopaw/rules/testing';
import { vi } from 'vitest';

import { runSql, runSqlOnServer, withConnection } from '@/dev/server/databases';
import { connectAs } from '@/dev/server/sign-in-by-name';
import { startTestBackend } from '@/dev/server/test-backend';

import { send } from './support/http';
import {
  buildProductionServer,
  BUILT_SERVER,
  startProductionServer,
  type ProductionServer,
} from './support/production-server';
import { aRunner } from './support/runners';

const PATIENTLY = { timeout: 30_000 };

await buildProductionServer();
const signInBackend = await startTestBackend({ settings: { LOG_LEVEL: 'silent' } });
afterAll(signInBackend.close);

const { databaseUrl } = signInBackend;
const databaseName = new URL(databaseUrl).pathname.slice(1);

function cutConnections() {
  return runSqlOnServer(
    databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = '${databaseName}' and application_name = 'kilopaw'`,
  );
}

async function whileDatabaseIsAway<Result>(work: () => Promise<Result>) {
  await runSqlOnServer(databaseUrl, `alter database ${databaseName} allow_connections false`);
  try {
    await cutConnections();
    return await work();
  } finally {
    await runSqlOnServer(databaseUrl, `alter database ${databaseName} allow_connections true`);
  }
}

it('is built with nothing from dev/ or test/', async () => {
  const { sources } = JSON.parse(await readFile(`${BUILT_SERVER}.map`, 'utf8'));

  const ownSources = sources.filter((source: string) => !source.includes('node_modules'));

  expect(ownSources).toContain('../src/main.ts');
  expect(ownSources.join('\n')).not.toMatch(/\/(dev|test|testing)\//);
});

it.each([
  ['TOKEN_SECRET', ''],
  ['TOKEN_SECRET', 'secret'],
  ['OIDC_ISSUER', 'http://issuer.kilopaw.invalid'],
])('refuses to start, naming the setting, with %s="%s"', async (setting, value) => {
  await expect(startProductionServer(databaseUrl, { [setting]: value })).rejects.toThrow(setting);
});

it('refuses to start, naming the setting, without its database', async () => {
  await expect(startProductionServer(`${databaseUrl}_missing`)).rejects.toThrow('DATABASE_URL');
});

it('stops cleanly when the stop signal is sent to npm start', async () => {
  const quietNpm = { npm_config_update_notifier: 'false' };
  const server = await startProductionServer(databaseUrl, quietNpm, ['npm', 'start']);

  expect(await server.stop('SIGTERM')).toBe(0);
});

describe('once running', () => {
  let server: ProductionServer;
  beforeEach(async () => {
    server = await startProductionServer(databaseUrl);
  });
  afterEach(() => server.stop());

  /** Holds an upload at the runner's lock while `interrupt` runs, and then lets it go on. */
  async function uploadInterruptedBy(interrupt: () => Promise<unknown>) {
    const { session } = await vi.waitFor(() => aRunner(signInBackend), PATIENTLY);
    const api = connectAs(server.url, session);
    const runId = anId();
    const upload = () => api.putRun(runId, aRecording());

    return withConnection(databaseUrl, async (lock) => {
      await lock.query(`begin; select from users where id = '${session.userId}' for update`);
      const outcome = Promise.allSettled([upload()]);
      await vi.waitUntil(isAnyoneWaitingForALock, PATIENTLY);
      await interrupt();
      await lock.query('commit');
      return { firstTry: (await outcome)[0], retry: upload };
    });
  }

  async function isAnyoneWaitingForALock() {
    const sql = `select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'`;
    return (await runSql(databaseUrl, sql, [databaseName])).length > 0;
  }

  async function isHealthy() {
    const answer = await send(server, 'GET /health').catch(() => undefined);
    return answer?.status === 200;
  }

  it('lets no web page read its replies', async () => {
    const headers = { origin: 'http://localhost:8081' };

    const answer = await send(server, 'GET /health', { headers });

    expect(answer.headers.has('access-control-allow-origin')).toBe(false);
  });

  it('finishes an upload that is under way when told to stop', async () => {
    let exitCode: Promise<number | null> | undefined;

    const { firstTry } = await uploadInterruptedBy(async () => {
      exitCode = server.stop('SIGTERM');
      await vi.waitUntil(async () => !(await isHealthy()), PATIENTLY);
    });

    expect(firstTry.status).toBe('fulfilled');
    expect(await exitCode).toBe(0);
  });

  it('counts an upload once that is retried after its connection was cut', async () => {
    const { firstTry, retry } = await uploadInterruptedBy(cutConnections);

    expect(firstTry).toMatchObject({ reason: { status: 500 } });
    expect((await vi.waitFor(retry, PATIENTLY)).user.totalMeters).toBe(5000);
  });

  it('is unhealthy while its database is away', async () => {
    const answer = await whileDatabaseIsAway(() => send(server, 'GET /health'));

    expect(answer.status).toBe(503);
  });

  it('is healthy again once its database is back', async () => {
    await whileDatabaseIsAway(() => send(server, 'GET /health'));

    expect(await isHealthy()).toBe(true);
  });
});
