import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useAccount } from '@/features/account/hooks/use-account';

import { consequencesOfDeleting } from '../utils/consequences';
import { ConsequenceList } from './consequence-list';

type DeleteSheetProps = { runId: string; onDelete: () => void; onClose: () => void };

export function DeleteSheet({ runId, onDelete, onClose }: DeleteSheetProps): ReactElement {
  const account = useAccount();
  return (
    <ConfirmSheet
      visible
      destructive
      title="Delete this run?"
      message="This cannot be undone."
      confirmLabel="Delete"
      onConfirm={onDelete}
      onClose={onClose}
    >
      <ConsequenceList sentences={consequencesOfDeleting(account, runId)} />
    </ConfirmSheet>
  );
}
