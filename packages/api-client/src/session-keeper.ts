import { localError } from './api-error';
import { refreshSession } from './generated/sdk.gen';
import type { Session } from './generated/types.gen';
import type { Keychain } from './keychain';
import { dataOf, errorOf, isUnauthorized } from './replies';
import type { Send } from './send';

type SessionKeeper = {
  /** Throws a 401 if nobody, or somebody else, is signed in. */
  sessionOf(userId: string): Promise<Session>;
  /** The session to use in place of one whose access token was refused. */
  renew(refused: Session): Promise<Session>;
};

export function createSessionKeeper(
  send: Send,
  keychain: Keychain,
  onSessionExpired: () => void,
): SessionKeeper {
  const renewalsByToken = new Map<string, Promise<Session>>();

  async function sessionOf(userId: string): Promise<Session> {
    const session = await keychain.read();
    if (session?.userId !== userId) throw localError('signed-out');
    return session;
  }

  async function refresh(refused: Session): Promise<Session> {
    const { userId, refreshToken } = refused;
    const before = await sessionOf(userId);
    const isRenewedAlready = before.refreshToken !== refreshToken;
    if (isRenewedAlready) return before;

    const reply = await send((base) => refreshSession({ ...base, body: { refreshToken } }));
    if (!isUnauthorized(reply)) {
      keychain.rotate(refused, dataOf(reply));
      return sessionOf(userId);
    }

    const after = await sessionOf(userId);
    const hasSignedInAgain = after.refreshToken !== refreshToken;
    if (hasSignedInAgain) return after;

    onSessionExpired();
    throw errorOf(reply);
  }

  function renew(refused: Session): Promise<Session> {
    const token = refused.refreshToken;
    const renewal =
      renewalsByToken.get(token) ?? refresh(refused).finally(() => renewalsByToken.delete(token));
    renewalsByToken.set(token, renewal);
    return renewal;
  }

  return { sessionOf, renew };
}
