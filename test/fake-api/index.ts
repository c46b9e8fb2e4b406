import { randomUUID } from 'node:crypto';

import type { Session } from '@kilopaw/api-client';
import { anAccount, type AccountChanges } from '@kilopaw/rules/testing';

import { Refusal, type RefusalCode } from '@/backend/src/services/refusal';

import { answerForAccount, noContent } from './account-routes';
import { createFakeAccount, refuse, type FakeAccount } from './fake-account';

export const FAKE_API_URL = 'https://api.kilopaw.test';

export type FakeApi = ReturnType<typeof createFakeApi>;

type Switches = {
  offline: boolean;
  delayMs: number;
  /** Requests that start with `request`, such as "PUT /runs", get this refusal. */
  refusals: { request: string; code: RefusalCode; message?: string }[];
  /** Requests that start with this take effect, but their replies never arrive. */
  loseRepliesTo: string | null;
};

/** The backend's routes in memory. Signing in with a name as the code opens that name's account. */
export function createFakeApi(now: () => number = Date.now) {
  const switches: Switches = { offline: false, delayMs: 0, refusals: [], loseRepliesTo: null };
  const requests: string[] = [];
  const accountsByName = new Map<string, FakeAccount>();
  const namesByAccessToken = new Map<string, string>();
  const namesByRefreshToken = new Map<string, string>();

  function seed(name: string, changes: AccountChanges): FakeAccount {
    const initial = anAccount({ ...changes, user: { id: randomUUID(), ...changes.user } });
    const account = createFakeAccount(initial, () => new Date(now()).toISOString());
    accountsByName.set(name, account);
    return account;
  }

  function accountOf(name: string): FakeAccount {
    return accountsByName.get(name) ?? seed(name, { pets: [] });
  }

  function openSession(name: string): Session {
    const token = randomUUID();
    namesByAccessToken.set(token, name);
    namesByRefreshToken.set(token, name);
    return { userId: accountOf(name).get().user.id, accessToken: token, refreshToken: token };
  }

  function endSessionsOf(name: string): void {
    for (const tokens of [namesByAccessToken, namesByRefreshToken]) {
      for (const [token, owner] of tokens) if (owner === name) tokens.delete(token);
    }
  }

  function answer(line: string, token: string, body): Response {
    const refusal = switches.refusals.find(({ request }) => line.startsWith(request));
    if (refusal) refuse(refusal.code, refusal.message);

    if (line === 'POST /auth/session') return Response.json(openSession(body.code));
    if (line === 'POST /auth/refresh') {
      const owner = namesByRefreshToken.get(body.refreshToken) ?? refuse('session-expired');
      return Response.json(openSession(owner));
    }

    const name = namesByAccessToken.get(token) ?? refuse('unauthorized');
    if (line === 'DELETE /auth/session') {
      namesByAccessToken.delete(token);
      namesByRefreshToken.delete(token);
      return noContent();
    }
    if (line === 'DELETE /me') {
      endSessionsOf(name);
      accountsByName.delete(name);
      return noContent();
    }
    const id = line.match(/\/(?:runs|items|owned)\/([^/]+)/)?.[1];
    return answerForAccount(accountOf(name), id ? line.replace(id, ':id') : line, id, body);
  }

  function answerOrRefusal(line: string, token: string, body: unknown): Response {
    try {
      return answer(line, token, body);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { problem } = error;
      const headers = problem.status === 429 ? { 'retry-after': '60' } : undefined;
      return Response.json(problem, { status: problem.status, headers });
    }
  }

  async function fetch(request: Request): Promise<Response> {
    if (switches.offline) throw new TypeError('Network request failed');

    const line = `${request.method} ${request.url.replace(FAKE_API_URL, '')}`;
    const token = request.headers.get('authorization')?.replace('Bearer ', '') ?? '';
    requests.push(line);
    const body = JSON.parse((await request.text()) || 'null');
    if (switches.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, switches.delayMs));

    const response = answerOrRefusal(line, token, body);
    const { loseRepliesTo } = switches;
    if (loseRepliesTo && line.startsWith(loseRepliesTo))
      throw new TypeError('The connection was lost');
    return response;
  }

  return {
    fetch,
    switches,
    /** Every request that arrived, such as "GET /me". */
    requests,
    seed,
    accountOf,
    hasAccount: (name: string) => accountsByName.has(name),
    openSession,
    expireAccessTokens: () => namesByAccessToken.clear(),
    expireSessions() {
      namesByAccessToken.clear();
      namesByRefreshToken.clear();
    },
  };
}
