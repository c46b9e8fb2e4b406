import { localError } from './api-error';
import type { Session } from './generated/types.gen';

export type Tokens = {
  read(): Promise<Session | null>;
  write(session: Session): Promise<void>;
};

export type Keychain = {
  read(): Promise<Session | null>;
  /** Takes effect at the next read, unless the runner has signed out or in again by then. */
  rotate(used: Session, next: Session): void;
};

/**
 * A refresh spends the stored token, so losing its successor would sign the runner out. The
 * successor is therefore kept in memory, and written again at each read until that works.
 */
export function createKeychain(tokens: Tokens): Keychain {
  let rotation: { spentTokens: string[]; latest: Session } | undefined;

  return {
    async read() {
      const stored = await tokens.read().catch((cause: unknown) => {
        throw localError('keychain', cause);
      });
      if (!stored || !rotation?.spentTokens.includes(stored.refreshToken)) return stored;

      const { latest } = rotation;
      await Promise.allSettled([tokens.write(latest)]);
      return latest;
    },

    rotate(used, next) {
      const spentBefore =
        rotation?.latest.refreshToken === used.refreshToken ? rotation.spentTokens : [];
      rotation = { spentTokens: [...spentBefore, used.refreshToken], latest: next };
    },
  };
}
