import * as oidc from 'openid-client';

import type { Settings } from '../config/settings';

const TIMEOUT_SECONDS = 10;

/** The secrets that tie the issuer's answer to one sign-in. */
export type IssuerChecks = { state: string; nonce: string; codeVerifier: string };

export type Identity = { issuer: string; subject: string; email?: string };

export type IssuerExtension = (configuration: oidc.Configuration) => void;

/** The operator's OpenID Connect provider. */
export type Issuer = {
  signInPageUrl(checks: IssuerChecks): Promise<URL>;
  /** Trades the answer's code, and verifies signature, issuer, audience, expiry and nonce. */
  identify(answer: URLSearchParams, checks: IssuerChecks): Promise<Identity>;
};

export function createIssuer(settings: Settings, extensions: IssuerExtension[]): Issuer {
  const callbackUrl = `${settings.PUBLIC_URL}/auth/callback`;
  let discovered: oidc.Configuration | undefined;

  // Waits for the first sign-in, so that an issuer's outage keeps no server from taking runs.
  async function discover(): Promise<oidc.Configuration> {
    discovered ??= await oidc.discovery(
      new URL(settings.OIDC_ISSUER),
      settings.OIDC_CLIENT_ID,
      settings.OIDC_CLIENT_SECRET,
      undefined,
      { timeout: TIMEOUT_SECONDS, execute: [oidc.enableNonRepudiationChecks, ...extensions] },
    );
    return discovered;
  }

  return {
    async signInPageUrl({ state, nonce, codeVerifier }) {
      return oidc.buildAuthorizationUrl(await discover(), {
        scope: 'openid email',
        ...Object.fromEntries(new URLSearchParams(settings.OIDC_AUTHORIZE_PARAMS)),
        redirect_uri: callbackUrl,
        state,
        nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      });
    },

    async identify(answer, { state, nonce, codeVerifier }) {
      const configuration = await discover();
      const tokens = await oidc.authorizationCodeGrant(
        configuration,
        new URL(`${callbackUrl}?${answer}`),
        { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: codeVerifier },
      );
      const claims = tokens.claims();
      if (!claims) throw new Error('The issuer sent no ID token.');

      const needsUserInfo = !claims.email && configuration.serverMetadata().userinfo_endpoint;
      const { email } = needsUserInfo
        ? await oidc.fetchUserInfo(configuration, tokens.access_token, claims.sub)
        : claims;
      return {
        issuer: claims.iss,
        subject: claims.sub,
        email: typeof email === 'string' ? email : undefined,
      };
    },
  };
}
