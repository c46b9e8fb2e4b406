import { createHash, randomBytes } from 'node:crypto';

import { createApi, type Api, type Session, type UserApi } from '@kilopaw/api-client';

const APP_REDIRECT_URI = 'kilopaw://signed-in';

type Grant = { code: string; codeVerifier: string };

/** `session` holds the tokens as first issued. `api` refreshes its own copy when it has to. */
export type SignedInRunner = { session: Session; api: UserApi };

/** Signs in as a phone would, with the browser's part done by `fetch`. */
export async function signInByName(apiUrl: string, name: string): Promise<SignedInRunner> {
  const grant = await obtainGrant(apiUrl, name);
  const session = await apiHolding(apiUrl, null).createSession(grant);
  return { session, api: connectAs(apiUrl, session) };
}

export function connectAs(apiUrl: string, session: Session): UserApi {
  return apiHolding(apiUrl, session).asUser(session.userId);
}

/** The one-time code and its verifier, which `POST /auth/session` trades for tokens. */
export async function obtainGrant(apiUrl: string, name: string): Promise<Grant> {
  const codeVerifier = randomBytes(32).toString('base64url');
  const callbackUrl = await logInAtIssuer(authorizeUrlFor(apiUrl, codeVerifier), name);
  const appUrl = (await follow(callbackUrl)).location;

  const code = appUrl.searchParams.get('code');
  if (!code) throw new Error(appUrl.searchParams.get('error_description') ?? 'No code came back.');
  return { code, codeVerifier };
}

export function authorizeUrlFor(apiUrl: string, codeVerifier: string): URL {
  const query = new URLSearchParams({
    redirect_uri: APP_REDIRECT_URI,
    state: randomBytes(8).toString('hex'),
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  return new URL(`${apiUrl}/auth/authorize?${query}`);
}

/** Resolves to the address of the backend's callback, with the issuer's answer in its query. */
export async function logInAtIssuer(authorizeUrl: URL, name: string): Promise<URL> {
  const toIssuer = await follow(authorizeUrl);
  const toLoginPage = await follow(toIssuer.location);
  const headers = { cookie: toLoginPage.cookie };
  const body = new URLSearchParams({ name }).toString();
  const loggedIn = await follow(toLoginPage.location, { method: 'POST', headers, body });
  return (await follow(loggedIn.location, { headers })).location;
}

export async function follow(
  url: URL,
  init?: RequestInit,
): Promise<{ location: URL; cookie: string }> {
  const response = await fetch(url, { ...init, redirect: 'manual' });
  const body = await response.text();
  const location = response.headers.get('location');
  if (!location) throw new Error(`${url.pathname} answered ${response.status}: ${body}`);

  const cookies = response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]);
  return { location: new URL(location, url), cookie: cookies.join('; ') };
}

function apiHolding(apiUrl: string, firstSession: Session | null): Api {
  let stored = firstSession;
  return createApi({
    baseUrl: apiUrl,
    fetch,
    tokens: {
      read: async () => stored,
      async write(session) {
        stored = session;
      },
    },
    onSessionExpired() {
      stored = null;
    },
  });
}
