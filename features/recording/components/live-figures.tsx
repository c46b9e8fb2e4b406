import { distanceFigure, formatCount, formatDuration, paceFigure } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from '@/components/ui/figure';
import { Space } from '@/constants/theme';
import { useUnits } from '@/features/account/hooks/use-account';

import type { LiveRun } from '../store/recorder-types';

export function LiveFigures({ live }: { live: LiveRun }): ReactElement {
  const units = useUnits();
  const distance = distanceFigure(live.meters, units);

  return (
    <View style={styles.figures}>
      <Figure centered size="hero" label="Distance" value={distance} unit={units} />
      <View style={styles.grid}>
        <Cell label="Time" value={formatDuration(live.activeSeconds)} />
        <Cell label="Pace" value={paceFigure(live.secondsPerKm, units)} unit={`/${units}`} />
        {live.steps !== undefined && <Cell label="Steps" value={formatCount(live.steps)} />}
        {live.watch !== 'none' && (
          <Cell label="Heart rate" value={String(live.heartRate ?? '–')} unit="bpm" />
        )}
      </View>
    </View>
  );
}

function Cell(figure: { label: string; value: string; unit?: string }): ReactElement {
  return <Figure centered size="large" style={styles.cell} {...figure} />;
}

const styles = StyleSheet.create({
  figures: { gap: Space.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: Space.md },
  cell: { width: '50%' },
});
