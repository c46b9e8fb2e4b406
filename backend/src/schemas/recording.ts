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
    activeSeconds: z.int().min(0).max(LIMITS.activeSeconds),
    meters: z.int().min(0).max(LIMITS.runMeters),
    petId: idSchema.optional(),
    route: routeSchema.optional(),
    steps: z.int().min(0).max(LIMITS.steps).optional(),
    strideMeters: strideMetersSchema.optional(),
    avgHeartRate: z.int().min(0).max(LIMITS.heartRate).optional(),
    sourceName: storableTextSchema.max(LIMITS.sourceNameLength).optional(),
    externalId: storableTextSchema.max(LIMITS.externalIdLength).optional(),
    rideMeters: z.int().min(0).max(LIMITS.rideMeters).optional(),
  })
  .refine((recording) => Date.parse(recording.endedAt) >= Date.parse(recording.startedAt), {
    path: ['endedAt'],
    error: 'must not be before startedAt',
  })
  .refine((recording) => recording.mode === 'outdoor' || recording.route === undefined, {
    path: ['route'],
    error: 'must be left out of an indoor run',
  }) satisfies z.ZodType<Recording>;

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
