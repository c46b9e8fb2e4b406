import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { Refusal } from '../services/refusal';

export const healthRoute: FastifyPluginAsyncZod = async (app) => {
  app.get('/health', {
    exposeHeadRoute: true,
    schema: {
      summary: 'Whether this instance can reach its database',
      security: [],
      response: { 200: z.object({ status: z.literal('ok') }) },
    },
    async handler(request) {
      try {
        await app.context.db.execute('select 1');
      } catch (err) {
        request.log.error({ err }, 'the database does not answer');
        throw new Refusal('unavailable');
      }
      return { status: 'ok' } as const;
    },
  });
};
