import { BADGES, type Run } from '@kilopaw/rules';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Space } from '@/constants/theme';
import { useAccount } from '@/features/account/hooks/use-account';
import { Medal } from '@/features/badges/components/medal';

import { GAIN_PICTURE_POINTS, PetGain } from './pet-gain';

export function RunEarnings({ run }: { run: Run }): ReactElement | null {
  const { user, pets, badges } = useAccount();
  const pet = pets.find(({ id }) => id === run.petId);
  if (!run.counted || !pet) return null;

  return (
    <Section icon={Sparkles} title="Earned">
      <Card>
        <View style={styles.pet}>
          <PetGain pet={pet} runs={[run]} />
        </View>
        {badges
          .filter((badge) => badge.runId === run.id)
          .map(({ code }) => (
            <Row
              key={code}
              label={BADGES[code].name}
              description={BADGES[code].requirement(user.units)}
              left={<Medal code={code} size={GAIN_PICTURE_POINTS} />}
            />
          ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  pet: { paddingHorizontal: Space.lg, paddingVertical: Space.md },
});
