import { COATS, TIER_NAMES, type Pet, type Tier } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/theme';

import { useCycles } from '../hooks/use-cycles';
import { useReveal } from '../hooks/use-reveal';
import { describePet } from '../sprite/describe-pet';
import type { Backdrop } from '../sprite/sheet-layout';
import { Basket, BASKET_DESCRIPTION } from './basket';
import { Celebration } from './celebration';
import { CoatTag } from './coat-tag';
import { FormsAhead } from './forms-ahead';

const RATTLE_MS = 800;
const STAGE_SHARE_OF_HEIGHT = 0.4;

const CEREMONIES: Record<Tier, { rattleCount: number; backdrop: Backdrop; remark: string }> = {
  common: { rattleCount: 1, backdrop: 'glow', remark: 'The classic coat.' },
  uncommon: { rattleCount: 2, backdrop: 'rays', remark: 'What a bright coat!' },
  rare: { rattleCount: 3, backdrop: 'stars', remark: 'What luck, a pale coat!' },
};

type CoatRevealProps = { pet: Pet; onContinue: () => void };

export function CoatReveal({ pet, onContinue }: CoatRevealProps): ReactElement {
  const { rattleCount, backdrop, remark } = CEREMONIES[pet.tier];
  const news = `Meet ${pet.name}. ${COATS[pet.coat].name} coat. ${TIER_NAMES[pet.tier]}.`;
  const isRevealed = useReveal(rattleCount * RATTLE_MS, news);
  const rattles = useCycles(isRevealed ? 0 : 1000 / RATTLE_MS);
  const { height } = useWindowDimensions();

  return (
    <Screen footer={isRevealed && <Button label="Continue" onPress={onContinue} />}>
      <Celebration
        label={isRevealed ? describePet(pet.name, pet) : BASKET_DESCRIPTION}
        look={pet}
        backdrop={backdrop}
        maxHeight={height * STAGE_SHARE_OF_HEIGHT}
        isRevealed={isRevealed}
      >
        <Basket motion="rattle" cycles={rattles} />
      </Celebration>
      {isRevealed ? (
        <View style={styles.words}>
          <Text variant="display" role="heading" align="center">
            {`Meet ${pet.name}`}
          </Text>
          <View style={styles.coat}>
            <CoatTag coat={pet.coat} />
          </View>
          <Text color="textMuted" align="center">
            {`${remark} Now go for a run together.`}
          </Text>
        </View>
      ) : (
        <Text variant="heading" color="textMuted" align="center">
          Someone is stirring…
        </Text>
      )}
      {isRevealed && <FormsAhead coat={pet.coat} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { gap: Space.md, paddingHorizontal: Space.sm },
  coat: { alignItems: 'center' },
});
