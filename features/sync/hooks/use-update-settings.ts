import type { SettingsEdit } from '@kilopaw/rules';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSync } from './use-sync';

export function useUpdateSettings(): UseMutationResult<void, Error, SettingsEdit> {
  const sync = useSync();
  return useMutation({ mutationFn: (edit: SettingsEdit) => sync.updateSettings(edit) });
}
