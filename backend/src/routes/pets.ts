import { petNameSchema } from '@kilopaw/rules';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { idSchema } from '../schemas/fields';
import { petSchema } from '../schemas/replies';
import { callerOf } from '../server/authentication';
import { adoptPet } from '../services/pets';

export const petRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post('/pets', {
    schema: {
      operationId: 'adoptPet',
      summary: 'Adopt a pet and roll its coat; a repeat of the id returns the same pet',
      body: z.strictObject({ id: idSchema, name: petNameSchema }),
      response: { 200: petSchema },
    },
    handler: (request) => adoptPet(app.context, callerOf(request).userId, request.body),
  });
};
