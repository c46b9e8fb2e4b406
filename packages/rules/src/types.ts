import type { BadgeCode } from './badges';
import type { Coat, Tier } from './coats';
import type { Form } from './growth';
import type { ItemCode } from './items';
import type { Units } from './units';

// Datetimes are ISO 8601 strings, as in the API. A point's `t` is epoch milliseconds.

export const RUN_SOURCES = ['phone', 'watch', 'import'] as const;
export const RUN_MODES = ['outdoor', 'indoor'] as const;
export const BEST_DISTANCES = ['1k', '5k', '10k', 'half', 'marathon'] as const;
export const UNCOUNTED_REASONS = [
  'too-short',
  'too-fast',
  'before-adoption',
  'duplicate',
  'hidden',
] as const;

export type RunSource = (typeof RUN_SOURCES)[number];
export type RunMode = (typeof RUN_MODES)[number];
export type BestDistance = (typeof BEST_DISTANCES)[number];
export type UncountedReason = (typeof UNCOUNTED_REASONS)[number];

/** A position as a device reports it, before cleaning. `speed` is in m/s. */
export type Fix = {
  lat: number;
  lng: number;
  t: number;
  acc: number;
  speed?: number;
  mocked?: boolean;
};

/** A point of a cleaned route. No distance lies between a stretch's start and the point before. */
export type RoutePoint = {
  lat: number;
  lng: number;
  t: number;
  acc: number;
  startsStretch?: boolean;
};

/** What one device or app recorded of a run: the body of `PUT /runs/:id`. */
export type Recording = {
  source: RunSource;
  mode: RunMode;
  startedAt: string;
  endedAt: string;
  /** Minutes east of UTC where the run started: 540 in Tokyo. */
  utcOffsetMinutes: number;
  activeSeconds: number;
  meters: number;
  petId?: string;
  route?: RoutePoint[];
  steps?: number;
  strideMeters?: number;
  avgHeartRate?: number;
  sourceName?: string;
  externalId?: string;
  /** Distance that was left out because it was covered in a vehicle. */
  rideMeters?: number;
};

export type BestSeconds = Partial<Record<BestDistance, number>>;

/** A recording with what was learnt from its route in place of the route. */
export type RecordingFacts = Omit<Recording, 'route'> & {
  hasRoute: boolean;
  bestSeconds: BestSeconds;
};

/** The recordings that share a run id, merged, with the runner's edits. */
export type RunFacts = RecordingFacts & {
  id: string;
  recordedBy: RunSource[];
  title?: string;
  hidden: boolean;
};

export type RunOutcome = {
  /** Missing only while the account has no pet. */
  petId?: string;
  counted: boolean;
  uncountedReason?: UncountedReason;
  /** The id of the run that is kept in this one's place. */
  duplicateOf?: string;
  gemsAwarded: number;
};

export type Run = RunFacts & RunOutcome;

/** The body of `PATCH /runs/:id`. An empty title brings the default one back. */
export type RunEdit = { title?: string; hidden?: boolean };

export type UserFacts = {
  id: string;
  email?: string;
  createdAt: string;
  units: Units;
  healthImport: boolean;
  strideMeters: number;
  activePetId: string | null;
};

/** The body of `PATCH /me`. */
export type SettingsEdit = {
  units?: Units;
  healthImport?: boolean;
  strideMeters?: number;
  activePetId?: string;
  /** When `activePetId` was chosen, for a choice made offline. */
  activePetSince?: string;
};

export type User = UserFacts & {
  gems: number;
  /** Gems spent from runs that no longer count, which later runs make up first. */
  gemsOwed: number;
  totalMeters: number;
  beltIndex: number;
};

export type PetFacts = {
  id: string;
  name: string;
  coat: Coat;
  /** The highest form that the pet has ever reached. */
  form: Form;
  adoptedAt: string;
};

export type Pet = PetFacts & { tier: Tier; meters: number };

export type PetActivation = { petId: string; activatedAt: string };

export type Badge = { code: BadgeCode; runId: string; earnedAt: string };

export type OwnedItem = {
  id: string;
  itemCode: ItemCode;
  petId: string;
  equipped: boolean;
  pricePaid: number;
  boughtAt: string;
};

/** Everything that is stored about an account. `settleAccount` derives the rest. */
export type AccountFacts<R = RunFacts> = {
  user: UserFacts;
  /** In adoption order. */
  pets: PetFacts[];
  /** In the order that they were first stored, which decides between duplicate imports. */
  runs: R[];
  ownedItems: OwnedItem[];
  /** Oldest first. */
  petActivations: PetActivation[];
  deletedRunIds: string[];
};

/** A settled account: the reply of `GET /me`. It still holds its facts, so it can settle again. */
export type Account = {
  user: User;
  pets: Pet[];
  runs: Run[];
  badges: Badge[];
  ownedItems: OwnedItem[];
  petActivations: PetActivation[];
  deletedRunIds: string[];
};
