import { anId } from '@kilopaw/rules/testing';

import { runSql } from '@/dev/server/databases';
import { authorizeUrlFor, follow, logInAtIssuer } from '@/dev/server/sign-in-by-name';
import { startTestBackend } from '@/dev/server/test-backend';

import { send } from './support/http';
import { aRoutedRecording, aRunner, aRunnerWithRun } from './support/runners';

let log = '';
const backend = await startTestBackend({
  settings: { LOG_LEVEL: 'info' },
  logStream: { write: (line) => void (log += line) },
});
afterAll(backend.close);

// These make the database fail, with the row in its message, for one run and one identity.
await runSql(
  backend.databaseUrl,
  `alter table recordings add check (source_name <> 'Secret app');
   alter table users add check (subject <> 'refused')`,
);

function logged(secrets: string[]) {
  return secrets.filter((secret) => log.includes(secret));
}

async function uploadThatTheDatabaseFails() {
  const { token } = await aRunner(backend);
  const body = aRoutedRecording({ sourceName: 'Secret app' });
  return send(backend, `PUT /runs/${anId()}`, { token, body });
}

describe('the log', () => {
  it('holds no token, email address or coordinate of a usual day', async () => {
    const { session } = await aRunnerWithRun(backend, aRoutedRecording());

    expect(log).toContain('/runs/:id');
    expect(logged([session.accessToken, session.refreshToken, '@example', '48.8566'])).toEqual([]);
  });

  it('holds no code or state from the addresses of a sign-in', async () => {
    const callbackUrl = await logInAtIssuer(authorizeUrlFor(backend.url, 'a verifier'), 'runner');
    const appUrl = (await follow(callbackUrl)).location;

    const secrets = [callbackUrl, appUrl].flatMap(({ searchParams }) =>
      ['code', 'state'].flatMap((name) => searchParams.getAll(name)),
    );
    expect(secrets).toHaveLength(4);
    expect(logged(secrets)).toEqual([]);
  });

  it("gives a database error's code, without its SQL or values", async () => {
    await uploadThatTheDatabaseFails();

    expect(log).toContain('"code":"23514"');
    expect(logged(['insert into', 'Secret app'])).toEqual([]);
  });

  it('holds no email address when storing an identity fails', async () => {
    await expect(backend.signIn('refused')).rejects.toThrow();

    expect(log).toContain('sign-in with the issuer failed');
    expect(logged(['@example'])).toEqual([]);
  });
});

it('tells the caller nothing about a database error', async () => {
  const answer = await uploadThatTheDatabaseFails();

  expect(answer.body).toEqual({
    status: 500,
    code: 'internal',
    message: 'Something went wrong on our side. Please try again.',
  });
});

it.each(['GET /health', 'GET /me', 'GET /nowhere'])(
  'sends security headers with %s',
  async (path) => {
    const { headers } = await send(backend, path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    });
  },
);
