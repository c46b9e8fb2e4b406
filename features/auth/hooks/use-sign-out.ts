import { useMutation } from '@tanstack/react-query';

import { useAuth } from './use-auth';

type SignOut = {
  start: () => void;
  isPending: boolean;
  failure: string | undefined;
  clearFailure: () => void;
};

export function useSignOut(): SignOut {
  const { mutate, isPending, isError, reset } = useMutation({ mutationFn: useAuth().signOut });
  return {
    start: () => mutate(),
    isPending,
    failure: isError ? 'This phone could not sign you out. Try again.' : undefined,
    clearFailure: reset,
  };
}
