import type { FastifyInstance } from 'fastify';

import { problemSchema } from '../schemas/replies';
import { requireOpenSession } from '../server/authentication';
import type { Context } from '../services/context';
import { signInRoutes, signOutRoute } from './auth';
import { downloadRoutes } from './downloads';
import { healthRoute } from './health';
import { meRoutes } from './me';
import { petRoutes } from './pets';
import { runRoutes } from './runs';
import { shopRoutes } from './shop';

declare module 'fastify' {
  interface FastifyInstance {
    context: Context;
  }
}

export async function routes(app: FastifyInstance): Promise<void> {
  // Any route can fail, and all do so with the same body.
  app.addHook('onRoute', ({ schema }) => {
    if (schema?.response) schema.response = { ...schema.response, default: problemSchema };
  });

  await app.register(healthRoute);
  await app.register(signInRoutes);
  await app.register(signedInRoutes);
}

async function signedInRoutes(app: FastifyInstance): Promise<void> {
  app.addHook('onRequest', requireOpenSession);

  await app.register(signOutRoute);
  await app.register(meRoutes);
  await app.register(petRoutes);
  await app.register(runRoutes);
  await app.register(shopRoutes);
  await app.register(downloadRoutes);
}
