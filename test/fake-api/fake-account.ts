import { randomInt, randomUUID } from 'node:crypto';

import {
  canAdopt,
  factsOfRecording,
  ITEMS,
  mergeRecording,
  priceOf,
  rollCoat,
  settleAccount,
  trimRecording,
  type Account,
  type AccountFacts,
  type ItemCode,
  type Recording,
  type RunEdit,
  type RunFacts,
  type SettingsEdit,
} from '@kilopaw/rules';

import { Refusal, type RefusalCode } from '@/backend/src/services/refusal';

export type FakeAccount = ReturnType<typeof createFakeAccount>;

/** What the backend's services do for one user, in memory. */
export function createFakeAccount(initial: Account, now: () => string) {
  let account = initial;
  const routes = new Map<string, Recording['route']>();
  const trimmedEnds = new Map<string, string>();

  function settle(changes: Partial<AccountFacts>) {
    account = settleAccount({ ...account, ...changes });
  }

  function petWithId(id: string) {
    return account.pets.find((pet) => pet.id === id) ?? refuse('pet-not-found');
  }

  function runWithId(id: string) {
    if (account.deletedRunIds.includes(id)) refuse('run-deleted');
    return account.runs.find((run) => run.id === id) ?? refuse('run-not-found');
  }

  function getRun(id: string) {
    const run = runWithId(id);
    return { ...run, route: routes.get(`${id}/${run.source}`) };
  }

  function storeRun(run: RunFacts) {
    const runsById = new Map([...account.runs, run].map((each) => [each.id, each]));
    settle({ runs: [...runsById.values()] });
    const { user, pets, badges } = account;
    return { run: runWithId(run.id), user, pets, badges };
  }

  function setEquipped(id: string, equipped: boolean) {
    const item = account.ownedItems.find((owned) => owned.id === id) ?? refuse('item-not-found');
    const ownedItems = account.ownedItems.map((other) => {
      if (other === item) return { ...item, equipped };
      const isSameKind = ITEMS[other.itemCode].kind === ITEMS[item.itemCode].kind;
      const makesWay = equipped && isSameKind && other.petId === item.petId;
      return makesWay ? { ...other, equipped: false } : other;
    });
    settle({ ownedItems });
    return { ...item, equipped };
  }

  return {
    get: () => account,
    getRun,
    setEquipped,

    updateMe({ activePetSince = now(), ...edit }: SettingsEdit) {
      const petActivations = [...account.petActivations];
      if (edit.activePetId) {
        petActivations.push({ petId: petWithId(edit.activePetId).id, activatedAt: activePetSince });
      }
      settle({ user: { ...account.user, ...edit }, petActivations });
      return account.user;
    },

    adoptPet(id: string, name: string) {
      if (account.pets.some((pet) => pet.id === id)) return petWithId(id);
      if (!canAdopt(account.pets)) refuse('pets-still-growing');

      const coat = rollCoat(randomInt);
      settle({ pets: [...account.pets, { id, name, coat, form: 1, adoptedAt: now() }] });
      this.updateMe({ activePetId: id });
      return petWithId(id);
    },

    putRun(id: string, uploaded: Recording) {
      const recording = trimRecording(uploaded, trimmedEnds.get(id) ?? uploaded.endedAt);
      const { externalId, petId, source, route } = recording;
      if (account.deletedRunIds.includes(id)) refuse('run-deleted');
      if (
        externalId &&
        account.runs.some((run) => run.externalId === externalId && run.id !== id)
      ) {
        refuse('already-stored');
      }
      if (petId) petWithId(petId);

      const stored = account.runs.find((run) => run.id === id);
      if (!stored?.recordedBy.includes(source)) routes.set(`${id}/${source}`, route);
      return storeRun(mergeRecording(stored, id, factsOfRecording(recording)));
    },

    editRun(id: string, edit: RunEdit) {
      const edited = { ...runWithId(id), ...edit };
      if (edited.hidden && edited.source !== 'import') refuse('not-an-import');
      return storeRun({ ...edited, title: edited.title || undefined });
    },

    deleteRun(id: string) {
      if (account.runs.some((run) => run.id === id && run.source === 'import'))
        refuse('is-an-import');
      settle({
        runs: account.runs.filter((run) => run.id !== id),
        deletedRunIds: [...new Set([...account.deletedRunIds, id])],
      });
    },

    trimRun(id: string, endedAt: string) {
      const run = getRun(id);
      if (run.source === 'import') refuse('is-an-import');

      const trimmed = trimRecording(run, endedAt);
      if (trimmed !== run) trimmedEnds.set(id, endedAt);
      routes.set(`${id}/${run.source}`, trimmed.route);
      return storeRun({ ...runWithId(id), ...factsOfRecording(trimmed) });
    },

    buyItem(itemCode: ItemCode, petId: string) {
      petWithId(petId);
      const owned = account.ownedItems.find(
        (item) => item.itemCode === itemCode && item.petId === petId,
      );
      if (owned) return { ownedItem: owned, user: account.user };

      const pricePaid = priceOf(itemCode);
      if (account.user.gems < pricePaid) refuse('not-enough-gems');
      const item = {
        id: randomUUID(),
        itemCode,
        petId,
        equipped: false,
        pricePaid,
        boughtAt: now(),
      };
      settle({ ownedItems: [...account.ownedItems, item] });
      return { ownedItem: setEquipped(item.id, true), user: account.user };
    },
  };
}

export function refuse(code: RefusalCode, message?: string): never {
  throw new Refusal(code, message);
}
