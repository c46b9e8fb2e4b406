import { createHash, createHmac, randomBytes, subtle } from 'node:crypto';

import { addMinutes } from 'date-fns';
import { errors, jwtVerify, SignJWT, type CryptoKey } from 'jose';

import type { Context } from './context';

const ACCESS_TOKEN_MINUTES = 15;
const ALGORITHM = 'HS256';
const AUDIENCE = 'kilopaw-api';

export type Caller = { userId: string; sessionId: string };

export function importTokenKey(secret: string): Promise<CryptoKey> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  return subtle.importKey('raw', Buffer.from(secret), algorithm, false, ['sign', 'verify']);
}

export function signAccessToken({ tokenKey, now }: Context, caller: Caller): Promise<string> {
  return new SignJWT({ sub: caller.userId, sid: caller.sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setAudience(AUDIENCE)
    .setExpirationTime(addMinutes(now(), ACCESS_TOKEN_MINUTES))
    .sign(tokenKey);
}

/** Null for a token that is forged, expired or meant for someone else. */
export async function verifyAccessToken(
  { tokenKey, now }: Context,
  token: string,
): Promise<Caller | null> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string }>(token, tokenKey, {
      algorithms: [ALGORITHM],
      audience: AUDIENCE,
      requiredClaims: ['sub', 'sid', 'exp'],
      currentDate: now(),
    });
    return { userId: payload.sub, sessionId: payload.sid };
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Derived, not random, so that a repeated refresh can return the same token without storing it. */
export function nextRefreshToken({ settings }: Context, refreshToken: string): string {
  return createHmac('sha256', settings.TOKEN_SECRET)
    .update(`refresh token after ${refreshToken}`)
    .digest('base64url');
}

/** How tokens are stored, and also PKCE's S256. */
export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
