import {
  formatDistance,
  formatDuration,
  formatPace,
  paceOf,
  runTitle,
  type Units,
} from '@kilopaw/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Spread } from '@/components/ui/spread';
import { Text } from '@/components/ui/text';
import { Radius, Size, Space } from '@/constants/theme';
import type { RunView } from '@/features/account/store/account-view';
import { useTheme } from '@/hooks/use-theme';

import { formatRunStart } from '../utils/format-run-start';
import { Distance } from './distance';
import { SyncFailureNotice } from './run-notices';
import { RunTags, tagLabelsOf } from './run-tags';

type RunRowProps = { run: RunView; units: Units; isFirst: boolean; isLast: boolean };

/** A virtualised list has no view around a month, so each row draws its own part of the card. */
export function RunRow({ run, units, isFirst, isLast }: RunRowProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const title = runTitle(run);
  const start = formatRunStart(run, 'EEE d MMM');
  const distance = formatDistance(run.meters, units);
  const time = formatDuration(run.activeSeconds);
  const pace = formatPace(paceOf(run), units);
  const paint = { backgroundColor: colors.card, borderColor: colors.border };
  const textColor = run.counted ? 'text' : 'textMuted';

  return (
    <View
      testID="run-row"
      style={[styles.slice, paint, isFirst && styles.first, isLast && styles.last]}
    >
      <TouchableRipple
        role="button"
        aria-label={[title, start, distance, time, pace, ...tagLabelsOf(run)].join(', ')}
        onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
      >
        <View style={styles.content}>
          <View>
            <Spread>
              <Text variant="bodyStrong" color={textColor} numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <Distance meters={run.meters} units={units} color={textColor} />
            </Spread>
            <Spread>
              <Text variant="caption" color="textMuted">
                {start}
              </Text>
              <Text variant="caption" color="textMuted">
                {time} · {pace}
              </Text>
            </Spread>
          </View>
          <RunTags run={run} />
        </View>
      </TouchableRipple>
      {run.syncState === 'failed' && (
        <View style={styles.failure}>
          <SyncFailureNotice run={run} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { borderWidth: Size.hairline, borderTopWidth: 0, overflow: 'hidden' },
  first: {
    borderTopWidth: Size.hairline,
    borderTopLeftRadius: Radius.card,
    borderTopRightRadius: Radius.card,
  },
  last: { borderBottomLeftRadius: Radius.card, borderBottomRightRadius: Radius.card },
  content: { paddingHorizontal: Space.lg, paddingVertical: Space.md, gap: Space.sm },
  title: { flexGrow: 1, flexBasis: '45%' },
  failure: { paddingHorizontal: Space.md, paddingBottom: Space.md },
});
