import { settleAccount } from '../account/settle-account';
import { COATS } from '../coats';
import { priceOf } from '../items';
import { DEFAULT_STRIDE_METERS } from '../stride';
import type {
  Account,
  AccountFacts,
  OwnedItem,
  Pet,
  Recording,
  RunFacts,
  UserFacts,
} from '../types';

const EASY_SECONDS_PER_METER = 0.36;

export const PET_ID = '00000000-0000-4000-8000-0000000000b1';
export const USER_ID = '00000000-0000-4000-8000-0000000000a1';

let idsMade = 0;

export function anId(): string {
  idsMade += 1;
  return `11111111-0000-4000-8000-${String(idsMade).padStart(12, '0')}`;
}

/** 5 km by phone on a Wednesday morning. The time follows the distance at 6:00 /km. */
export function aRecording(changes: Partial<Recording> = {}): Recording {
  const { meters = 5000, startedAt = '2026-06-10T07:00:00.000Z' } = changes;
  const { activeSeconds = Math.round(meters * EASY_SECONDS_PER_METER) } = changes;
  return {
    source: 'phone',
    mode: 'outdoor',
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + activeSeconds * 1000).toISOString(),
    utcOffsetMinutes: 0,
    activeSeconds,
    meters,
    ...changes,
  };
}

export function aRun(changes: Partial<RunFacts> = {}): RunFacts {
  const recording = aRecording(changes);
  return {
    id: anId(),
    recordedBy: [recording.source],
    hasRoute: false,
    bestSeconds: {},
    hidden: false,
    ...recording,
  };
}

export function aPet(changes: Partial<Pet> = {}): Pet {
  const { coat = 'cocoa' } = changes;
  return {
    id: PET_ID,
    name: 'Biscuit',
    coat,
    tier: COATS[coat].tier,
    form: 1,
    meters: 0,
    adoptedAt: '2026-01-01T12:00:00.000Z',
    ...changes,
  };
}

export function anOwnedItem(changes: Partial<OwnedItem> = {}): OwnedItem {
  const { itemCode = 'flower-daisy' } = changes;
  return {
    id: anId(),
    itemCode,
    petId: PET_ID,
    equipped: true,
    pricePaid: priceOf(itemCode),
    boughtAt: '2026-06-20T12:00:00.000Z',
    ...changes,
  };
}

export type AccountChanges = Partial<Omit<AccountFacts, 'user'>> & { user?: Partial<UserFacts> };

/** A settled account with one pet, Biscuit, and no runs. */
export function anAccount({ user, pets = [aPet()], ...changes }: AccountChanges = {}): Account {
  return settleAccount({
    user: {
      id: USER_ID,
      createdAt: '2026-01-01T11:00:00.000Z',
      units: 'km',
      healthImport: false,
      strideMeters: DEFAULT_STRIDE_METERS,
      activePetId: pets.at(-1)?.id ?? null,
      ...user,
    },
    pets,
    runs: [],
    ownedItems: [],
    petActivations: pets.map((pet) => ({ petId: pet.id, activatedAt: pet.adoptedAt })),
    deletedRunIds: [],
    ...changes,
  });
}
