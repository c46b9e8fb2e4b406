import { formatRunDate, formatRunTime, runTitle } from '@kilopaw/rules';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Space } from '@/constants/theme';
import { useAccount } from '@/features/account/hooks/use-account';
import type { RunView } from '@/features/account/store/account-view';

import { otherRecorders } from '../utils/other-recorders';
import { ImportActions } from './import-actions';
import { OwnRunActions } from './own-run-actions';
import { RenameButton } from './rename-button';
import { RunEarnings } from './run-earnings';
import { RunFigures } from './run-figures';
import { RideNotice, SyncFailureNotice, UncountedNotice } from './run-notices';
import { RunRoute } from './run-route';
import { RunSplits } from './run-splits';
import { RunTags } from './run-tags';

type RunDetailProps = { run: RunView; onBack: () => void; onDelete: () => void };

export function RunDetail({ run, onBack, onDelete }: RunDetailProps): ReactElement {
  const { user, runs } = useAccount();
  const others = otherRecorders(run, runs);
  const header = (
    <ScreenHeader
      title={runTitle(run)}
      subtitle={`${formatRunDate(run, 'EEE d MMM yyyy')} at ${formatRunTime(run)}`}
      onBack={onBack}
      right={<RenameButton run={run} />}
    />
  );

  return (
    <Screen header={header}>
      <SyncFailureNotice run={run} />
      <UncountedNotice run={run} />
      <View style={styles.figures}>
        <RunTags run={run} />
        <RunFigures run={run} units={user.units} />
      </View>
      <RunRoute run={run} />
      <RideNotice run={run} />
      {others.length > 0 && (
        <Notice icon={Copy} message={`Also recorded by ${others.join(' and ')}.`} />
      )}
      <RunEarnings run={run} />
      <RunSplits run={run} />
      {run.source === 'import' ? (
        <ImportActions run={run} />
      ) : (
        <OwnRunActions run={run} onDelete={onDelete} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { gap: Space.xs },
});
