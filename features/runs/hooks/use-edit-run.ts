import type { RunEdit } from '@kilopaw/rules';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSync } from '@/features/sync/hooks/use-sync';

export function useEditRun(runId: string): UseMutationResult<void, Error, RunEdit> {
  const sync = useSync();
  return useMutation({ mutationFn: (edit: RunEdit) => sync.editRun(runId, edit) });
}
