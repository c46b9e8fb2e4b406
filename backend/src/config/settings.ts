import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 12;

const httpsAddress = z.url({ protocol: /^https$/, error: 'must be an https:// address' });
const required = z.string({ error: 'must be set' });
const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const positiveInteger = z.coerce.number({ error: 'must be a number' }).int().positive();
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must list IP addresses or CIDR ranges',
});

const settingsSchema = z.object({
  DATABASE_URL: required
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address')
    .refine(isDatabaseAddress, 'must be a URL: write #, / and ? in a password as %23, %2F and %3F'),
  DATABASE_POOL_SIZE: positiveInteger.default(10),
  PUBLIC_URL: httpsAddress.transform((address) => address.replace(/\/+$/, '')),
  TOKEN_SECRET: required.refine(isStrongSecret, {
    error: `must be at least ${MIN_SECRET_LENGTH} random characters: try "openssl rand -base64 48"`,
  }),
  OIDC_ISSUER: httpsAddress,
  OIDC_CLIENT_ID: required,
  OIDC_CLIENT_SECRET: required,
  OIDC_AUTHORIZE_PARAMS: z.string().default(''),
  APP_REDIRECT_URIS: list.pipe(z.array(z.url())).default(['kilopaw://signed-in']),
  TRUSTED_PROXIES: list.pipe(z.array(proxyAddress)).default([]),
  REQUESTS_PER_MINUTE: positiveInteger.default(1200),
  FAILED_SIGN_INS_PER_MINUTE: positiveInteger.default(30),
  HOST: z.string().default('0.0.0.0'),
  PORT: positiveInteger.max(65_535).default(4000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export type Settings = z.output<typeof settingsSchema>;

/** Throws an error that names each bad setting, and never its value. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const filledIn = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = settingsSchema.safeParse(Object.fromEntries(filledIn));
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new Error(problems.join('\n'));
}

function isStrongSecret(secret: string): boolean {
  return (
    secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS
  );
}

/** `pg` also takes an address with no host, for a Unix socket. */
function isDatabaseAddress(address: string): boolean {
  return URL.canParse(address.replace('@/', '@localhost/'));
}
