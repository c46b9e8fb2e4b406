import { formatCountOf, formatDistance, type Run, type Units } from '@kilopaw/rules';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Spread } from '@/components/ui/spread';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/theme';

import { useToday } from '../hooks/use-today';
import { formatDay, WEEK_COUNT, weeklyDistance, weekName } from '../utils/weekly-distance';
import { Distance } from './distance';
import { WeekBars } from './week-bars';

export function WeeklyChart({ runs, units }: { runs: Run[]; units: Units }): ReactElement | null {
  const today = useToday();
  const [chosenIndex, choose] = useState(WEEK_COUNT - 1);
  const weeks = weeklyDistance(runs, today);
  const oldest = weeks[0];
  const chosen = weeks[chosenIndex];
  if (!oldest || !chosen) return null;

  const distance = formatDistance(chosen.meters, units);
  const caption = `${weekName(chosen, today)}, ${formatCountOf(chosen.runCount, 'run')}`;

  return (
    <Section icon={ChartColumn} title="Last twelve weeks">
      <Card padded>
        <Spread>
          <Distance meters={chosen.meters} units={units} />
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        </Spread>
        <View style={styles.chart}>
          <WeekBars
            weeks={weeks}
            chosenIndex={chosenIndex}
            description={`${caption}, ${distance}`}
            onChoose={choose}
          />
          <Spread>
            <Text variant="tag" color="textMuted" aria-hidden>
              {formatDay(oldest.monday)}
            </Text>
            <Text variant="tag" color="textMuted" aria-hidden>
              Now
            </Text>
          </Spread>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { gap: Space.xs },
});
