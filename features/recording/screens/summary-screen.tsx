import { formatRunDate, formatRunTime, runTitle } from '@kilopaw/rules';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Space } from '@/constants/theme';

import { DiscardButton } from '../components/discard-button';
import { RunSummary } from '../components/run-summary';
import { SummaryNotices } from '../components/summary-notices';
import { SummarySyncState } from '../components/summary-sync-state';
import { useRecorderState } from '../hooks/use-recorder';
import { useSummary } from '../hooks/use-summary';
import type { FinishedRun } from '../store/recorder-types';

export function SummaryScreen(): ReactElement | null {
  const finished = useRecorderState((state) => state.finished);
  return finished && <Summary finished={finished} />;
}

function Summary({ finished }: { finished: FinishedRun }): ReactElement {
  const { run, gains, isAwaitingWatch, done } = useSummary(finished);

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <View style={styles.actions}>
          <DiscardButton finished={finished} />
          <Button label="Done" onPress={done} style={styles.done} />
        </View>
      }
    >
      {run ? (
        <>
          <View style={styles.heading}>
            <ScreenHeader
              title={runTitle(run)}
              subtitle={`${formatRunDate(run, 'EEEE d MMMM')} at ${formatRunTime(run)}`}
            />
            <SummarySyncState run={run} />
          </View>
          <SummaryNotices run={run} isAwaitingWatch={isAwaitingWatch} />
          <RunSummary run={run} gains={gains} />
        </>
      ) : (
        <EmptyState
          icon={Watch}
          title="Your watch’s recording is on its way"
          message="There is no need to wait. It will be in your runs as soon as it arrives."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: Space.lg },
  heading: { gap: Space.sm },
  actions: { flexDirection: 'row', gap: Space.sm },
  done: { flex: 1 },
});
