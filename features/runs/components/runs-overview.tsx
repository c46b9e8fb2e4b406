import { formatCountOf, formatDistance } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '@/components/ui/screen-header';
import { Space } from '@/constants/theme';
import { useAccount } from '@/features/account/hooks/use-account';

import { BestsStrip } from './bests-strip';
import { WeeklyChart } from './weekly-chart';

/** What stands above the list: the title and, once a run counts, the weeks and the bests. */
export function RunsOverview(): ReactElement {
  const { runs, user } = useAccount();
  const runCount = runs.filter((run) => run.counted).length;
  if (runCount === 0) return <ScreenHeader title="Runs" subtitle="Everywhere you go together" />;

  const distance = formatDistance(user.totalMeters, user.units);
  return (
    <View style={styles.overview}>
      <ScreenHeader title="Runs" subtitle={`${distance} in ${formatCountOf(runCount, 'run')}`} />
      <WeeklyChart runs={runs} units={user.units} />
      <BestsStrip runs={runs} units={user.units} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: Space.lg },
});
