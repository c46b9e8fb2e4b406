import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-services';

import type { Auth, AuthState } from '../store/auth';

declare module '@/hooks/use-services' {
  interface Services {
    auth: Auth;
  }
}

export function useAuth(): Auth {
  return useServices().auth;
}

export function useAuthStatus(): AuthState['status'] {
  return useStore(useAuth().store, (state) => state.status);
}
