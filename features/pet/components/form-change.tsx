import { FINAL_FORM, FORM_NAMES, type Form, type PetLook } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Space } from '@/constants/theme';

import { useCycles } from '../hooks/use-cycles';
import { useReveal } from '../hooks/use-reveal';
import { describePet } from '../sprite/describe-pet';
import { Celebration } from './celebration';
import { GROWTH_MS } from './growth-bar';
import { PetSprite } from './pet-sprite';

const STAGE_POINTS = 216;
const SPRINT_CYCLES_PER_SECOND = 2.5;

type FormChangeProps = { name: string; look: PetLook; fromForm: Form };

/** The pet sprints the last of the way in its old form, and bursts into the new one. */
export function FormChange({ name, look, fromForm }: FormChangeProps): ReactElement {
  const news = `${name} reached form ${look.form}!`;
  const isRevealed = useReveal(GROWTH_MS, news);
  const strides = useCycles(isRevealed ? 0 : SPRINT_CYCLES_PER_SECOND);
  const formName = FORM_NAMES[look.form].toLowerCase();

  return (
    <View style={styles.change}>
      <Celebration
        label={describePet(name, look)}
        look={look}
        backdrop={look.form === FINAL_FORM ? 'stars' : 'rays'}
        maxHeight={STAGE_POINTS}
        isRevealed={isRevealed}
      >
        <PetSprite look={{ ...look, form: fromForm }} motion="run" cycles={strides} />
      </Celebration>
      <View>
        <Text variant="heading" role="heading" align="center">
          {news}
        </Text>
        <Text color="textMuted" align="center">
          {`A ${formName} now, and every step was yours.`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { gap: Space.md },
});
