import { paceOf } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { Space } from '@/constants/theme';

import { LiveFigures } from '../components/live-figures';
import { LiveNotices } from '../components/live-notices';
import { LiveStatus } from '../components/live-status';
import { RunControls } from '../components/run-controls';
import { RunScene } from '../components/run-scene';
import { useLiveRun } from '../hooks/use-live-run';

/** The only screen in its stack, so Android's Back leaves the app and the run goes on. */
export function LiveRunScreen(): ReactElement | null {
  const live = useLiveRun();
  if (!live) return null;
  // Under a bridge the pace is unknown, but the runner has hardly stopped.
  const isPaceUnknown = live.mode === 'outdoor' && live.sensor === 'weak' && !live.pausedBy;
  const petPace = live.secondsPerKm ?? (isPaceUnknown ? paceOf(live) : null);

  return (
    <Screen
      contentStyle={styles.content}
      header={<LiveStatus live={live} />}
      footer={<RunControls isPaused={live.pausedBy !== null} />}
    >
      <LiveNotices live={live} />
      <RunScene petId={live.petId} mode={live.mode} secondsPerKm={petPace} />
      <LiveFigures live={live} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: Space.md, paddingTop: Space.xs },
});
