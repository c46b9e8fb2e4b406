import { BADGES, type BadgeCode } from '@kilopaw/rules';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/theme';
import { useUnits } from '@/features/account/hooks/use-account';

import { NewMedal } from './new-medal';

const MEDAL_INTERVAL_MS = 350;
const LEAST_TILE_POINTS = 96;

/** Hands out the medals one after another. Renders nothing when there are none. */
export function NewBadges({ codes }: { codes: BadgeCode[] }): ReactElement | null {
  const units = useUnits();
  const { fontScale } = useWindowDimensions();
  if (codes.length === 0) return null;

  return (
    <Section icon={Award} title={codes.length === 1 ? 'New badge' : 'New badges'}>
      <Card padded style={styles.tiles}>
        {codes.map((code, index) => (
          <View
            key={code}
            accessible
            style={[styles.tile, { flexBasis: LEAST_TILE_POINTS * fontScale }]}
          >
            <NewMedal code={code} delayMs={(index + 1) * MEDAL_INTERVAL_MS} />
            <Text variant="label" align="center">
              {BADGES[code].name}
            </Text>
            <Text variant="tag" color="textMuted" align="center">
              {BADGES[code].requirement(units)}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { flexGrow: 1, alignItems: 'center', gap: Space.xxs, paddingHorizontal: Space.sm },
});
