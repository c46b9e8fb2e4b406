import type { RoutePoint, Run } from '@kilopaw/rules';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSync } from '@/features/sync/hooks/use-sync';

/** Loads a run's route on demand: from the queue while it is pending, else from the server. */
export function useRunRoute(run: Run): UseQueryResult<RoutePoint[]> {
  const sync = useSync();
  return useQuery({
    // A trim, or a longer recording from the other device, changes the route.
    queryKey: ['route', run.id, run.source, run.endedAt],
    queryFn: () => sync.loadRoute(run.id),
    enabled: run.hasRoute,
    staleTime: Infinity,
  });
}
