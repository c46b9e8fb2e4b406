import { decodeJwt, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { customFetch, type Configuration, type CustomFetch } from 'openid-client';

import { authorizeUrlFor, follow } from '@/dev/server/sign-in-by-name';
import { startTestBackend } from '@/dev/server/test-backend';

const publishedKeys = await generateKeyPair('ES256');
const unknownKeys = await generateKeyPair('ES256');

/** Publishes the test's key as the issuer's, and signs each ID token again after changing it. */
function changingIdTokens(changes: JWTPayload, key = publishedKeys.privateKey): CustomFetch {
  return async (url, options) => {
    if (url.endsWith('/jwks')) {
      return Response.json({ keys: [await exportJWK(publishedKeys.publicKey)] });
    }
    const response = await fetch(url, options as RequestInit);
    if (!url.endsWith('/token')) return response;

    const tokens = await response.json();
    const claims: JWTPayload = decodeJwt(tokens.id_token);
    const idToken = new SignJWT({ ...claims, ...changes }).setProtectedHeader({ alg: 'ES256' });
    return Response.json({ ...tokens, id_token: await idToken.sign(key) });
  };
}

async function signInThrough(issuerFetch: CustomFetch) {
  const installFetch = (configuration: Configuration) => {
    configuration[customFetch] = issuerFetch;
  };
  const backend = await startTestBackend({
    issuerExtensions: [installFetch],
    settings: { LOG_LEVEL: 'error' },
  });
  return backend.signIn().finally(backend.close);
}

describe("the issuer's ID token", () => {
  it('is accepted when signed with a published key', async () => {
    await expect(signInThrough(changingIdTokens({}))).resolves.toHaveProperty('session');
  });

  it('is refused when signed with another key', async () => {
    const forging = changingIdTokens({}, unknownKeys.privateKey);

    await expect(signInThrough(forging)).rejects.toThrow('did not go through');
  });

  it.each([
    ['for another audience', { aud: 'another-app' }],
    ['from another issuer', { iss: 'https://elsewhere.invalid' }],
    ['from another sign-in', { nonce: 'another-nonce' }],
    ['expired', { exp: 1_000_000_000 }],
  ])('is refused when %s', async (_fault, changes) => {
    await expect(signInThrough(changingIdTokens(changes))).rejects.toThrow('did not go through');
  });
});

it('tells the app when the issuer cannot be set up', async () => {
  const failSetUp = () => {
    throw new Error('No answer');
  };
  const backend = await startTestBackend({
    issuerExtensions: [failSetUp],
    settings: { LOG_LEVEL: 'error' },
  });

  const { location } = await follow(authorizeUrlFor(backend.url, 'x')).finally(backend.close);

  expect(location.searchParams.get('error')).toBe('temporarily_unavailable');
});
