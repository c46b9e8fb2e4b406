import type { Session } from '@kilopaw/api-client';
import { addDays, addMinutes } from 'date-fns';
import { decodeJwt, SignJWT, UnsecuredJWT, type JWTPayload } from 'jose';

import { runSql } from '@/dev/server/databases';
import { startTestBackend } from '@/dev/server/test-backend';

import { send } from './support/http';

let now = new Date();
const backend = await startTestBackend({ now: () => now });
afterAll(backend.close);

async function aSession(name?: string) {
  return (await backend.signIn(name)).session;
}

async function statusWith(token: string) {
  return (await send(backend, 'GET /me', { token })).status;
}

async function refresh({ refreshToken }: Session) {
  const { status, body } = await send(backend, 'POST /auth/refresh', { body: { refreshToken } });
  return { status, session: body as Session };
}

function signAgain(token: string, changes: JWTPayload, secret = backend.settings.TOKEN_SECRET) {
  return new SignJWT({ ...decodeJwt<JWTPayload>(token), ...changes })
    .setProtectedHeader({ alg: 'HS256' })
    .sign(Buffer.from(secret));
}

describe('an access token', () => {
  it("is accepted when signed with the server's secret", async () => {
    const { accessToken } = await aSession();

    expect(await statusWith(await signAgain(accessToken, {}))).toBe(200);
  });

  it('is refused when signed with another secret', async () => {
    const { accessToken } = await aSession();

    expect(await statusWith(await signAgain(accessToken, {}, 'x'.repeat(40)))).toBe(401);
  });

  it('is refused when not signed at all', async () => {
    const { accessToken } = await aSession();

    expect(await statusWith(new UnsecuredJWT(decodeJwt(accessToken)).encode())).toBe(401);
  });

  it('is refused when meant for another audience', async () => {
    const { accessToken } = await aSession();

    expect(await statusWith(await signAgain(accessToken, { aud: 'another-api' }))).toBe(401);
  });

  it('is refused after 15 minutes', async () => {
    const { accessToken } = await aSession();
    now = addMinutes(now, 15);

    expect(await statusWith(accessToken)).toBe(401);
  });
});

describe('a refresh token', () => {
  it('gets a working access token after the first has expired', async () => {
    const first = await aSession();
    now = addDays(now, 90);

    const { session } = await refresh(first);

    expect(await statusWith(session.accessToken)).toBe(200);
  });

  it('is replaced at each use', async () => {
    const first = await aSession();

    const { session } = await refresh(first);

    expect(session.refreshToken).not.toBe(first.refreshToken);
  });

  it('gives the same successor again when a lost reply is retried', async () => {
    const first = await aSession();
    const lost = await refresh(first);
    now = addMinutes(now, 1);

    const retried = await refresh(first);

    expect(retried.session.refreshToken).toBe(lost.session.refreshToken);
  });

  it('is refused when replayed after the grace period', async () => {
    const first = await aSession();
    await refresh(first);
    now = addMinutes(now, 3);

    expect((await refresh(first)).status).toBe(401);
  });

  it('ends the whole session when replayed', async () => {
    const first = await aSession();
    const second = await refresh(first);
    now = addMinutes(now, 3);

    await refresh(first);

    expect((await refresh(second.session)).status).toBe(401);
  });

  it('is refused after a year without use', async () => {
    const session = await aSession();
    now = addDays(now, 366);

    expect((await refresh(session)).status).toBe(401);
  });

  it('is not stored in the clear', async () => {
    const { refreshToken } = await aSession();

    const rows = await runSql(backend.databaseUrl, 'select * from sessions');

    expect(JSON.stringify(rows)).not.toContain(refreshToken);
  });
});

describe('signing out', () => {
  it('ends both tokens at once', async () => {
    const { api, session } = await backend.signIn();

    await api.endSession();

    expect(await statusWith(session.accessToken)).toBe(401);
    expect((await refresh(session)).status).toBe(401);
  });

  it("leaves the runner's other phone signed in", async () => {
    const otherPhone = await aSession('two phones');
    const { api } = await backend.signIn('two phones');

    await api.endSession();

    expect(await statusWith(otherPhone.accessToken)).toBe(200);
  });
});

it("ends every phone's tokens when the account is deleted", async () => {
  const otherPhone = await aSession('leaving');
  const { api } = await backend.signIn('leaving');

  await api.deleteMe();

  expect(await statusWith(otherPhone.accessToken)).toBe(401);
  expect((await refresh(otherPhone)).status).toBe(401);
});
