import { COAT_CODES, COATS, TIER_NAMES, TIER_PERCENT, TIERS, type Tier } from '@kilopaw/rules';
import Dices from 'lucide-react-native/icons/dices';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Size, Space } from '@/constants/theme';

import { CoatSwatch } from './coat-swatch';

export function CoatOdds(): ReactElement {
  return (
    <Section icon={Dices} title="The coat is a surprise, and for life">
      <Card>
        {TIERS.map((tier) => (
          <TierRow key={tier} tier={tier} />
        ))}
      </Card>
    </Section>
  );
}

function TierRow({ tier }: { tier: Tier }): ReactElement {
  const coats = COAT_CODES.filter((coat) => COATS[coat].tier === tier);

  return (
    <Row
      label={TIER_NAMES[tier]}
      description={coats.map((coat) => COATS[coat].name).join(', ')}
      left={<Text variant="figureSmall">{`${TIER_PERCENT[tier]}%`}</Text>}
      right={
        <View style={styles.swatches}>
          {coats.map((coat) => (
            <CoatSwatch key={coat} coat={coat} size={Size.icon} />
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', gap: Space.xxs },
});
