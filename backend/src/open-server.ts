import path from 'node:path';

import type { FastifyInstance } from 'fastify';

import type { Settings } from './config/settings';
import { connectDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { buildApp, type AppOptions } from './server/build-app';
import { createIssuer, type IssuerExtension } from './services/issuer';
import { importTokenKey } from './services/tokens';

// Both src/ and the built dist/ sit beside migrations/.
const MIGRATIONS_FOLDER = path.join(__dirname, '../migrations');

export type ServerOptions = AppOptions & {
  now?: () => Date;
  issuerExtensions?: IssuerExtension[];
};

/** Migrates the database and returns the server, ready to listen. */
export async function openServer(
  settings: Settings,
  { now = () => new Date(), issuerExtensions = [], ...appOptions }: ServerOptions = {},
): Promise<FastifyInstance> {
  await migrateDatabase(settings.DATABASE_URL, MIGRATIONS_FOLDER);

  const tokenKey = await importTokenKey(settings.TOKEN_SECRET);
  const db = connectDatabase(settings, (err) => app.log.warn({ err }, 'database connection lost'));
  const issuer = createIssuer(settings, issuerExtensions);
  const app: FastifyInstance = await buildApp({ settings, db, issuer, tokenKey, now }, appOptions);
  app.addHook('onClose', () => db.$client.end());
  return app;
}
