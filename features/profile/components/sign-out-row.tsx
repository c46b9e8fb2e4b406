import { formatCountOf } from '@kilopaw/rules';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { useAccount } from '@/features/account/hooks/use-account';
import { useSignOut } from '@/features/auth/hooks/use-sign-out';
import { useSyncStatus } from '@/features/sync/hooks/use-sync-status';

export function SignOutRow(): ReactElement {
  const { user } = useAccount();
  const { unsyncedRunCount } = useSyncStatus();
  const [isAsking, setIsAsking] = useState(false);
  const signOut = useSignOut();
  const isAllSynced = unsyncedRunCount === 0;

  function ask(): void {
    signOut.clearFailure();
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
        error={signOut.failure}
        onConfirm={signOut.start}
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
