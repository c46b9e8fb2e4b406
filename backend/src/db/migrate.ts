import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;

export async function migrateDatabase(
  databaseUrl: string,
  migrationsFolder: string,
): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`DATABASE_URL: cannot connect (${error.message || error.code})`);
  });
  try {
    // Instances that start together take turns. The lock ends with the connection.
    await client.query(`select pg_advisory_lock(hashtext('kilopaw migrations'))`);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}
