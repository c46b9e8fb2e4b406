import { createDatabaseIfMissing, devDatabaseUrl } from './databases';
import { startLocalBackend, type LocalBackend } from './local-backend';
import { adjustableSettings } from './local-environment';
import { appPort, backendPort, requireFreePort } from './ports';
import { seedSeasonedRunner } from './seed/seed-seasoned-runner';

export async function startDevBackend(networkAddress?: string): Promise<LocalBackend> {
  const databaseUrl = devDatabaseUrl();
  const settings = adjustableSettings(databaseUrl, process.env);
  await requireFreePort(backendPort(), 'PORT');

  await createDatabaseIfMissing(databaseUrl);
  await seedSeasonedRunner(databaseUrl);

  return startLocalBackend({
    databaseUrl,
    settings,
    port: backendPort(),
    networkAddress,
    appOrigins: ['localhost', '127.0.0.1'].map((host) => `http://${host}:${appPort()}`),
  });
}
