import {
  RUN_MODES,
  RUN_SOURCES,
  strideMetersSchema,
  type Recording,
  type RoutePoint,
} from '@kilopaw/rules';
import { z } from 'zod';

import { LIMITS } from '../config/limits';
import { datetimeSchema, idSchema, isTooFarAhead, storableTextSchema } from './fields';

const pointSchema = z.compile(
  z.object({
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    t: z.number().min(0).describe('Epoch milliseconds'),
    acc: z.number().min(0).max(LIMITS.accuracyMeters).describe('Accuracy in metres'),
    startsStretch: z.boolean().optional(),
  }),
);

const routeSchema = z.preprocess(
  upToFirstFault,
  z
    .array(pointSchema)
    .max(LIMITS.routePoints, `must have at most ${LIMITS.routePoints} points`)
    .refine(isInTimeOrder, 'must have its points in time order')
    .refine((route) => !isTooFarAhead(route.at(-1)?.t ?? 0), 'must not be more than a year ahead'),
);

// Unknown fields are dropped, not refused, so that an older server still takes a newer app's run.
export const recordingSchema = z
  .object({
    source: z.enum(RUN_SOURCES),
    mode: z.enum(RUN_MODES),
    startedAt: datetimeSchema,
    endedAt: datetimeSchema,
    utcOffsetMinutes: z.int().min(-LIMITS.utcOffsetMinutes).max(LIMITS.utcOffsetMinutes),
    activeSeconds: amountUpTo(LIMITS.activeSeconds),
    meters: amountUpTo(LIMITS.runMeters),
    petId: optional(idSchema),
    route: optional(routeSchema),
    steps: optional(amountUpTo(LIMITS.steps)),
    strideMeters: optional(strideMetersSchema),
    avgHeartRate: optional(amountUpTo(LIMITS.heartRate)),
    sourceName: optional(storableTextSchema.max(LIMITS.sourceNameLength)),
    externalId: optional(storableTextSchema.max(LIMITS.externalIdLength)),
    rideMeters: optional(amountUpTo(LIMITS.rideMeters)),
  })
  .refine((recording) => Date.parse(recording.endedAt) >= Date.parse(recording.startedAt), {
    path: ['endedAt'],
    error: 'must not be before startedAt',
  })
  .refine((recording) => recording.mode === 'outdoor' || recording.route === undefined, {
    path: ['route'],
    error: 'must be left out of an indoor run',
  })
  .refine(isTimedInMilliseconds, {
    path: ['route', 0, 't'],
    error: 'must be in milliseconds since 1970',
  }) satisfies z.ZodType<Recording>;

/** Health stores and watches measure in fractions. */
function amountUpTo(most: number): z.ZodNumber {
  return z.number().min(0).max(most).overwrite(Math.round);
}

/** Clients write "none" in several ways, and a run is not refused or cut to 0 m over which. */
function optional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodType<z.output<Schema> | undefined>> {
  const unlessEmpty = (value: unknown): unknown => (isEmpty(value) ? undefined : value);
  return z.preprocess(unlessEmpty, schema.optional()).optional();
}

function isEmpty(value: unknown): boolean {
  return value === null || value === '' || (Array.isArray(value) && value.length === 0);
}

/** A time in seconds, or counted from the run's start, is a thousandth of the start or less. */
function isTimedInMilliseconds({ route, startedAt }: Recording): boolean {
  const firstPoint = route?.[0];
  return !firstPoint || firstPoint.t >= Date.parse(startedAt) / 100;
}

/** Zod describes every fault that it finds, which takes seconds when each point has some. */
function upToFirstFault(route: unknown): unknown {
  if (!Array.isArray(route)) return route;

  const faultIndex = route.findIndex(
    (point, index) => index >= LIMITS.routePoints || !z.validate(pointSchema, point),
  );
  return faultIndex === -1 ? route : route.slice(0, faultIndex + 1);
}

function isInTimeOrder(route: RoutePoint[]): boolean {
  return route.every((point, index) => point.t <= (route[index + 1]?.t ?? Infinity));
}
