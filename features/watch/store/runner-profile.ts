import { lookOf } from '@kilopaw/rules';

import type { AccountService } from '@/features/account/store/account';
import type { AccountView } from '@/features/account/store/account-view';

import type { Runner } from '../protocol/messages';
import type { Publisher } from './publisher';

/** Keeps the watch told whose runs it records, and with which pet. Sign-out clears both. */
export function shareRunnerProfile(account: AccountService, publisher: Publisher): void {
  let shared: string | undefined;

  function share(): void {
    const profile = { type: 'profile', runner: runnerOf(account.store.getState().view) } as const;
    const text = JSON.stringify(profile);
    if (text === shared) return;
    shared = text;
    void publisher.publish(profile);
  }

  share();
  account.store.subscribe(share);
}

function runnerOf(view: AccountView | null): Runner | undefined {
  if (!view?.activePet) return undefined;
  return {
    ownerId: view.user.id,
    units: view.user.units,
    strideMeters: view.user.strideMeters,
    petId: view.activePet.id,
    petName: view.activePet.name,
    look: lookOf(view.activePet, view.ownedItems),
  };
}
