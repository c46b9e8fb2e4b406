import { formatCountOf } from '@kilopaw/rules';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { useAccount } from '@/features/account/hooks/use-account';
import { useAuth } from '@/features/auth/hooks/use-auth';
import { useSyncStatus } from '@/features/sync/hooks/use-sync-status';

export function SignOutRow(): ReactElement {
  const auth = useAuth();
  const { user } = useAccount();
  const { unsyncedRunCount } = useSyncStatus();
  const [isAsking, setIsAsking] = useState(false);
  const signOut = useMutation({ mutationFn: () => auth.signOut() });
  const isAllSynced = unsyncedRunCount === 0;

  function ask(): void {
    signOut.reset();
    setIsAsking(true);
  }

  return (
    <>
      <Row label="Sign out" description={user.email} onPress={ask} />
      <ConfirmSheet
        visible={isAsking}
        title="Sign out?"
        message={
          isAllSynced
            ? 'Your pets, runs and badges will be here when you sign in again.'
            : undefined
        }
        confirmLabel={isAllSynced ? 'Sign out now' : 'Sign out anyway'}
        cancelLabel="Stay signed in"
        loading={signOut.isPending}
        error={signOut.isError ? 'This phone could not sign you out. Try again.' : undefined}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsAsking(false)}
      >
        {!isAllSynced && (
          <Notice
            tone="warning"
            title={`${formatCountOf(unsyncedRunCount, 'run')} not synced yet`}
            message="Unsynced runs are only on this phone. They upload when you next sign in here, and are lost if you remove the app first."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
