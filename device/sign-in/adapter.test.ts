import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { createSignIn } from './adapter';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const prompt = () => createSignIn().prompt('https://api.example.com/auth/authorize');
const sentQuery = () => new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams;

function browserReturns(query, state = undefined) {
  openAuthSessionAsync.mockImplementation(async () => ({
    type: 'success',
    url: `kilopaw://signed-in?${query}&state=${state ?? sentQuery().get('state')}`,
  }));
}

it('returns the code that the backend sent', async () => {
  browserReturns('code=one-time');

  expect((await prompt()).code).toBe('one-time');
});

it('returns the verifier of the challenge that it sent', async () => {
  browserReturns('code=one-time');

  const { codeVerifier } = await prompt();

  expect(sentQuery().get('code_challenge')).toBe(
    createHash('sha256').update(codeVerifier).digest('base64url'),
  );
});

it('refuses a reply to another request', async () => {
  browserReturns('code=one-time', 'another-state');

  await expect(prompt()).rejects.toThrow('reported an error');
});

it('passes on why a sign-in failed', async () => {
  browserReturns('error=access_denied&error_description=Not%20today');

  await expect(prompt()).rejects.toThrow('Not today');
});

it('returns null when the runner closes the page', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  expect(await prompt()).toBeNull();
});
