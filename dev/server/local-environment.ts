import { readSettings, type Settings } from '@kilopaw/backend';

import { ISSUER_CLIENT } from './issuer/local-issuer';

/** The settings that the backend requires. The addresses are under a name that never resolves. */
export function localEnvironment(databaseUrl: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://api.kilopaw.invalid',
    TOKEN_SECRET: 'only-for-development-never-for-production',
    OIDC_ISSUER: 'https://issuer.kilopaw.invalid',
    OIDC_CLIENT_ID: ISSUER_CLIENT.id,
    OIDC_CLIENT_SECRET: ISSUER_CLIENT.secret,
    HOST: '127.0.0.1',
    LOG_LEVEL: 'warn',
  };
}

/** The settings that a developer may change from the shell, checked as in production. */
export function adjustableSettings(
  databaseUrl: string,
  shell: Record<string, string | undefined>,
): Pick<Settings, 'REQUESTS_PER_MINUTE' | 'LOG_LEVEL'> {
  const usual = localEnvironment(databaseUrl);
  const { REQUESTS_PER_MINUTE, LOG_LEVEL } = readSettings({
    ...usual,
    REQUESTS_PER_MINUTE: shell.REQUESTS_PER_MINUTE,
    LOG_LEVEL: shell.LOG_LEVEL || usual.LOG_LEVEL,
  });
  return { REQUESTS_PER_MINUTE, LOG_LEVEL };
}
