import { formatRunDate, formatRunTime, type Run } from '@kilopaw/rules';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSync } from '@/features/sync/hooks/use-sync';
import { useDevice } from '@/hooks/use-services';

export function useShareGpx(run: Run): UseMutationResult<void, Error, void> {
  const sync = useSync();
  const { sharing } = useDevice();

  async function share(): Promise<void> {
    const bytes = await sync.request((api) => api.downloadGpx(run.id));
    // Named by its start, since a title can hold characters that a file name cannot.
    const start = `${formatRunDate(run, 'yyyy-MM-dd')}-${formatRunTime(run).replace(':', '')}`;
    await sharing.share({ name: `kilopaw-${start}.gpx`, mimeType: 'application/gpx+xml', bytes });
  }

  return useMutation({ mutationFn: share });
}
