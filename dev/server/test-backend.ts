import { randomUUID } from 'node:crypto';

import { createThrowAwayDatabase } from './databases';
import { startLocalBackend, type LocalBackend, type LocalBackendOptions } from './local-backend';
import { signInByName, type SignedInRunner } from './sign-in-by-name';

const NO_PRACTICAL_LIMIT = 1_000_000;

export type TestBackend = LocalBackend & {
  databaseUrl: string;
  /** With no name, signs in to a new account. */
  signIn(name?: string): Promise<SignedInRunner>;
};

/** The real backend and the local issuer on free loopback ports. Closing drops its database. */
export async function startTestBackend(
  options: Omit<LocalBackendOptions, 'databaseUrl'> = {},
): Promise<TestBackend> {
  const database = await createThrowAwayDatabase();
  const settings = {
    REQUESTS_PER_MINUTE: NO_PRACTICAL_LIMIT,
    FAILED_SIGN_INS_PER_MINUTE: NO_PRACTICAL_LIMIT,
    ...options.settings,
  };
  try {
    const backend = await startLocalBackend({ ...options, databaseUrl: database.url, settings });
    return {
      ...backend,
      databaseUrl: database.url,
      signIn: (name = randomUUID()) => signInByName(backend.url, name),
      close: () => backend.close().finally(database.drop),
    };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
