import closeWithGrace from 'close-with-grace';

import { readSettings } from './config/settings';
import { openServer } from './open-server';

const SHUTDOWN_GRACE_MS = 20_000;

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const app = await openServer(settings);

  closeWithGrace({ delay: SHUTDOWN_GRACE_MS }, async ({ err }) => {
    if (err) app.log.fatal({ err }, 'shutting down after an uncaught error');
    await app.close();
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

main().catch((error: Error) => {
  console.error(`Kilopaw cannot start.\n${error.message}`);
  process.exit(1);
});
