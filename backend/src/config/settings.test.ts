import { readSettings } from './settings';

const required = {
  DATABASE_URL: 'postgres://kilopaw@database.invalid/kilopaw',
  PUBLIC_URL: 'https://api.kilopaw.invalid',
  TOKEN_SECRET: 'fJ3k9sLq0ZxVb7Nw2RtYu8Hd5GcEa1Mp6oTi4',
  OIDC_ISSUER: 'https://issuer.kilopaw.invalid',
  OIDC_CLIENT_ID: 'kilopaw',
  OIDC_CLIENT_SECRET: 'from-the-issuer',
};

it.each(Object.keys(required))('names %s when it is missing', (name) => {
  expect(() => readSettings({ ...required, [name]: undefined })).toThrow(name);
});

it.each([
  ['TOKEN_SECRET', 'too-short-to-be-safe'],
  ['TOKEN_SECRET', 'changeme'.repeat(8)],
  ['OIDC_ISSUER', 'http://issuer.kilopaw.invalid'],
  ['PUBLIC_URL', 'http://api.kilopaw.invalid'],
  ['TRUSTED_PROXIES', 'true'],
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'postgres://kilopaw:pass#word@127.0.0.1/kilopaw'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => readSettings({ ...required, [name]: value })).toThrow(name);
});

it('does not repeat a refused secret', () => {
  expect(() => readSettings({ ...required, TOKEN_SECRET: 'hunter2' })).toThrow(/^(?!.*hunter2)/s);
});

it('takes an empty setting as not set', () => {
  expect(readSettings({ ...required, PORT: '' }).PORT).toBe(4000);
});

it('reads a list with spaces', () => {
  const settings = readSettings({ ...required, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

  expect(settings.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});

it('reads a list that ends in a comma', () => {
  expect(readSettings({ ...required, TRUSTED_PROXIES: '::1,' }).TRUSTED_PROXIES).toEqual(['::1']);
});

it('takes a database address with no host', () => {
  const DATABASE_URL = 'postgres://kilopaw@/kilopaw?host=/run/postgresql';

  expect(readSettings({ ...required, DATABASE_URL })).toMatchObject({ DATABASE_URL });
});

it('drops the slash at the end of the public address', () => {
  const settings = readSettings({ ...required, PUBLIC_URL: 'https://api.kilopaw.invalid/' });

  expect(settings.PUBLIC_URL).toBe('https://api.kilopaw.invalid');
});
