import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

import { SIGNED_IN_PATH } from '@/dev/browser/paths';
import { seedSeasonedRunner } from '@/dev/server/seed/seed-seasoned-runner';
import { startTestBackend } from '@/dev/server/test-backend';

/**
 * Serves the dev entry and a real backend on a throw-away database, all on free ports. `APP_URL`
 * names a preview that is already running, such as `npm run dev`'s, and saves the build.
 */
export default async function startPreview() {
  const app = process.env.APP_URL ? undefined : await buildAndServeApp();
  process.env.APP_URL ??= app.url;

  const backend = await startTestBackend({ appOrigins: [process.env.APP_URL] });
  await seedSeasonedRunner(backend.databaseUrl);
  process.env.TEST_API_URL = backend.url;

  return async () => {
    await backend.close();
    await app?.close();
  };
}

async function buildAndServeApp() {
  const root = mkdtempSync(path.join(tmpdir(), 'kilopaw-preview-'));
  const command = ['export', '--platform', 'web', '--no-minify', '--output-dir', root];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...command], {
    cwd: 'dev',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  });
  copyFileSync(path.join(root, 'index.html'), path.join(root, SIGNED_IN_PATH));

  const server = Fastify({ forceCloseConnections: true }).register(fastifyStatic, { root });
  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    close: () => server.close().finally(() => rmSync(root, { recursive: true })),
  };
}
