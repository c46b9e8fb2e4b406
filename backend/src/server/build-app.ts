import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { LIMITS } from '../config/limits';
import { routes } from '../routes';
import type { Context } from '../services/context';
import { identifyCallers } from './authentication';
import { replyNotFound, replyWithProblem } from './error-replies';
import { acceptOnlyJson } from './json-bodies';
import { loggerOptions, type LogStream } from './logging';
import { limitRates } from './rate-limits';

/** Long enough for the largest upload on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 15 * 60_000;

export type AppOptions = {
  logStream?: LogStream;
  /** Adds plugins whose hooks have to run before the app's own. */
  prepare?: (app: FastifyInstance) => Promise<void>;
};

export async function buildApp(
  context: Context,
  { logStream, prepare }: AppOptions,
): Promise<FastifyInstance> {
  const { settings } = context;
  const app = Fastify({
    logger: loggerOptions(settings.LOG_LEVEL, logStream),
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    exposeHeadRoutes: false,
    frameworkErrors: replyWithProblem,
  });
  app.decorate('context', context);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithProblem);
  app.setNotFoundHandler(replyNotFound);
  acceptOnlyJson(app);

  await prepare?.(app);
  await app.register(helmet);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  // A kept-alive connection that was busy when shutdown began would otherwise hold it up.
  app.addHook('onResponse', async () => {
    if (!app.server.listening) app.server.closeIdleConnections();
  });
  identifyCallers(app);
  await limitRates(app, settings);

  await app.register(routes);
  return app;
}
