import { anId } from '@kilopaw/rules/testing';
import * as fc from 'fast-check';

import { authorizeUrlFor } from '@/dev/server/sign-in-by-name';
import { startTestBackend } from '@/dev/server/test-backend';

import { send } from './support/http';
import { aRunnerWithBelongings, SIGNED_IN_REQUESTS } from './support/sample-requests';

const backend = await startTestBackend();
afterAll(backend.close);

const SEED = 9;
const AWKWARD_NUMBERS = [
  0,
  1,
  -1,
  0.5,
  1e-320,
  90,
  -180,
  2 ** 15,
  2_000_000,
  2 ** 31,
  2 ** 53,
  1e308,
];
const AWKWARD_TEXTS = ['', ' ', '\0', '\ud800', '\uffff', `'"\\`, '__proto__', 'x'.repeat(5000)];
const AWKWARD_DATES = ['0000-01-01T00:00:00Z', '1970-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'];

const anyValue = fc.oneof(
  fc.constantFrom(...AWKWARD_NUMBERS),
  fc.constantFrom(...AWKWARD_TEXTS, ...AWKWARD_DATES, undefined),
  fc.jsonValue({ stringUnit: 'binary' }),
);

/** The valid value with one part of it, at any depth, replaced by anything at all. */
function spoilt(valid: unknown): fc.Arbitrary<unknown> {
  if (typeof valid !== 'object' || valid === null) return anyValue;

  const withOnePartSpoilt = Object.entries(valid).map(([key, part]) =>
    spoilt(part).map((value) => Object.assign(structuredClone(valid), { [key]: value })),
  );
  return fc.oneof(anyValue, ...withOnePartSpoilt);
}

async function expectNoServerError(path: string, body: unknown, token?: string) {
  const answer = await send(backend, path, { token, body });
  expect(answer.status).toBeLessThan(500);
}

const routesWithBodies = Object.entries(SIGNED_IN_REQUESTS).filter(
  ([route]) => !route.startsWith('GET'),
);

it.each(routesWithBodies)(
  '%s never answers a spoilt body with a 5xx',
  async (route, requestFor) => {
    const runner = await aRunnerWithBelongings(backend);
    const isUpload = route.startsWith('PUT');

    const property = fc.asyncProperty(spoilt(requestFor(runner).body), async (body) => {
      // A repeated upload is not looked at, so each one needs a run id of its own.
      const { path } = requestFor(isUpload ? { ...runner, runId: anId() } : runner);
      await expectNoServerError(path, body, runner.token);
    });
    await fc.assert(property, { seed: SEED, numRuns: isUpload ? 600 : 80 });

    await expectNoServerError('GET /me', undefined, runner.token);
    await expectNoServerError('GET /me/export', undefined, runner.token);
  },
);

it.each([
  ['POST /auth/session', { code: 'a code', codeVerifier: 'a verifier' }],
  ['POST /auth/refresh', { refreshToken: 'a token' }],
  ['POST /auth/callback', { state: 'a state', code: 'a code' }],
])('%s never answers a spoilt body with a 5xx', async (path, valid) => {
  const property = fc.asyncProperty(spoilt(valid), (body) => expectNoServerError(path, body));

  await fc.assert(property, { seed: SEED, numRuns: 80 });
});

it.each(['/auth/authorize', '/auth/callback'])(
  'GET %s never answers a spoilt query with a 5xx',
  async (path) => {
    const valid = Object.fromEntries(authorizeUrlFor(backend.url, 'a verifier').searchParams);
    const anyText = fc.oneof(fc.constantFrom(...AWKWARD_TEXTS), fc.string({ unit: 'binary' }));

    const property = fc.asyncProperty(
      fc.constantFrom(...Object.keys(valid)),
      anyText,
      (key, text) =>
        expectNoServerError(
          `GET ${path}?${new URLSearchParams({ ...valid, [key]: text })}`,
          undefined,
        ),
    );
    await fc.assert(property, { seed: SEED, numRuns: 80 });
  },
);
