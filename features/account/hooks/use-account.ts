import type { Pet, Units } from '@kilopaw/rules';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-services';

import type { AccountService } from '../store/account';
import type { AccountView } from '../store/account-view';

declare module '@/hooks/use-services' {
  interface Services {
    account: AccountService;
  }
}

export function useAccountIfAny(): AccountView | null {
  return useStore(useServices().account.store, (state) => state.view);
}

/** For the screens that the navigator shows only once there is an account. */
export function useAccount(): AccountView {
  const view = useAccountIfAny();
  if (!view) throw new Error('This screen was shown without an account.');
  return view;
}

export function useUnits(): Units {
  return useAccount().user.units;
}

/** For the screens that the navigator shows only after the first adoption. */
export function useActivePet(): Pet {
  const { activePet } = useAccount();
  if (!activePet) throw new Error('This screen was shown without a pet.');
  return activePet;
}
