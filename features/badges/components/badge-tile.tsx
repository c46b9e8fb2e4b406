import { BADGES, formatRunDate, type BadgeCode, type Run, type Units } from '@kilopaw/rules';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Radius, Size, Space, Typography } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Medal } from './medal';

const MEDAL_POINTS = 80;

/** Narrow enough that a requirement breaks into even lines, with no lone last word. */
const REQUIREMENT_POINTS = 88;

type BadgeTileProps = {
  code: BadgeCode;
  units: Units;
  /** Missing while the badge is locked. */
  earnedBy: Run | undefined;
  onOpenRun: (runId: string) => void;
};

export function BadgeTile({ code, units, earnedBy, onOpenRun }: BadgeTileProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { name } = BADGES[code];
  const requirement = BADGES[code].requirement(units);
  const badge = (
    <>
      <Medal code={code} locked={!earnedBy} size={MEDAL_POINTS} />
      <Text
        variant="label"
        color={earnedBy ? 'text' : 'textMuted'}
        align="center"
        style={styles.name}
      >
        {name}
      </Text>
      <Text
        variant="tag"
        color="textMuted"
        align="center"
        style={{ maxWidth: REQUIREMENT_POINTS * fontScale }}
      >
        {requirement}
      </Text>
    </>
  );

  if (!earnedBy) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${name}, locked. ${requirement}`}
        style={[styles.card, styles.tile, { borderColor: colors.border }]}
      >
        {badge}
      </View>
    );
  }

  const date = formatRunDate(earnedBy);
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={`${name}, earned on ${date}. ${requirement}`}
      accessibilityHint="Opens the run that earned it"
      onPress={() => onOpenRun(earnedBy.id)}
      style={[styles.card, { borderColor: colors.border, backgroundColor: colors.surfaceRaised }]}
    >
      <View style={styles.tile}>
        {badge}
        <View style={styles.date}>
          <Text variant="tag" color="accent" align="center" style={styles.dateText}>
            {date}
          </Text>
          <Icon icon={ChevronRight} size={Typography.tag.fontSize} color="accent" />
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: Radius.card, borderWidth: Size.hairline },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: Space.xxs,
    paddingHorizontal: Space.xs,
    paddingVertical: Space.md,
  },
  name: { paddingTop: Space.xs },
  date: { flexDirection: 'row', alignItems: 'center', marginTop: 'auto', paddingTop: Space.xs },
  dateText: { flexShrink: 1 },
});
