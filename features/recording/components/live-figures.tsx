import { distanceFigure, formatCount, formatDuration, paceFigure, paceOf } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Figure } from '@/components/ui/figure';
import { Space } from '@/constants/theme';
import { useUnits } from '@/features/account/hooks/use-account';

import type { LiveRun } from '../store/recorder-types';

// They are read at arm's length, so the figures take all the room that a larger phone has.
const SMALLEST_PHONE = { width: 320, height: 568 };
const LARGEST_SCALE = 1.34;

export function LiveFigures({ live }: { live: LiveRun }): ReactElement {
  const units = useUnits();
  const { width, height } = useWindowDimensions();
  const scale = Math.min(
    width / SMALLEST_PHONE.width,
    height / SMALLEST_PHONE.height,
    LARGEST_SCALE,
  );
  const distance = distanceFigure(live.meters, units);
  const paceLabel = live.pausedBy ? 'Average pace' : 'Pace';
  const pace = paceFigure(live.pausedBy ? paceOf(live) : live.secondsPerKm, units);
  const cell = { centered: true, size: 'large', scale, style: styles.cell } as const;

  return (
    <View style={styles.figures}>
      <Figure centered size="hero" scale={scale} label="Distance" value={distance} unit={units} />
      <View style={styles.grid}>
        <Figure {...cell} label="Time" value={formatDuration(live.activeSeconds)} />
        <Figure {...cell} label={paceLabel} value={pace} unit={`/${units}`} />
        {live.steps !== undefined && (
          <Figure {...cell} label="Steps" value={formatCount(live.steps)} />
        )}
        {live.watch !== 'none' && (
          <Figure {...cell} label="Heart rate" value={String(live.heartRate ?? '–')} unit="bpm" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: Space.lg },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    rowGap: Space.md,
  },
  // Just under half, so that the time has room once it shows hours.
  cell: { minWidth: '46%' },
});
