import { addMinutes } from 'date-fns';

import { authorizeUrlFor, follow, logInAtIssuer, obtainGrant } from '@/dev/server/sign-in-by-name';
import { startTestBackend } from '@/dev/server/test-backend';

import { send } from './support/http';

let now = new Date();
const backend = await startTestBackend({ now: () => now, settings: { LOG_LEVEL: 'error' } });
afterAll(backend.close);

function authorizePathWith(changes: Record<string, string>) {
  const url = authorizeUrlFor(backend.url, 'a verifier');
  for (const [name, value] of Object.entries(changes)) url.searchParams.set(name, value);
  return `GET ${url.pathname}${url.search}`;
}

function issuerAnswer() {
  return logInAtIssuer(authorizeUrlFor(backend.url, 'a verifier'), 'runner');
}

describe('signing in', () => {
  it('makes an empty account for a new identity', async () => {
    const { api } = await backend.signIn();

    expect(await api.getMe()).toMatchObject({ pets: [], runs: [], user: { activePetId: null } });
  });

  it('opens the same account for the same identity', async () => {
    const first = await backend.signIn('grace');
    const second = await backend.signIn('grace');

    expect(second.session.userId).toBe(first.session.userId);
  });

  it('keeps two identities with one email address apart', async () => {
    const first = await backend.signIn('mary ann');
    const second = await backend.signIn('mary.ann');

    expect(second.session.userId).not.toBe(first.session.userId);
  });

  it('asks the issuer for an email address that the ID token lacks', async () => {
    const { api } = await backend.signIn('joan');

    expect((await api.getMe()).user.email).toBe('joan@example.com');
  });

  it("returns to the app with the app's own state", async () => {
    const authorizeUrl = authorizeUrlFor(backend.url, 'a verifier');
    authorizeUrl.searchParams.set('state', 'a&b=c');

    const { location } = await follow(await logInAtIssuer(authorizeUrl, 'runner'));

    expect(location.href).toMatch(/^kilopaw:\/\/signed-in\?code=[\w-]+&state=a%26b%3Dc$/);
  });

  it("takes the issuer's answer as a posted form", async () => {
    const { searchParams } = await issuerAnswer();

    const callbackUrl = new URL('/auth/callback', backend.url);
    const { location } = await follow(callbackUrl, { method: 'POST', body: searchParams });

    expect(location.searchParams.has('code')).toBe(true);
  });

  it('tells the app when the runner declined at the issuer', async () => {
    const answer = await issuerAnswer();
    answer.searchParams.delete('code');
    answer.searchParams.set('error', 'access_denied');

    const { location } = await follow(answer);

    expect(location.searchParams.get('error')).toBe('access_denied');
  });
});

describe('the authorize route', () => {
  it.each([
    'https://elsewhere.invalid/signed-in',
    'kilopaw://signed-in.elsewhere.invalid',
    'kilopaw://signed-in/../other',
    'kilopaw://signed-in?next=x',
  ])('refuses the foreign redirect address %s', async (address) => {
    const answer = await send(backend, authorizePathWith({ redirect_uri: address }));

    expect(answer.body).toMatchObject({
      status: 400,
      message: expect.stringMatching(/^redirect_uri/),
    });
  });

  it('refuses a PKCE challenge in plain text', async () => {
    const answer = await send(backend, authorizePathWith({ code_challenge_method: 'plain' }));

    expect(answer.status).toBe(400);
  });
});

describe("the issuer's answer", () => {
  it('is refused with a state that the backend did not make', async () => {
    const answer = await issuerAnswer();
    answer.searchParams.set('state', 'made-up');

    await expect(follow(answer)).rejects.toThrow('401');
  });

  it('is refused the second time', async () => {
    const answer = await issuerAnswer();
    await follow(answer);

    await expect(follow(answer)).rejects.toThrow('401');
  });

  it('is refused after 15 minutes', async () => {
    const answer = await issuerAnswer();
    now = addMinutes(now, 15);

    await expect(follow(answer)).rejects.toThrow('401');
  });
});

describe('the one-time code', () => {
  const refusal = { status: 401, code: 'sign-in-failed' };
  const redeem = (body: object) => send(backend, 'POST /auth/session', { body });

  it('is refused when made up', async () => {
    const grant = await obtainGrant(backend.url, 'runner');

    expect((await redeem({ ...grant, code: 'made-up' })).body).toMatchObject(refusal);
  });

  it('is refused with another verifier', async () => {
    const grant = await obtainGrant(backend.url, 'runner');

    expect((await redeem({ ...grant, codeVerifier: 'another' })).body).toMatchObject(refusal);
  });

  it('works only once, even for two requests at the same moment', async () => {
    const grant = await obtainGrant(backend.url, 'runner');

    const answers = await Promise.all([redeem(grant), redeem(grant)]);

    expect(answers.map((answer) => answer.status).sort()).toEqual([200, 401]);
  });

  it('is refused after two minutes', async () => {
    const grant = await obtainGrant(backend.url, 'runner');
    now = addMinutes(now, 2);

    expect((await redeem(grant)).body).toMatchObject(refusal);
  });
});
