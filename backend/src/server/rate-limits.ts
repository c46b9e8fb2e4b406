import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import type { Settings } from '../config/settings';
import { Refusal } from '../services/refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A refusal on this route counts as a failed sign-in. */
    isSignIn?: boolean;
  }
}

export async function limitRates(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(rateLimit, { global: false, timeWindow: '1 minute' });
  limitAllRequests(app, settings.REQUESTS_PER_MINUTE);
  limitFailedSignIns(app, settings.FAILED_SIGN_INS_PER_MINUTE);
}

function limitAllRequests(app: FastifyInstance, max: number): void {
  const limit = app.rateLimit({
    max,
    // A mobile carrier puts many runners behind one address, so each has an allowance of their own.
    keyGenerator: (request) => request.caller?.userId ?? normalizeIP(request.ip),
    errorResponseBuilder: () => new Refusal('rate-limited'),
  });
  app.addHook('onRequest', limit);
}

function limitFailedSignIns(app: FastifyInstance, max: number): void {
  const countFailures = app.createRateLimit({ max });

  app.addHook('onRequest', async (request, reply) => {
    if (!request.routeOptions.config.isSignIn) return;

    const failures = await countFailures(request, { increment: false });
    if (!failures.isAllowed && failures.isExceeded) {
      reply.header('retry-after', failures.ttlInSeconds);
      throw new Refusal('rate-limited');
    }
  });

  app.addHook('onSend', async (request, reply) => {
    const isRefused = reply.statusCode === 400 || reply.statusCode === 401;
    if (isRefused && request.routeOptions.config.isSignIn) await countFailures(request);
  });
}
