import { BADGES, formatDistance, lookOf, type Run } from '@kilopaw/rules';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { GemCount } from '@/components/pixel/gem-count';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useAccount } from '@/features/account/hooks/use-account';
import { Medal } from '@/features/badges/components/medal';
import { PetPortrait } from '@/features/pet/components/pet-portrait';

const PICTURE_SIZE = 56;

export function RunEarnings({ run }: { run: Run }): ReactElement | null {
  const { user, pets, badges, ownedItems } = useAccount();
  const pet = pets.find(({ id }) => id === run.petId);
  if (!run.counted || !pet) return null;

  return (
    <Section icon={Sparkles} title="Earned">
      <Card>
        <Row
          label={pet.name}
          description={`Grew by ${formatDistance(run.meters, user.units)}`}
          left={<PetPortrait look={lookOf(pet, ownedItems)} size={PICTURE_SIZE} />}
          right={<GemCount compact gems={run.gemsAwarded} />}
        />
        {badges
          .filter((badge) => badge.runId === run.id)
          .map(({ code }) => (
            <Row
              key={code}
              label={BADGES[code].name}
              description={BADGES[code].requirement(user.units)}
              left={<Medal code={code} size={PICTURE_SIZE} />}
            />
          ))}
      </Card>
    </Section>
  );
}
