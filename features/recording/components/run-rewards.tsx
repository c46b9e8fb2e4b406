import { formatCountOf, formatDistance, lookOf, type Gains, type Run } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeltImage } from '@/components/pixel/belt-image';
import { GemIcon } from '@/components/pixel/gem-icon';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Size, Space } from '@/constants/theme';
import { useAccount } from '@/features/account/hooks/use-account';
import { GrowthBar } from '@/features/pet/components/growth-bar';
import { PetAvatar } from '@/features/pet/components/pet-avatar';

/** What a counted run gave the pet and the runner. */
export function RunRewards({ run, gains }: { run: Run; gains: Gains }): ReactElement | null {
  const { pets, ownedItems, user } = useAccount();
  const pet = pets.find(({ id }) => id === run.petId);
  if (!pet) return null;
  const petBefore = gains.pets.find(({ after }) => after.id === pet.id)?.before;

  return (
    <Card padded>
      <View style={styles.line}>
        <PetAvatar look={lookOf(pet, ownedItems)} size={Size.button} />
        <View style={styles.words}>
          <Text variant="bodyStrong">{pet.name}</Text>
          <Text variant="caption" color="textMuted">
            {`+${formatDistance(run.meters, user.units)}`}
          </Text>
        </View>
        <View style={styles.gems}>
          <GemIcon size={Size.icon} />
          <Text variant="bodyStrong">{`+${formatCountOf(run.gemsAwarded, 'gem')}`}</Text>
        </View>
      </View>
      <GrowthBar pet={pet} from={petBefore} units={user.units} />
      {gains.gemsMadeUp > 0 && (
        <Text variant="caption" color="textMuted">
          {`${formatCountOf(gains.gemsMadeUp, 'gem')} made up for gems already spent from a run that no longer counts.`}
        </Text>
      )}
      {gains.belt && gains.meters > 0 && (
        <View style={styles.line}>
          <BeltImage code={gains.belt.code} size={Size.button} />
          <Text variant="bodyStrong" style={styles.words}>
            {`${gains.belt.name} belt earned`}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: Space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
  gems: { flexDirection: 'row', alignItems: 'center', gap: Space.xs },
});
