import { addDays } from 'date-fns';
import { z } from 'zod';

import { LIMITS } from '../config/limits';

// Swift writes UUIDs in capitals, and PostgreSQL gives them back in lower case.
export const idSchema = z.guid({ error: 'must be a UUID' }).toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const anyDatetimeSchema = z.iso.datetime({
  offset: true,
  abort: true,
  error: 'must be a date and time like 2026-06-10T07:00:00Z or 2026-06-10T09:00:00+02:00',
});

export const datetimeSchema = anyDatetimeSchema
  .refine((text) => Date.parse(text) >= 0, 'must not be before 1970')
  .refine((text) => !isTooFarAhead(Date.parse(text)), 'must not be more than a year ahead')
  .overwrite((text) => new Date(text).toISOString());

/** Text that PostgreSQL can store. */
export const storableTextSchema = z
  .string()
  .min(1)
  .refine((text) => !text.includes('\0'), 'must not contain a NUL character')
  .refine((text) => text.isWellFormed(), 'must be well-formed Unicode');

export function isTooFarAhead(epochMs: number): boolean {
  return epochMs > addDays(Date.now(), LIMITS.daysAhead).getTime();
}
