import { strideMetersSchema, UNITS } from '@kilopaw/rules';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { anyDatetimeSchema, idSchema } from '../schemas/fields';
import { accountSchema, noContentSchema, userSchema } from '../schemas/replies';
import { callerOf } from '../server/authentication';
import { deleteAccount, getAccount, getRevision } from '../services/accounts';
import { updateUserSettings } from '../services/user-settings';

export const meRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get('/me', {
    schema: {
      operationId: 'getMe',
      summary: 'The whole account, without routes; 304 if `If-None-Match` holds its ETag',
      response: { 200: accountSchema, 304: noContentSchema },
    },
    async handler(request, reply) {
      const { userId } = callerOf(request);
      const knownTags = request.headers['if-none-match'];
      if (knownTags) {
        const revision = await getRevision(app.context, userId);
        if (knownTags.includes(revision)) {
          return reply.header('etag', entityTag(revision)).code(304).send();
        }
      }
      const { account, revision } = await getAccount(app.context, userId);
      return reply.header('etag', entityTag(revision)).send(account);
    },
  });

  app.patch('/me', {
    schema: {
      operationId: 'updateMe',
      summary: 'Change settings or the active pet',
      body: z.strictObject({
        units: z.enum(UNITS).optional(),
        healthImport: z.boolean().optional(),
        strideMeters: strideMetersSchema.optional(),
        activePetId: idSchema.optional(),
        activePetSince: anyDatetimeSchema.optional(),
      }),
      response: { 200: userSchema },
    },
    handler: (request) => updateUserSettings(app.context, callerOf(request).userId, request.body),
  });

  app.delete('/me', {
    schema: {
      operationId: 'deleteMe',
      summary: 'Erase the account and end all its tokens',
      response: { 204: noContentSchema },
    },
    async handler(request, reply) {
      await deleteAccount(app.context, callerOf(request).userId);
      return reply.code(204).send();
    },
  });
};

/** Weak, because the same account is sent both plain and gzipped. */
function entityTag(revision: string): string {
  return `W/"${revision}"`;
}
