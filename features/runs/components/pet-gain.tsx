import { formatCountOf, formatDistance, lookOf, sumOf, type Pet, type Run } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GemIcon } from '@/components/pixel/gem-icon';
import { Text } from '@/components/ui/text';
import { Size, Space } from '@/constants/theme';
import { useAccount } from '@/features/account/hooks/use-account';
import { PetAvatar } from '@/features/pet/components/pet-avatar';

export const GAIN_PICTURE_POINTS = 64;

/** The distance and gems of these runs, beside the pet that ran them. */
export function PetGain({ pet, runs }: { pet: Pet; runs: Run[] }): ReactElement {
  const { ownedItems, user } = useAccount();
  const meters = sumOf(runs, (run) => run.meters);
  const gems = sumOf(runs, (run) => run.gemsAwarded);

  return (
    <View style={styles.line}>
      <PetAvatar look={lookOf(pet, ownedItems)} size={GAIN_PICTURE_POINTS} />
      <View style={styles.words}>
        <Text variant="bodyStrong">{pet.name}</Text>
        <View style={styles.amounts}>
          <Text color="textMuted">{`+${formatDistance(meters, user.units)}`}</Text>
          <View style={styles.gems}>
            <GemIcon size={Size.icon} />
            <Text variant="bodyStrong">{`+${formatCountOf(gems, 'gem')}`}</Text>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: Space.md },
  words: { flex: 1, gap: Space.xxs },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: Space.md },
  gems: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: Space.xs,
  },
});
