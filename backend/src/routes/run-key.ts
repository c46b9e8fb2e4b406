import type { FastifyRequest } from 'fastify';

import type { RunKey } from '../db/stored-runs';
import { callerOf } from '../server/authentication';

export function runKeyOf(request: FastifyRequest & { params: { id: string } }): RunKey {
  return { userId: callerOf(request).userId, runId: request.params.id };
}
