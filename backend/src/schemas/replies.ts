import {
  BADGE_CODES,
  COAT_CODES,
  FORMS,
  ITEM_CODES,
  RUN_MODES,
  RUN_SOURCES,
  TIERS,
  UNCOUNTED_REASONS,
  UNITS,
  type Account,
  type Badge,
  type BestSeconds,
  type OwnedItem,
  type Pet,
  type RoutePoint,
  type Run,
  type User,
} from '@kilopaw/rules';
import { z } from 'zod';

// Replies give types but no patterns or ranges: the phone checks every run of an account against
// them after each change.

/** A field that a schema lacks is left out of the reply, so optional ones must be named too. */
type FieldsOf<Reply> = { [Field in keyof Reply]-?: z.ZodType<Reply[Field]> };

const id = z.string().describe('UUID');
const datetime = z.string().describe('ISO 8601, in UTC');
const seconds = z.number().optional();

export const userSchema = z
  .object({
    id,
    email: z.string().optional(),
    createdAt: datetime,
    units: z.enum(UNITS),
    healthImport: z.boolean(),
    strideMeters: z.number(),
    activePetId: id.nullable(),
    gems: z.number(),
    gemsOwed: z.number(),
    totalMeters: z.number(),
    beltIndex: z.number(),
  } satisfies FieldsOf<User>)
  .meta({ id: 'User' });

export const petSchema = z
  .object({
    id,
    name: z.string(),
    coat: z.enum(COAT_CODES),
    tier: z.enum(TIERS),
    form: z.literal(FORMS),
    meters: z.number(),
    adoptedAt: datetime,
  } satisfies FieldsOf<Pet>)
  .meta({ id: 'Pet' });

const runSchema = z
  .object({
    id,
    petId: id.optional(),
    source: z.enum(RUN_SOURCES),
    recordedBy: z.array(z.enum(RUN_SOURCES)),
    mode: z.enum(RUN_MODES),
    hasRoute: z.boolean(),
    hidden: z.boolean(),
    counted: z.boolean(),
    utcOffsetMinutes: z.number(),
    startedAt: datetime,
    endedAt: datetime,
    activeSeconds: z.number(),
    meters: z.number(),
    gemsAwarded: z.number(),
    bestSeconds: z.object({
      '1k': seconds,
      '5k': seconds,
      '10k': seconds,
      half: seconds,
      marathon: seconds,
    } satisfies FieldsOf<BestSeconds>),
    title: z.string().optional(),
    steps: z.number().optional(),
    strideMeters: z.number().optional(),
    avgHeartRate: z.number().optional(),
    sourceName: z.string().optional(),
    externalId: z.string().optional(),
    rideMeters: z.number().optional(),
    uncountedReason: z.enum(UNCOUNTED_REASONS).optional(),
    duplicateOf: id.optional(),
  } satisfies FieldsOf<Run>)
  .meta({ id: 'Run' });

const pointSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  t: z.number(),
  acc: z.number(),
  startsStretch: z.boolean().optional(),
} satisfies FieldsOf<RoutePoint>);

export const runWithRouteSchema = runSchema.extend({ route: z.array(pointSchema).optional() });

const badgeSchema = z
  .object({ code: z.enum(BADGE_CODES), runId: id, earnedAt: datetime } satisfies FieldsOf<Badge>)
  .meta({ id: 'Badge' });

export const ownedItemSchema = z
  .object({
    id,
    itemCode: z.enum(ITEM_CODES),
    petId: id,
    equipped: z.boolean(),
    pricePaid: z.number(),
    boughtAt: datetime,
  } satisfies FieldsOf<OwnedItem>)
  .meta({ id: 'OwnedItem' });

export const accountSchema = z.object({
  user: userSchema,
  pets: z.array(petSchema),
  runs: z.array(runSchema),
  badges: z.array(badgeSchema),
  ownedItems: z.array(ownedItemSchema),
  petActivations: z.array(z.object({ petId: id, activatedAt: datetime })),
  deletedRunIds: z.array(id),
} satisfies FieldsOf<Account>);

export const runWithTotalsSchema = z
  .object({
    run: runSchema,
    user: userSchema,
    pets: z.array(petSchema),
    badges: z.array(badgeSchema),
  })
  .meta({ id: 'RunWithTotals' });

export const sessionSchema = z
  .object({ userId: id, accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'Session' });

export const problemSchema = z
  .object({
    status: z.number(),
    code: z.string(),
    message: z.string().describe('Fit to show to a runner'),
  })
  .meta({ id: 'Problem' });

export const noContentSchema = z.undefined().describe('No content');

export const fileSchema = z.string().meta({ format: 'binary' });
