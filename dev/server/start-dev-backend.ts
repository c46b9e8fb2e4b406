import getPort from 'get-port';

import { appPort, backendPort } from './command-line';
import { createDatabaseIfMissing, devDatabaseUrl } from './databases';
import { startLocalBackend, type LocalBackend } from './local-backend';
import { seedSeasonedRunner } from './seed/seed-seasoned-runner';

export async function startDevBackend(networkAddress?: string): Promise<LocalBackend> {
  await requireFreePort(backendPort(), 'PORT');
  const databaseUrl = devDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await seedSeasonedRunner(databaseUrl);

  return startLocalBackend({
    databaseUrl,
    port: backendPort(),
    networkAddress,
    appOrigins: ['localhost', '127.0.0.1'].map((host) => `http://${host}:${appPort()}`),
  });
}

export async function requireFreePort(port: number, setting: string): Promise<void> {
  if ((await getPort({ port, host: '127.0.0.1' })) !== port) {
    throw new Error(`Port ${port} is in use. Stop what is using it, or set ${setting} to another.`);
  }
}
