import {
  distanceFigure,
  formatCount,
  formatDuration,
  paceFigure,
  paceOf,
  type Recording,
  type Units,
} from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from '@/components/ui/figure';
import { Space } from '@/constants/theme';

type RunFiguresProps = {
  run: Pick<Recording, 'meters' | 'activeSeconds' | 'avgHeartRate' | 'steps'>;
  units: Units;
};

export function RunFigures({ run, units }: RunFiguresProps): ReactElement {
  const { avgHeartRate = 0, steps = 0 } = run;
  return (
    <View style={styles.figures}>
      <Figure size="hero" label="Distance" value={distanceFigure(run.meters, units)} unit={units} />
      <View style={styles.others}>
        <Figure style={styles.other} label="Time" value={formatDuration(run.activeSeconds)} />
        <Figure
          style={styles.other}
          label="Average pace"
          value={paceFigure(paceOf(run), units)}
          unit={`/${units}`}
        />
        {avgHeartRate > 0 && (
          <Figure style={styles.other} label="Heart rate" value={String(avgHeartRate)} unit="bpm" />
        )}
        {steps > 0 && <Figure style={styles.other} label="Steps" value={formatCount(steps)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: Space.lg },
  others: { flexDirection: 'row', flexWrap: 'wrap', gap: Space.md },
  other: { flexGrow: 1 },
});
