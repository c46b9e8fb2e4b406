import type { Session } from '@kilopaw/api-client';

/** The keychain. Every call can throw while the phone is locked, which is not a sign-out. */
export type TokenStore = {
  read(): Promise<Session | null>;
  write(session: Session): Promise<void>;
  clear(): Promise<void>;
};
