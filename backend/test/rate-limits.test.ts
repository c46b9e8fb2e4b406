import { anId, aRecording } from '@kilopaw/rules/testing';

import { startLocalBackend, type LocalBackend } from '@/dev/server/local-backend';
import { connectAs, signInByName } from '@/dev/server/sign-in-by-name';
import { startTestBackend } from '@/dev/server/test-backend';

import type { Settings } from '../src';
import { send } from './support/http';
import { aRunner, daysFromNow, times } from './support/runners';

const unlimited = await startTestBackend();
afterAll(unlimited.close);

let backend: LocalBackend;
afterEach(() => backend.close());

async function startWith(settings: Partial<Settings>) {
  backend = await startLocalBackend({ databaseUrl: unlimited.databaseUrl, settings });
}

async function failToSignIn(forwardedFor = '192.0.2.1') {
  const body = { code: 'a guess', codeVerifier: 'a guess' };
  const headers = { 'x-forwarded-for': forwardedFor };
  return (await send(backend, 'POST /auth/session', { body, headers })).status;
}

describe('failed sign-ins', () => {
  it('are cut off after the allowance', async () => {
    await startWith({ FAILED_SIGN_INS_PER_MINUTE: 2 });

    const statuses = [await failToSignIn(), await failToSignIn(), await failToSignIn()];

    expect(statuses).toEqual([401, 401, 429]);
  });

  it('do not include the ones that work', async () => {
    await startWith({ FAILED_SIGN_INS_PER_MINUTE: 1 });
    await signInByName(backend.url, 'runner');

    await expect(signInByName(backend.url, 'grace')).resolves.toHaveProperty('session');
  });

  it('are counted for each caller behind a trusted proxy', async () => {
    await startWith({ FAILED_SIGN_INS_PER_MINUTE: 1, TRUSTED_PROXIES: ['127.0.0.1'] });
    await failToSignIn('192.0.2.1');

    expect([await failToSignIn('192.0.2.1'), await failToSignIn('192.0.2.2')]).toEqual([429, 401]);
  });

  it('take no notice of a forwarded address from anyone else', async () => {
    await startWith({ FAILED_SIGN_INS_PER_MINUTE: 1 });
    await failToSignIn('192.0.2.1');

    expect(await failToSignIn('192.0.2.2')).toBe(429);
  });
});

describe('requests', () => {
  it('past the allowance are told how long to wait', async () => {
    await startWith({ REQUESTS_PER_MINUTE: 1 });
    const api = connectAs(backend.url, (await unlimited.signIn()).session);
    await api.getMe();

    await expect(api.getMe()).rejects.toMatchObject({
      status: 429,
      code: 'rate-limited',
      retryAfterSeconds: expect.any(Number),
    });
  });

  it('of one runner leave the allowance of another at the same address', async () => {
    await startWith({ REQUESTS_PER_MINUTE: 1 });
    const [busy, other] = [await aRunner(unlimited), await aRunner(unlimited)];
    await send(backend, 'GET /me', { token: busy.token });

    expect((await send(backend, 'GET /me', { token: other.token })).status).toBe(200);
  });

  it('with bad tokens share the allowance of their address', async () => {
    await startWith({ REQUESTS_PER_MINUTE: 1 });
    await send(backend, 'GET /me', { token: 'one-guess' });

    expect((await send(backend, 'GET /me', { token: 'another-guess' })).status).toBe(429);
  });

  it('for the export have a small allowance of their own', async () => {
    await startWith({});
    const api = connectAs(backend.url, (await unlimited.signIn()).session);
    await Promise.all(times(5, () => api.downloadExport()));

    await expect(api.downloadExport()).rejects.toMatchObject({ status: 429 });
  });

  it('of a phone that flushes a month of twice-daily runs fit the usual allowance', async () => {
    await startWith({});
    const api = connectAs(backend.url, (await aRunner(unlimited)).session);

    for (let run = 1; run <= 62; run++) {
      await api.putRun(anId(), aRecording({ startedAt: daysFromNow(-run) }));
      await api.getMe();
    }

    expect((await api.getMe()).runs).toHaveLength(62);
  });
});
