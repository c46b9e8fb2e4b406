import cors from '@fastify/cors';
import { openServer, readSettings, type ServerOptions, type Settings } from '@kilopaw/backend';
import type { FastifyInstance } from 'fastify';
import { allowInsecureRequests } from 'openid-client';

import { SIGNED_IN_PATH } from '../browser/paths';
import { startLocalIssuer } from './issuer/local-issuer';
import { localEnvironment } from './local-environment';
import { holdPort } from './ports';

const LOOPBACK = '127.0.0.1';

export type LocalBackendOptions = Omit<ServerOptions, 'prepare'> & {
  databaseUrl: string;
  /** A free one if left out. */
  port?: number;
  /** This computer's address on the local network, for a phone. Otherwise only loopback is served. */
  networkAddress?: string;
  /** Where the app is served in a browser, such as `http://localhost:8081`. */
  appOrigins?: string[];
  settings?: Partial<Settings>;
};

export type LocalBackend = { url: string; settings: Settings; close(): Promise<void> };

/** The real backend, handed the local issuer and what a browser needs. */
export async function startLocalBackend(options: LocalBackendOptions): Promise<LocalBackend> {
  const { databaseUrl, networkAddress, appOrigins = [] } = options;
  const listenHost = networkAddress ? '0.0.0.0' : LOOPBACK;
  const host = networkAddress ?? LOOPBACK;
  const usual = readSettings(localEnvironment(databaseUrl));

  // Tests start many backends at once, and another could take the port during the migration.
  const held = await holdPort(listenHost, options.port);
  const url = `http://${host}:${held.port}`;

  const issuer = await startLocalIssuer(listenHost, `${url}/auth/callback`);
  // The plain-HTTP addresses go in after the settings are checked, which would refuse them.
  const settings: Settings = {
    ...usual,
    HOST: listenHost,
    PORT: held.port,
    PUBLIC_URL: url,
    OIDC_ISSUER: `http://${host}:${issuer.port}/.well-known/openid-configuration`,
    APP_REDIRECT_URIS: [
      ...usual.APP_REDIRECT_URIS,
      ...appOrigins.map((origin) => `${origin}${SIGNED_IN_PATH}`),
    ],
    ...options.settings,
  };

  try {
    const app = await openLocalServer(settings, options).finally(held.release);
    await listenOrClose(app, settings);
    return { url, settings, close: () => app.close().finally(issuer.close) };
  } catch (error) {
    issuer.close();
    throw error;
  }
}

function openLocalServer(
  settings: Settings,
  options: LocalBackendOptions,
): Promise<FastifyInstance> {
  const { now, logStream, issuerExtensions = [], appOrigins = [] } = options;
  return openServer(settings, {
    now,
    logStream,
    issuerExtensions: [allowInsecureRequests, ...issuerExtensions],
    async prepare(server) {
      await server.register(cors, {
        origin: appOrigins,
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: ['etag', 'retry-after'],
        maxAge: 600,
      });
      // This header would cut the sign-in window off from the browser preview that opened it.
      server.addHook('onSend', async (_request, reply) => {
        reply.raw.removeHeader('cross-origin-opener-policy');
      });
    },
  });
}

async function listenOrClose(app: FastifyInstance, settings: Settings): Promise<void> {
  try {
    await app.listen({ host: settings.HOST, port: settings.PORT });
  } catch (error) {
    await app.close();
    throw error;
  }
}
