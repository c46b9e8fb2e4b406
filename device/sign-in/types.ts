/** What `POST /auth/session` trades for tokens. */
export type SignInGrant = { code: string; codeVerifier: string };

export type SignIn = {
  /** Shows the sign-in page. Resolves to null if the runner closes it, and throws if it fails. */
  prompt(authorizeUrl: string): Promise<SignInGrant | null>;
};
