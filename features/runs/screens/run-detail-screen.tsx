import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMutation } from '@tanstack/react-query';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { RootRoutes } from '@/constants/routes';
import { useAccount } from '@/features/account/hooks/use-account';
import { useSync } from '@/features/sync/hooks/use-sync';

import { RunDetail } from '../components/run-detail';
import { NOT_STORED_MESSAGE } from '../hooks/use-edit-run';

type RunDetailScreenProps = NativeStackScreenProps<RootRoutes, 'RunDetail'>;

export function RunDetailScreen({ route, navigation }: RunDetailScreenProps): ReactElement {
  const { runId } = route.params;
  const sync = useSync();
  const run = useAccount().runs.find(({ id }) => id === runId);
  const goBack = (): void => navigation.goBack();
  const deletion = useMutation({
    mutationFn: () => sync.deleteRun(runId),
    onSuccess: goBack,
    networkMode: 'always',
  });

  if (run) return <RunDetail run={run} onBack={goBack} onDelete={deletion.mutate} />;

  return (
    <Screen header={<ScreenHeader title="Run" onBack={goBack} />}>
      {deletion.isError && <Notice tone="danger" message={NOT_STORED_MESSAGE} />}
      <EmptyState
        icon={RouteOff}
        title="This run was deleted"
        message="It is no longer part of your totals."
      />
    </Screen>
  );
}
