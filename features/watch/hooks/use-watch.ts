import { useServices } from '@/hooks/use-services';

import type { Watch } from '../store/watch';

declare module '@/hooks/use-services' {
  interface Services {
    watch: Watch;
  }
}

export function useWatch(): Watch {
  return useServices().watch;
}
