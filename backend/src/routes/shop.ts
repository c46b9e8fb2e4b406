import { ITEM_CODES } from '@kilopaw/rules';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { idParamsSchema, idSchema } from '../schemas/fields';
import { ownedItemSchema, userSchema } from '../schemas/replies';
import { callerOf } from '../server/authentication';
import { buyItem, setEquipped } from '../services/shop';

export const shopRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post('/items/:code/buy', {
    schema: {
      operationId: 'buyItem',
      summary: 'Buy and equip an item for one pet; a repeat charges nothing',
      params: z.object({ code: z.enum(ITEM_CODES) }),
      body: z.strictObject({ petId: idSchema }),
      response: { 200: z.object({ ownedItem: ownedItemSchema, user: userSchema }) },
    },
    handler: (request) =>
      buyItem(app.context, callerOf(request).userId, {
        itemCode: request.params.code,
        petId: request.body.petId,
      }),
  });

  app.patch('/owned/:id', {
    schema: {
      operationId: 'setEquipped',
      summary: 'Put an item on or take it off',
      params: idParamsSchema,
      body: z.strictObject({ equipped: z.boolean() }),
      response: { 200: ownedItemSchema },
    },
    handler: (request) =>
      setEquipped(app.context, callerOf(request).userId, {
        id: request.params.id,
        equipped: request.body.equipped,
      }),
  });
};
