import { formatCountOf, formatDistance, type Units } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spread } from '@/components/ui/spread';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/theme';

import type { RunMonth } from '../utils/run-months';

type MonthHeadingProps = { month: Omit<RunMonth<unknown>, 'data'>; units: Units };

export function MonthHeading({ month, units }: MonthHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Spread>
        <Text variant="label" role="heading">
          {month.name}
        </Text>
        {month.runCount > 0 && (
          <Text variant="caption" color="textMuted">
            {formatCountOf(month.runCount, 'run')} · {formatDistance(month.meters, units)}
          </Text>
        )}
      </Spread>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: Space.xs, paddingTop: Space.xl, paddingBottom: Space.sm },
});
