import { COAT_CODES, ITEM_CODES, ITEM_KINDS, UNITS, type Form } from '@kilopaw/rules';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  foreignKey,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { datetime } from './columns';

export const unitsEnum = pgEnum('units', UNITS);
export const coatEnum = pgEnum('coat', COAT_CODES);
export const itemCodeEnum = pgEnum('item_code', ITEM_CODES);
export const itemKindEnum = pgEnum('item_kind', ITEM_KINDS);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    issuer: text().notNull(),
    subject: text().notNull(),
    email: text(),
    createdAt: datetime().notNull(),
    units: unitsEnum().notNull().default('km'),
    healthImport: boolean().notNull().default(false),
    strideMeters: doublePrecision().notNull(),
    /** The account's ETag. It is random, since a counter would repeat after a restored backup. */
    revision: uuid().notNull().defaultRandom(),
  },
  (user) => [
    unique('users_identity').on(user.issuer, user.subject),
    check('users_stride', sql`${user.strideMeters} between 0.3 and 2`),
  ],
);

// Phones make the ids of pets and runs, so those ids are unique only within an account.
export const pets = pgTable(
  'pets',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    name: text().notNull(),
    coat: coatEnum().notNull(),
    form: smallint().$type<Form>().notNull().default(1),
    adoptedAt: datetime().notNull(),
  },
  (pet) => [
    primaryKey({ columns: [pet.userId, pet.id] }),
    check('pets_name', sql`${pet.name} <> ''`),
    check('pets_form', sql`${pet.form} between 1 and 3`),
  ],
);

/** The last one names the active pet. */
export const petActivations = pgTable(
  'pet_activations',
  {
    userId: uuid().notNull(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    petId: uuid().notNull(),
    activatedAt: datetime().notNull(),
  },
  (activation) => [
    primaryKey({ columns: [activation.userId, activation.position] }),
    foreignKey({
      columns: [activation.userId, activation.petId],
      foreignColumns: [pets.userId, pets.id],
    }).onDelete('cascade'),
  ],
);

export const ownedItems = pgTable(
  'owned_items',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    petId: uuid().notNull(),
    itemCode: itemCodeEnum().notNull(),
    kind: itemKindEnum().notNull(),
    equipped: boolean().notNull(),
    pricePaid: integer().notNull(),
    boughtAt: datetime().notNull(),
  },
  (item) => [
    foreignKey({
      columns: [item.userId, item.petId],
      foreignColumns: [pets.userId, pets.id],
    }).onDelete('cascade'),
    unique('owned_items_once_a_pet').on(item.userId, item.petId, item.itemCode),
    uniqueIndex('owned_items_one_equipped_of_a_kind')
      .on(item.userId, item.petId, item.kind)
      .where(sql`${item.equipped}`),
    check('owned_items_price', sql`${item.pricePaid} >= 0`),
  ],
);
