import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that reads and writes the ISO 8601 strings of the rules and the API. */
export const datetime = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (text) => new Date(text).toISOString(),
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
