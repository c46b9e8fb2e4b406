import {
  distanceFigure,
  fastestSplit,
  formatDistance,
  formatPace,
  paceFigure,
  paceOf,
  splitsOf,
  type Run,
  type Split,
  type Units,
} from '@kilopaw/rules';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Radius, Size, Space } from '@/constants/theme';
import { useUnits } from '@/features/account/hooks/use-account';
import { useTheme } from '@/hooks/use-theme';

import { useRunRoute } from '../hooks/use-run-route';

const UNIT_NAMES: Record<Units, string> = { km: 'Kilometre', mi: 'Mile' };
const NUMBER_WIDTH = 34;
const PACE_WIDTH = 42;

/** A whole section, or nothing for a run with fewer than two splits. */
export function RunSplits({ run }: { run: Run }): ReactElement | null {
  const units = useUnits();
  const { data: route } = useRunRoute(run);
  const splits = splitsOf(run, route, units);
  if (splits.length < 2) return null;

  const fastest = fastestSplit(splits);
  const topSpeed = Math.max(...splits.map(speedOf));
  const paceHeading = (
    <Text variant="caption" color="textMuted" aria-hidden>
      Pace /{units}
    </Text>
  );

  return (
    <Section icon={Timer} title="Splits" right={paceHeading}>
      <Card padded>
        {splits.map((split, index) => (
          <SplitBar
            key={index}
            number={index + 1}
            split={split}
            fraction={speedOf(split) / topSpeed}
            isFastest={split === fastest}
            units={units}
          />
        ))}
      </Card>
    </Section>
  );
}

type SplitBarProps = {
  number: number;
  split: Split;
  fraction: number;
  isFastest: boolean;
  units: Units;
};

function SplitBar({ number, split, fraction, isFastest, units }: SplitBarProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const name = split.isWhole
    ? `${UNIT_NAMES[units]} ${number}`
    : `Last ${formatDistance(split.meters, units)}`;
  const label = `${name}, ${formatPace(paceOf(split), units)}`;
  const barColor = isFastest ? colors.accent : colors.track;

  return (
    <View accessible aria-label={isFastest ? `${label}, fastest` : label} style={styles.split}>
      <Text variant="figureSmall" color="textMuted" style={{ minWidth: NUMBER_WIDTH * fontScale }}>
        {split.isWhole ? number : distanceFigure(split.meters, units)}
      </Text>
      <View style={styles.lane}>
        <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: barColor }]}>
          {isFastest && <Icon icon={Zap} size={Size.iconSmall} color="onInk" />}
        </View>
      </View>
      <Text
        variant="figureSmall"
        color={isFastest ? 'accent' : 'text'}
        align="right"
        style={{ minWidth: PACE_WIDTH * fontScale }}
      >
        {paceFigure(paceOf(split), units)}
      </Text>
    </View>
  );
}

function speedOf(split: Split): number {
  return split.meters / Math.max(1, split.activeSeconds);
}

const styles = StyleSheet.create({
  split: { flexDirection: 'row', alignItems: 'center', gap: Space.sm },
  lane: { flex: 1 },
  bar: {
    height: Size.icon,
    borderRadius: Radius.small,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: Space.xs,
  },
});
