import { formatCountOf, type Gains, type Run } from '@kilopaw/rules';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeltImage } from '@/components/pixel/belt-image';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/theme';
import { useAccount } from '@/features/account/hooks/use-account';
import { GrowthBar } from '@/features/pet/components/growth-bar';

import { GAIN_PICTURE_POINTS, PetGain } from './pet-gain';

/** What newly counted runs gave the pets and the runner. */
export function RunRewards({ runs, gains }: { runs: Run[]; gains: Gains }): ReactElement {
  const { pets, user } = useAccount();
  const petsThatRan = pets.filter((pet) => runs.some((run) => run.petId === pet.id));

  return (
    <Card padded>
      {petsThatRan.map((pet) => (
        <Fragment key={pet.id}>
          <PetGain pet={pet} runs={runs.filter((run) => run.petId === pet.id)} />
          <GrowthBar
            pet={pet}
            from={gains.pets.find(({ after }) => after.id === pet.id)?.before}
            units={user.units}
          />
        </Fragment>
      ))}
      {gains.gemsMadeUp > 0 && (
        <Text variant="caption" color="textMuted">
          {`${formatCountOf(gains.gemsMadeUp, 'gem')} made up for gems already spent from a run that no longer counts.`}
        </Text>
      )}
      {gains.belt && gains.meters > 0 && (
        <View style={styles.belt}>
          <BeltImage code={gains.belt.code} size={GAIN_PICTURE_POINTS} />
          <Text variant="bodyStrong" style={styles.words}>
            {`${gains.belt.name} belt earned`}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  belt: { flexDirection: 'row', alignItems: 'center', gap: Space.md },
  words: { flex: 1 },
});
