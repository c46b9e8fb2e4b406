import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { format } from 'date-fns/format';

import { useSync } from '@/features/sync/hooks/use-sync';
import { useDevice } from '@/hooks/use-services';

export function useExportAccount(): UseMutationResult<void, Error, void> {
  const { clock, sharing } = useDevice();
  const sync = useSync();

  async function exportAccount(): Promise<void> {
    // The server builds the file, so runs that still wait on this phone go up first.
    await sync.refresh();
    const bytes = await sync.request((api) => api.downloadExport());
    const name = `kilopaw-${format(clock.now(), 'yyyy-MM-dd')}.zip`;
    await sharing.share({ name, mimeType: 'application/zip', bytes });
  }

  return useMutation({ mutationFn: exportAccount });
}
