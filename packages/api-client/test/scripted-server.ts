import { anAccount, USER_ID } from '@kilopaw/rules/testing';
import { vi } from 'vitest';

import { createApi, type Session } from '../src';

type Answer = (request: Request) => Response | Promise<Response>;

export function sessionNumber(number: number): Session {
  return { userId: USER_ID, accessToken: `access-${number}`, refreshToken: `refresh-${number}` };
}

export function problem(status: number, code: string, headers?: HeadersInit): Response {
  return Response.json({ status, code, message: `The server says ${code}.` }, { status, headers });
}

export function portalPage(status: number): Response {
  return new Response('<h1>Hotel Wi-Fi</h1>', { status, headers: { 'content-type': 'text/html' } });
}

export function noNetwork(): never {
  throw new TypeError('Network request failed');
}

/** A server on which the first access token has expired. */
export function expiredOnce(answerRefresh: Answer = () => Response.json(sessionNumber(2))): Answer {
  return (request) => {
    if (request.url.endsWith('/auth/refresh')) return answerRefresh(request);
    const isExpired = request.headers.get('authorization') === 'Bearer access-1';
    return isExpired ? problem(401, 'unauthorized') : Response.json(anAccount());
  };
}

/** A client that holds the first session, and whose requests all go to `answer`. */
export function aClient(answer: Answer) {
  const requests: Request[] = [];
  const keychain = { session: sessionNumber(1) as Session | null, canRead: true, canWrite: true };
  const onSessionExpired = vi.fn();

  const api = createApi({
    baseUrl: 'https://api.kilopaw.invalid/',
    async fetch(request) {
      requests.push(request);
      return answer(request);
    },
    tokens: {
      async read() {
        if (!keychain.canRead) throw new Error('Locked');
        return keychain.session;
      },
      async write(session) {
        if (!keychain.canWrite) throw new Error('Locked');
        keychain.session = session;
      },
    },
    onSessionExpired,
  });
  const refreshCount = () => requests.filter(({ url }) => url.endsWith('/auth/refresh')).length;

  return { api, user: api.asUser(USER_ID), requests, refreshCount, keychain, onSessionExpired };
}
