import formBody from '@fastify/formbody';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { storableTextSchema } from '../schemas/fields';
import { noContentSchema, sessionSchema } from '../schemas/replies';
import { callerOf } from '../server/authentication';
import { endSession, refreshSession } from '../services/sessions';
import { beginSignIn, redeemCode, takeIssuerAnswer, type SignInStep } from '../services/sign-in';

const tokenSchema = storableTextSchema.max(512);
const issuerAnswerSchema = z.object({ state: tokenSchema }).catchall(z.string());
const config = { isSignIn: true };

export const signInRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(formBody);

  app.get('/auth/authorize', {
    config,
    schema: {
      operationId: 'authorize',
      summary: "Opened in a browser; leads to the issuer's sign-in page and back to the app",
      security: [],
      querystring: z.object({
        redirect_uri: z.string(),
        state: tokenSchema,
        code_challenge: z.string().regex(/^[\w-]{43}$/, 'must be a base64url SHA-256 digest'),
        code_challenge_method: z.literal('S256'),
      }),
      response: { 303: noContentSchema },
    },
    async handler({ query }, reply) {
      const step = await beginSignIn(app.context, {
        appRedirectUri: query.redirect_uri,
        appState: query.state,
        appCodeChallenge: query.code_challenge,
      });
      return sendBrowserOn(reply, step);
    },
  });

  app.get('/auth/callback', {
    config,
    schema: { hide: true, querystring: issuerAnswerSchema },
    handler: async ({ query }, reply) =>
      sendBrowserOn(reply, await takeIssuerAnswer(app.context, query)),
  });

  // For issuers that answer with `response_mode=form_post`, as Apple does.
  app.post('/auth/callback', {
    config,
    schema: { hide: true, body: issuerAnswerSchema },
    handler: async ({ body }, reply) =>
      sendBrowserOn(reply, await takeIssuerAnswer(app.context, body)),
  });

  app.post('/auth/session', {
    config,
    schema: {
      operationId: 'createSession',
      summary: 'Trade the one-time code and its PKCE verifier for tokens',
      security: [],
      body: z.strictObject({ code: tokenSchema, codeVerifier: tokenSchema }),
      response: { 200: sessionSchema },
    },
    handler: ({ body }) => redeemCode(app.context, body),
  });

  app.post('/auth/refresh', {
    config,
    schema: {
      operationId: 'refreshSession',
      summary: 'Trade the refresh token for a new pair of tokens',
      security: [],
      body: z.strictObject({ refreshToken: tokenSchema }),
      response: { 200: sessionSchema },
    },
    handler: ({ body }) => refreshSession(app.context, body.refreshToken),
  });
};

export const signOutRoute: FastifyPluginAsyncZod = async (app) => {
  app.delete('/auth/session', {
    schema: {
      operationId: 'endSession',
      summary: 'Sign this phone out',
      response: { 204: noContentSchema },
    },
    async handler(request, reply) {
      await endSession(app.context, callerOf(request).sessionId);
      return reply.code(204).send();
    },
  });
};

function sendBrowserOn(reply: FastifyReply, { url, failure }: SignInStep): FastifyReply {
  if (failure) reply.log.warn({ err: failure }, 'sign-in with the issuer failed');
  return reply.redirect(url.href, 303);
}
