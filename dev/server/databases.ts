import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

const UNKNOWN_DATABASE = '3D000';

export type ThrowAwayDatabase = { url: string; drop(): Promise<void> };

export function devDatabaseUrl(): string {
  // `pg` would take the user from $USER, which can be unset.
  const user = encodeURIComponent(process.env.PGUSER || userInfo().username);
  return process.env.DATABASE_URL || `postgres://${user}@127.0.0.1:5432/kilopaw_dev`;
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await runSql(url, 'select 1');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== UNKNOWN_DATABASE) throw unusable(url, error);
    await createDatabase(url);
  }
}

/** An empty database on the developer's server, beside the dev database. */
export async function createThrowAwayDatabase(): Promise<ThrowAwayDatabase> {
  const name = `kilopaw_test_${randomBytes(6).toString('hex')}`;
  const url = withDatabase(devDatabaseUrl(), name);
  await createDatabase(url);
  // Not `with (force)`, which fails for all but a superuser while autovacuum is at work.
  return { url, drop: () => runSqlOnServer(url, `drop database ${name}`) };
}

export async function withConnection<Result>(
  url: string,
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 15_000 });
  try {
    await client.connect();
    return await work(client);
  } finally {
    await client.end();
  }
}

export async function runSql<Row extends QueryResultRow>(
  url: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const result = await withConnection(url, (client) => client.query<Row>(sql, values));
  return result.rows;
}

/** For statements about a database, which cannot run inside it. */
export async function runSqlOnServer(url: string, sql: string): Promise<void> {
  await runSql(withDatabase(url, 'postgres'), sql);
}

async function createDatabase(url: string): Promise<void> {
  const name = escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
  try {
    await runSqlOnServer(url, `create database ${name} template template0 encoding 'UTF8'`);
  } catch (error) {
    throw unusable(url, error);
  }
}

function withDatabase(url: string, name: string): string {
  const address = new URL(url);
  address.pathname = `/${name}`;
  return address.href;
}

function unusable(url: string, error: unknown): Error {
  const { message, code } = error as NodeJS.ErrnoException;
  return new Error(
    `Kilopaw cannot use PostgreSQL at ${new URL(url).host}: ${message || code}\n` +
      'Start the server, or set DATABASE_URL to one where your user may create databases:\n' +
      '  DATABASE_URL=postgres://user:password@localhost:5432/kilopaw_dev',
  );
}
