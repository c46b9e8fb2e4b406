import {
  FINAL_FORM,
  FORM_NAMES,
  formatDistance,
  formatDistanceLeft,
  growthOf,
  type Pet,
  type Units,
} from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Spread } from '@/components/ui/spread';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/theme';

import { useHasWaited } from '../hooks/use-has-waited';

/** The bar is full at the moment when `FormChange` shows the new form. */
export const GROWTH_MS = 1400;

type GrowingPet = Pick<Pet, 'form' | 'meters'>;

type GrowthBarProps = {
  pet: GrowingPet & Pick<Pet, 'name'>;
  /** The pet before a run. The bar fills from there. */
  from?: GrowingPet;
  units: Units;
};

export function GrowthBar({ pet, from = pet, units }: GrowthBarProps): ReactElement {
  const { fraction, next } = growthOf(pet);
  const hasChangedForm = from.form < pet.form;
  const isInOwnStage = useHasWaited(hasChangedForm ? GROWTH_MS : 0);
  const startsEmpty = hasChangedForm && isInOwnStage;

  return (
    <View style={styles.growth}>
      <Spread>
        <Text variant="label">{`${FORM_NAMES[pet.form]} · Form ${pet.form} of ${FINAL_FORM}`}</Text>
        <Text variant="caption" color="textMuted">
          {next
            ? `${formatDistanceLeft(next.metersLeft, units)} to form ${next.form}`
            : `${formatDistance(pet.meters, units)} together`}
        </Text>
      </Spread>
      <ProgressBar
        key={startsEmpty ? 'new stage' : 'same stage'}
        label={`${pet.name}’s growth`}
        fromFraction={startsEmpty ? 0 : growthOf(from).fraction}
        fraction={isInOwnStage ? fraction : 1}
        fillMs={GROWTH_MS}
        height={Space.md}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  growth: { gap: Space.sm },
});
