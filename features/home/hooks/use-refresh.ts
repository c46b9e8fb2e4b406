import { useHealthImport } from '@/features/health-import/hooks/use-health-import';
import { useSync } from '@/features/sync/hooks/use-sync';

/** What pulling to refresh does: look in the health store, and sync with the server. */
export function useRefresh(): () => Promise<void> {
  const healthImport = useHealthImport();
  const sync = useSync();

  return async () => {
    await Promise.all([healthImport.check(), sync.refresh()]);
  };
}
