import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Settings } from '../config/settings';
import { Refusal } from '../services/refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A refusal on this route counts as a failed sign-in. */
    isSignIn?: boolean;
    /** Gives a costly route an allowance of its own. */
    requestsPerMinute?: number;
  }
}

export async function limitRates(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(rateLimit, { global: false, timeWindow: '1 minute' });
  limitAllRequests(app, settings.REQUESTS_PER_MINUTE);
  limitFailedSignIns(app, settings.FAILED_SIGN_INS_PER_MINUTE);
}

function limitAllRequests(app: FastifyInstance, max: number): void {
  const limit = app.rateLimit({
    max: (request) => request.routeOptions.config.requestsPerMinute ?? max,
    keyGenerator: allowanceKey,
    errorResponseBuilder: () => new Refusal('rate-limited'),
  });
  app.addHook('onRequest', limit);
}

function allowanceKey({ caller, ip, routeOptions }: FastifyRequest): string {
  // A mobile carrier puts many runners behind one address, so runners are counted one by one.
  const sender = caller?.userId ?? normalizeIP(ip);
  return routeOptions.config.requestsPerMinute ? `${sender} ${routeOptions.url}` : sender;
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
