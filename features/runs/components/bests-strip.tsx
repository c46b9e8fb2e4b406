import type { Run, Units } from '@kilopaw/rules';
import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Radius, Space } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { personalBests } from '../utils/personal-bests';

/** On one line, so that the newest run still shows below it. */
export function BestsStrip({ runs, units }: { runs: Run[]; units: Units }): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();

  return (
    <Section icon={Trophy} title="Personal bests">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.bests}
      >
        {personalBests(runs, units).map(({ name, figure, runId }) => (
          <TouchableRipple
            key={name}
            borderless
            role="button"
            aria-label={`Personal best, ${name}, ${figure}`}
            onPress={() => navigation.navigate('RunDetail', { runId })}
            style={[styles.best, { backgroundColor: colors.surfaceRaised }]}
          >
            <View style={styles.words}>
              <Text variant="tag" color="textMuted">
                {name}
              </Text>
              <Text variant="figureSmall">{figure}</Text>
            </View>
          </TouchableRipple>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -Space.gutter },
  bests: { flexGrow: 1, paddingHorizontal: Space.gutter, gap: Space.sm },
  best: { flexGrow: 1, borderRadius: Radius.card },
  words: { paddingHorizontal: Space.md, paddingVertical: Space.sm, gap: Space.xxs },
});
