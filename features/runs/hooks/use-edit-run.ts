import type { RunEdit } from '@kilopaw/rules';
import { useMutation } from '@tanstack/react-query';

import { useSync } from '@/features/sync/hooks/use-sync';

export const NOT_STORED_MESSAGE =
  'This phone could not store the change. Keep Kilopaw open until it has synced.';

type RunEditor = {
  edit: (edit: RunEdit, onSaved?: () => void) => void;
  isSaving: boolean;
  failure: string | undefined;
};

export function useEditRun(runId: string): RunEditor {
  const sync = useSync();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (edit: RunEdit) => sync.editRun(runId, edit),
    networkMode: 'always',
  });
  return {
    edit: (edit, onSaved) => mutate(edit, { onSuccess: onSaved }),
    isSaving: isPending,
    failure: isError ? NOT_STORED_MESSAGE : undefined,
  };
}
