import type { FastifyInstance, FastifyRequest } from 'fastify';

import { Refusal } from '../services/refusal';
import { isSessionOpen } from '../services/sessions';
import { verifyAccessToken, type Caller } from '../services/tokens';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Refuses nobody, so that requests with bad tokens still reach the rate limiter. */
export function identifyCallers(app: FastifyInstance): void {
  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (token) request.caller = await verifyAccessToken(app.context, token);
  });
}

/** Asks the database each time, so that signing out or deleting the account ends a token at once. */
export async function requireOpenSession(request: FastifyRequest): Promise<void> {
  const isOpen = await isSessionOpen(request.server.context, callerOf(request));
  if (!isOpen) throw new Refusal('unauthorized');
}

export function callerOf(request: FastifyRequest): Caller {
  if (!request.caller) throw new Refusal('unauthorized');
  return request.caller;
}
