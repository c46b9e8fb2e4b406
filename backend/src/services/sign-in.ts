import { randomUUID } from 'node:crypto';

import { DEFAULT_STRIDE_METERS } from '@kilopaw/rules';
import { addMinutes } from 'date-fns';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { signInAttempts, signInCodes, users } from '../db/tables';
import type { Context } from './context';
import type { Identity } from './issuer';
import { Refusal } from './refusal';
import { startSession, type Session } from './sessions';
import { randomToken, sha256 } from './tokens';

const ATTEMPT_MINUTES = 15;
const CODE_MINUTES = 2;

type AppRequest = { appRedirectUri: string; appState: string; appCodeChallenge: string };

/** Where the browser goes next. After a failure that is back to the app, which can show it. */
export type SignInStep = { url: URL; failure?: unknown };

export async function beginSignIn(context: Context, request: AppRequest): Promise<SignInStep> {
  const { db, issuer, settings, now } = context;
  if (!settings.APP_REDIRECT_URIS.includes(request.appRedirectUri)) {
    throw new Refusal('invalid-request', 'redirect_uri: is not an address of the Kilopaw app');
  }
  await forgetAbandonedSignIns(context);

  const checks = { state: randomToken(), nonce: randomToken(), codeVerifier: randomToken() };
  await db.insert(signInAttempts).values({
    ...request,
    stateHash: sha256(checks.state),
    nonce: checks.nonce,
    codeVerifier: checks.codeVerifier,
    expiresAt: addMinutes(now(), ATTEMPT_MINUTES).toISOString(),
  });
  try {
    return { url: await issuer.signInPageUrl(checks) };
  } catch (failure) {
    const url = appUrl(request, {
      error: 'temporarily_unavailable',
      error_description: 'Sign-in is unavailable just now. Please try again soon.',
    });
    return { url, failure };
  }
}

export async function takeIssuerAnswer(
  context: Context,
  answer: { state: string } & Record<string, string>,
): Promise<SignInStep> {
  const [attempt] = await context.db
    .delete(signInAttempts)
    .where(
      and(
        eq(signInAttempts.stateHash, sha256(answer.state)),
        gt(signInAttempts.expiresAt, context.now().toISOString()),
      ),
    )
    .returning();
  if (!attempt) throw new Refusal('sign-in-failed');

  try {
    const checks = {
      state: answer.state,
      nonce: attempt.nonce,
      codeVerifier: attempt.codeVerifier,
    };
    const identity = await context.issuer.identify(new URLSearchParams(answer), checks);
    const userId = await findOrCreateUser(context, identity);
    const code = await issueCode(context, userId, attempt.appCodeChallenge);
    return { url: appUrl(attempt, { code }) };
  } catch (failure) {
    const url = appUrl(attempt, {
      error: 'access_denied',
      error_description: 'That sign-in did not go through. Please try again.',
    });
    return { url, failure };
  }
}

/** A code is spent by its first use, even one with the wrong verifier. */
export async function redeemCode(
  context: Context,
  grant: { code: string; codeVerifier: string },
): Promise<Session> {
  const [issued] = await context.db
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.codeHash, sha256(grant.code)),
        gt(signInCodes.expiresAt, context.now().toISOString()),
      ),
    )
    .returning();
  if (issued?.appCodeChallenge !== sha256(grant.codeVerifier)) throw new Refusal('sign-in-failed');

  return startSession(context, issued.userId);
}

async function findOrCreateUser({ db, now }: Context, identity: Identity): Promise<string> {
  const [user] = await db
    .insert(users)
    .values({ ...identity, createdAt: now().toISOString(), strideMeters: DEFAULT_STRIDE_METERS })
    .onConflictDoUpdate({
      target: [users.issuer, users.subject],
      // Some issuers give the email address only at the first sign-in.
      set: { email: sql`coalesce(excluded.email, ${users.email})`, revision: randomUUID() },
    })
    .returning({ id: users.id });
  if (!user) throw new Error('The upsert returned no user.');
  return user.id;
}

async function issueCode(
  { db, now }: Context,
  userId: string,
  appCodeChallenge: string,
): Promise<string> {
  const code = randomToken();
  await db.insert(signInCodes).values({
    codeHash: sha256(code),
    userId,
    appCodeChallenge,
    expiresAt: addMinutes(now(), CODE_MINUTES).toISOString(),
  });
  return code;
}

async function forgetAbandonedSignIns({ db, now }: Context): Promise<void> {
  await db.delete(signInAttempts).where(lte(signInAttempts.expiresAt, now().toISOString()));
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now().toISOString()));
}

function appUrl(request: AppRequest, result: Record<string, string>): URL {
  const url = new URL(request.appRedirectUri);
  url.search = new URLSearchParams({ ...result, state: request.appState }).toString();
  return url;
}
