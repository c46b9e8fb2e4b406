import { networkInterfaces } from 'node:os';
import path from 'node:path';

import concurrently from 'concurrently';

import { appPort, requireFreePort } from './ports';
import { runCommand } from './run-command';
import { startDevBackend } from './start-dev-backend';

const REPOSITORY_ROOT = path.join(__dirname, '../..');

runCommand(async () => {
  const platform = process.argv[2];
  await requireFreePort(appPort(), 'APP_PORT');

  if (platform === undefined) return runInBrowser();
  if (platform === 'ios' || platform === 'android') return runOnPhone(platform);
  throw new Error('Use npm run dev, npm run ios or npm run android.');
});

async function runInBrowser(): Promise<void> {
  const backend = await startDevBackend();
  console.log(`
  Open Kilopaw at   http://localhost:${appPort()}
  The backend is at ${backend.url}

  Sign in as "New runner" or "Seasoned runner". Ctrl-C stops everything.
`);
  await runExpo(`expo start dev --web --port ${appPort()}`, {
    EXPO_OFFLINE: '1',
    BROWSER: 'none',
    EXPO_PUBLIC_API_URL: backend.url,
  }).finally(backend.close);
}

async function runOnPhone(platform: 'ios' | 'android'): Promise<void> {
  const backend = await startDevBackend(process.env.DEV_HOST || localNetworkAddress());
  console.log(`
  The backend is at ${backend.url}
  It and its test logins are open to everyone on this network.

  Once the build is installed, scan the QR code with the phone. Ctrl-C stops everything.
`);
  // The root project has the plugins and native code, and dev/ has the JavaScript to serve.
  const build = `expo run:${platform} --no-bundler --device`;
  const serve = `expo start dev --dev-client --scheme kilopaw --port ${appPort()}`;
  await runExpo(`${build} && ${serve}`, {
    EXPO_PUBLIC_REAL_DEVICE: process.env.EXPO_PUBLIC_REAL_DEVICE || '1',
    EXPO_PUBLIC_API_URL: backend.url,
  }).finally(backend.close);
}

async function runExpo(command: string, env: Record<string, string>): Promise<void> {
  // `raw` leaves the terminal to Expo, for its prompts and keys.
  const { result } = concurrently([{ command, env }], {
    cwd: REPOSITORY_ROOT,
    raw: true,
  });
  await result.catch(() => {
    throw new Error('Expo has stopped, and the backend with it.');
  });
}

function localNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new Error("Found no local network. Set DEV_HOST to this computer's address.");
  return found.address;
}
