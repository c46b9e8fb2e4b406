import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that reads and writes the ISO 8601 strings of the rules and the API. */
export const datetime = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: toIsoString,
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** PostgreSQL writes a time in its own time zone. */
export function toIsoString(timestamp: string): string {
  return new Date(timestamp).toISOString();
}
