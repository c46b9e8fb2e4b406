import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import Provider, { type Configuration } from 'oidc-provider';

import { EXPIRED_PAGE, LOGIN_PAGE } from './login-page';
import { createMemoryStore } from './memory-store';

/** Accounts are keyed by this name, so it stays the same whichever address the issuer is at. */
const ISSUER_NAME = 'http://local-issuer.invalid';
const LOGIN_PATH = '/login/';
const LIFETIME_SECONDS = 3600;
const HTML = { 'content-type': 'text/html; charset=utf-8' };

export const ISSUER_CLIENT = { id: 'kilopaw-dev', secret: 'only-for-the-local-issuer' };

type LocalIssuer = { port: number; close(): void };

/** A real OpenID Connect provider, on a free port, that lets anyone in by name. */
export async function startLocalIssuer(host: string, callbackUrl: string): Promise<LocalIssuer> {
  const provider = new Provider(ISSUER_NAME, configurationFor(callbackUrl));
  const serveProtocol = provider.callback();

  const server = createServer((request, response) => {
    if (!request.url?.startsWith(LOGIN_PATH)) return void serveProtocol(request, response);
    serveLogin(provider, request, response).catch(() => {
      response.writeHead(400, HTML).end(EXPIRED_PAGE);
    });
  });
  await once(server.listen(0, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    close: () => server.close().closeAllConnections(),
  };
}

async function serveLogin(
  provider: Provider,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const form = new URLSearchParams(await text(request));
  const accountId = form.get('name')?.trim().toLowerCase();
  if (!accountId) return void response.writeHead(200, HTML).end(LOGIN_PAGE);

  const grant = new provider.Grant({ accountId, clientId: ISSUER_CLIENT.id });
  grant.addOIDCScope('openid email');
  await provider.interactionFinished(request, response, {
    login: { accountId },
    consent: { grantId: await grant.save() },
  });
}

function configurationFor(callbackUrl: string): Configuration {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    adapter: createMemoryStore,
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    clients: [
      {
        client_id: ISSUER_CLIENT.id,
        client_secret: ISSUER_CLIENT.secret,
        redirect_uris: [callbackUrl],
        token_endpoint_auth_method: 'client_secret_post',
        id_token_signed_response_alg: 'ES256',
      },
    ],
    // No page is under this path, so the issuer remembers nobody and always offers its logins.
    cookies: { keys: [randomUUID()], long: { path: '/forgotten', sameSite: 'lax' } },
    claims: { email: ['email'] },
    findAccount: (_context, name) => ({
      accountId: name,
      claims: () => ({ sub: name, email: `${name.replaceAll(' ', '.')}@example.com` }),
    }),
    features: { devInteractions: { enabled: false } },
    interactions: { url: (_context, interaction) => `${LOGIN_PATH}${interaction.uid}` },
    renderError(context) {
      context.type = 'html';
      context.body = EXPIRED_PAGE;
    },
    ttl: {
      AccessToken: LIFETIME_SECONDS,
      Grant: LIFETIME_SECONDS,
      IdToken: LIFETIME_SECONDS,
      Interaction: LIFETIME_SECONDS,
      Session: LIFETIME_SECONDS,
    },
  };
}
