import { useServices } from '@/hooks/use-services';

import type { Sync } from '../store/sync';

declare module '@/hooks/use-services' {
  interface Services {
    sync: Sync;
  }
}

export function useSync(): Sync {
  return useServices().sync;
}
