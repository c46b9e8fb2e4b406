import { distanceFigure, formatDuration, type Units } from '@kilopaw/rules';
import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from '@/components/ui/figure';
import { IconButton } from '@/components/ui/icon-button';
import { Size, Space } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import type { Trim } from '../hooks/use-trim';

export function TrimControls({ trim, units }: { trim: Trim; units: Units }): ReactElement {
  const { colors } = useTheme();
  const { position, lastPosition, moveTo, preview } = trim;

  return (
    <>
      <View style={styles.figures}>
        <Figure
          centered
          label="New distance"
          value={distanceFigure(preview.meters, units)}
          unit={units}
        />
        <Figure centered label="New time" value={formatDuration(preview.activeSeconds)} />
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={Minus}
          label="End earlier"
          disabled={position === 0}
          onPress={() => moveTo(position - 1)}
        />
        <Slider
          accessibilityLabel="End of the run"
          step={1}
          maximumValue={lastPosition}
          value={position}
          onValueChange={moveTo}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.borderStrong}
          thumbTintColor={colors.ink}
          style={styles.slider}
        />
        <IconButton
          icon={Plus}
          label="End later"
          disabled={position === lastPosition}
          onPress={() => moveTo(position + 1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: Space.md,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: Space.md },
  slider: { flex: 1, height: Size.target },
});
