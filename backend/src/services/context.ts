import type { CryptoKey } from 'jose';

import type { Settings } from '../config/settings';
import type { Database } from '../db/database';
import type { Issuer } from './issuer';

/** Everything that a service needs from outside. */
export type Context = {
  settings: Settings;
  db: Database;
  issuer: Issuer;
  tokenKey: CryptoKey;
  now: () => Date;
};
