import { AuthRequest } from 'expo-auth-session';

import type { SignIn } from './types';

export function createSignIn(redirectUri: string = 'kilopaw://signed-in'): SignIn {
  return {
    async prompt(authorizeUrl) {
      // AuthRequest makes the PKCE pair and checks the returned state.
      const request = new AuthRequest({ clientId: 'kilopaw', redirectUri });
      const result = await request.promptAsync({ authorizationEndpoint: authorizeUrl });
      if (result.type === 'error') {
        throw new Error(result.params.error_description ?? 'The sign-in page reported an error.');
      }
      if (result.type !== 'success') return null;

      const { code } = result.params;
      if (!code || !request.codeVerifier) throw new Error('The sign-in page sent no code back.');
      return { code, codeVerifier: request.codeVerifier };
    },
  };
}
