import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useSignOut } from '@/features/auth/hooks/use-sign-out';
import { useSync } from '@/features/sync/hooks/use-sync';
import { useSyncStatus } from '@/features/sync/hooks/use-sync-status';

/** Stands between sign-in and the account, so that a failed restore never looks like a new runner. */
export function RestoreScreen(): ReactElement {
  const { problem } = useSyncStatus();
  const retry = useMutation({ mutationFn: useSync().refresh });
  const signOut = useSignOut();

  if (!problem) {
    return (
      <Screen>
        <EmptyState
          picture={<ActivityIndicator />}
          title="One moment"
          message="Fetching your pets, runs and badges."
        />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          {signOut.failure !== undefined && <Notice tone="danger" message={signOut.failure} />}
          <Button label="Retry" loading={retry.isPending} onPress={() => retry.mutate()} />
          <Button
            label="Sign out"
            variant="quiet"
            loading={signOut.isPending}
            onPress={signOut.start}
          />
        </>
      }
    >
      <EmptyState
        icon={CloudOff}
        title="Couldn’t fetch your account"
        message={`${problem.message} Your pets and runs are safe.`}
      />
    </Screen>
  );
}
