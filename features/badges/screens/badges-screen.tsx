import { BADGE_CODES, type BadgeCode, type Run } from '@kilopaw/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Space } from '@/constants/theme';
import { useAccount } from '@/features/account/hooks/use-account';
import { useSync } from '@/features/sync/hooks/use-sync';

import { BadgeTile } from '../components/badge-tile';

/** The narrowest screen, at the usual text size, on which three of the longest name fit. */
const THREE_COLUMN_POINTS = 340;

export function BadgesScreen(): ReactElement {
  const navigation = useNavigation();
  const sync = useSync();
  const { user, badges, runs } = useAccount();
  const { width, fontScale } = useWindowDimensions();
  const cell = width / fontScale >= THREE_COLUMN_POINTS ? styles.third : styles.half;
  const subtitle =
    badges.length === 0
      ? 'Your first run earns the first one.'
      : `${badges.length} of ${BADGE_CODES.length} earned`;

  function runThatEarned(code: BadgeCode): Run | undefined {
    const earned = badges.find((badge) => badge.code === code);
    return earned && runs.find((run) => run.id === earned.runId);
  }

  return (
    <Screen onRefresh={sync.refresh} contentStyle={styles.content}>
      <ScreenHeader title="Badges" subtitle={subtitle} />
      <View style={styles.grid}>
        {BADGE_CODES.map((code) => (
          <View key={code} style={cell}>
            <BadgeTile
              code={code}
              units={user.units}
              earnedBy={runThatEarned(code)}
              onOpenRun={(runId) => navigation.navigate('RunDetail', { runId })}
            />
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: Space.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -Space.xs },
  third: { width: '33.33%', padding: Space.xs },
  half: { width: '50%', padding: Space.xs },
});
