import { createSession } from './generated/sdk.gen';
import type { Session } from './generated/types.gen';
import { createKeychain, type Tokens } from './keychain';
import { dataOf, isUnauthorized, type Reply } from './replies';
import { createSend, type Call, type Fetch, type Send } from './send';
import { createSessionKeeper } from './session-keeper';
import { createUserApi, type UserApi } from './user-api';

type ApiOptions = {
  baseUrl: string;
  fetch: Fetch;
  tokens: Tokens;
  /** Called only when the server refuses a refresh. */
  onSessionExpired(): void;
};

export type Api = {
  authorizeUrl: string;
  /** The caller stores the session. */
  createSession(grant: { code: string; codeVerifier: string }): Promise<Session>;
  /** Its calls throw a 401, unsent, if the stored session is missing or another user's. */
  asUser(userId: string): UserApi;
};

export function createApi({ baseUrl, fetch, tokens, onSessionExpired }: ApiOptions): Api {
  const rootUrl = baseUrl.replace(/\/+$/, '');
  const send = createSend(rootUrl, fetch);
  const sessions = createSessionKeeper(send, createKeychain(tokens), onSessionExpired);
  // Kept because each remembers its user's last account and ETag.
  const userApis = new Map<string, UserApi>();

  function sendAs(userId: string): Send {
    return async <Data>(call: Call<Data>, timeoutMs?: number) => {
      const sendWith = ({ accessToken }: Session): Promise<Reply<Data>> =>
        send((base) => call({ ...base, auth: accessToken }), timeoutMs);

      const session = await sessions.sessionOf(userId);
      const reply = await sendWith(session);
      return isUnauthorized(reply) ? sendWith(await sessions.renew(session)) : reply;
    };
  }

  return {
    authorizeUrl: `${rootUrl}/auth/authorize`,

    async createSession({ code, codeVerifier }) {
      return dataOf(await send((base) => createSession({ ...base, body: { code, codeVerifier } })));
    },

    asUser(userId) {
      const userApi = userApis.get(userId) ?? createUserApi(sendAs(userId));
      userApis.set(userId, userApi);
      return userApi;
    },
  };
}
