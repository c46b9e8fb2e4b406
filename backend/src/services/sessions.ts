import { randomUUID } from 'node:crypto';

import { differenceInSeconds, subDays } from 'date-fns';
import { and, eq, gt, lte } from 'drizzle-orm';

import { sessions } from '../db/tables';
import type { Context } from './context';
import { Refusal } from './refusal';
import { nextRefreshToken, randomToken, sha256, signAccessToken, type Caller } from './tokens';

const IDLE_SESSION_DAYS = 365;
const LOST_REPLY_GRACE_SECONDS = 120;

export type Session = { userId: string; accessToken: string; refreshToken: string };

const callerColumns = { userId: sessions.userId, sessionId: sessions.id };

export async function startSession(context: Context, userId: string): Promise<Session> {
  const { db, now } = context;
  await db.delete(sessions).where(lte(sessions.refreshedAt, idleLimit(now())));

  const sessionId = randomUUID();
  const refreshToken = randomToken();
  await db.insert(sessions).values({
    id: sessionId,
    userId,
    refreshTokenHash: sha256(refreshToken),
    refreshedAt: now().toISOString(),
  });
  const accessToken = await signAccessToken(context, { userId, sessionId });
  return { userId, accessToken, refreshToken };
}

export async function refreshSession(context: Context, usedToken: string): Promise<Session> {
  const refreshToken = nextRefreshToken(context, usedToken);
  const caller =
    (await rotateToken(context, usedToken, refreshToken)) ??
    (await admitRepeatedRefresh(context, usedToken));
  const accessToken = await signAccessToken(context, caller);
  return { userId: caller.userId, accessToken, refreshToken };
}

export async function isSessionOpen({ db }: Context, caller: Caller): Promise<boolean> {
  const isCallers = and(eq(sessions.id, caller.sessionId), eq(sessions.userId, caller.userId));
  return (await db.$count(sessions, isCallers)) > 0;
}

export async function endSession({ db }: Context, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

async function rotateToken(
  { db, now }: Context,
  usedToken: string,
  newToken: string,
): Promise<Caller | undefined> {
  const [caller] = await db
    .update(sessions)
    .set({
      refreshTokenHash: sha256(newToken),
      previousTokenHash: sha256(usedToken),
      refreshedAt: now().toISOString(),
    })
    .where(
      and(
        eq(sessions.refreshTokenHash, sha256(usedToken)),
        gt(sessions.refreshedAt, idleLimit(now())),
      ),
    )
    .returning(callerColumns);
  return caller;
}

/** A token that was just replaced means a lost reply. Any later, someone else may have a copy. */
async function admitRepeatedRefresh(context: Context, usedToken: string): Promise<Caller> {
  const [session] = await context.db
    .select({ ...callerColumns, refreshedAt: sessions.refreshedAt })
    .from(sessions)
    .where(eq(sessions.previousTokenHash, sha256(usedToken)));
  if (!session) throw new Refusal('session-expired');

  if (differenceInSeconds(context.now(), session.refreshedAt) > LOST_REPLY_GRACE_SECONDS) {
    await endSession(context, session.sessionId);
    throw new Refusal('session-expired');
  }
  return session;
}

function idleLimit(now: Date): string {
  return subDays(now, IDLE_SESSION_DAYS).toISOString();
}
