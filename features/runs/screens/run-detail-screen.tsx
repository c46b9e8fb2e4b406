import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMutation } from '@tanstack/react-query';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { RootRoutes } from '@/constants/routes';
import { useAccount } from '@/features/account/hooks/use-account';
import { NotSavedNotice } from '@/features/sync/components/not-saved-notice';
import { useSync } from '@/features/sync/hooks/use-sync';

import { RunDetail } from '../components/run-detail';

type RunDetailScreenProps = NativeStackScreenProps<RootRoutes, 'RunDetail'>;

export function RunDetailScreen({ route, navigation }: RunDetailScreenProps): ReactElement {
  const { runId } = route.params;
  const sync = useSync();
  const run = useAccount().runs.find(({ id }) => id === runId);
  const goBack = (): void => navigation.goBack();
  const deletion = useMutation({
    mutationFn: () => sync.deleteRun(runId),
    onSuccess: goBack,
  });

  if (run) return <RunDetail run={run} onBack={goBack} onDelete={deletion.mutate} />;

  return (
    <Screen header={<ScreenHeader title="Run" onBack={goBack} />}>
      {deletion.isError && <NotSavedNotice />}
      <EmptyState
        icon={RouteOff}
        title="This run was deleted"
        message="It is no longer part of your totals."
      />
    </Screen>
  );
}
