import { BADGES, type BadgeCode } from '@kilopaw/rules';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useUnits } from '@/features/account/hooks/use-account';

import { NewMedal } from './new-medal';

const MEDAL_INTERVAL_MS = 350;

/** Hands out the medals one after another. Renders nothing when there are none. */
export function NewBadges({ codes }: { codes: BadgeCode[] }): ReactElement | null {
  const units = useUnits();
  if (codes.length === 0) return null;

  return (
    <Section icon={Award} title={codes.length === 1 ? 'New badge' : 'New badges'}>
      <Card>
        {codes.map((code, index) => (
          <Row
            key={code}
            label={BADGES[code].name}
            description={BADGES[code].requirement(units)}
            left={<NewMedal code={code} delayMs={(index + 1) * MEDAL_INTERVAL_MS} />}
          />
        ))}
      </Card>
    </Section>
  );
}
