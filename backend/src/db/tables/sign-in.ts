import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { datetime } from './columns';

/** A runner who has been sent on to the issuer and has not come back yet. */
export const signInAttempts = pgTable(
  'sign_in_attempts',
  {
    stateHash: text().primaryKey(),
    nonce: text().notNull(),
    codeVerifier: text().notNull(),
    appRedirectUri: text().notNull(),
    appState: text().notNull(),
    appCodeChallenge: text().notNull(),
    expiresAt: datetime().notNull(),
  },
  (attempt) => [index('sign_in_attempts_by_expiry').on(attempt.expiresAt)],
);

/** The one-time code that the app trades for a session. */
export const signInCodes = pgTable('sign_in_codes', {
  codeHash: text().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  appCodeChallenge: text().notNull(),
  expiresAt: datetime().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    refreshTokenHash: text().notNull().unique('sessions_refresh_token'),
    previousTokenHash: text().unique('sessions_previous_token'),
    refreshedAt: datetime().notNull(),
  },
  (session) => [
    index('sessions_by_user').on(session.userId),
    index('sessions_by_last_refresh').on(session.refreshedAt),
  ],
);
