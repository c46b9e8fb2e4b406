import {
  BELTS,
  beltProgress,
  distanceFigure,
  formatCount,
  formatDistanceLeft,
} from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BeltImage } from '@/components/pixel/belt-image';
import { Card } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/theme';
import { useAccount } from '@/features/account/hooks/use-account';

const BELT_POINTS = 64;
const SMALL_BELT_POINTS = 32;
const MARGINS = 2 * (Space.gutter + Space.lg);

export function BeltCard(): ReactElement {
  const { user, runs } = useAccount();
  const { belt, fraction, next } = beltProgress(user.totalMeters);
  const runCount = runs.filter((run) => run.counted).length;
  const wayAhead = next
    ? `${formatDistanceLeft(next.metersLeft, user.units)} to the ${next.belt.name.toLowerCase()} belt`
    : 'The last of the nine. What a long way!';

  return (
    <Card>
      <View style={styles.belt}>
        <View style={styles.title}>
          <BeltImage code={belt.code} size={BELT_POINTS} />
          <View style={styles.words}>
            <Text variant="heading">{belt.name} belt</Text>
            <Text variant="caption" color="textMuted">
              {wayAhead}
            </Text>
          </View>
        </View>
        <ProgressBar label="Belt progress" fraction={fraction} />
        <AllBelts heldIndex={user.beltIndex} />
      </View>
      <View style={styles.figures}>
        <Figure
          label="Total distance"
          value={distanceFigure(user.totalMeters, user.units)}
          unit={user.units}
          style={styles.figure}
        />
        <Figure label="Runs" value={formatCount(runCount)} style={styles.figure} />
      </View>
    </Card>
  );
}

function AllBelts({ heldIndex }: { heldIndex: number }): ReactElement {
  const roomForEach = (useWindowDimensions().width - MARGINS) / BELTS.length;
  const size = Math.min(SMALL_BELT_POINTS, Math.floor(roomForEach));

  return (
    <View
      accessible
      role="img"
      aria-label={`Belt ${heldIndex + 1} of ${BELTS.length}`}
      style={styles.allBelts}
    >
      {BELTS.map(({ code }, index) => (
        <View key={code} style={index > heldIndex && styles.stillAhead}>
          <BeltImage code={code} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  belt: { padding: Space.lg, gap: Space.md },
  title: { flexDirection: 'row', alignItems: 'center', gap: Space.lg },
  words: { flex: 1, gap: Space.xxs },
  allBelts: { flexDirection: 'row', justifyContent: 'space-between' },
  stillAhead: { opacity: 0.3 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: Space.lg,
    paddingHorizontal: Space.lg,
    paddingVertical: Space.md,
  },
  figure: { flexGrow: 1 },
});
