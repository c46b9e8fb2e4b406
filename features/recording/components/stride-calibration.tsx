import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { useUnits } from '@/features/account/hooks/use-account';

import { readTreadmillDistance } from '../utils/stride-input';
import { StrideRow } from './stride-row';

export function StrideCalibration({ steps }: { steps: number }): ReactElement {
  const units = useUnits();

  return (
    <Section icon={Ruler} title="Stride">
      <Card>
        <StrideRow
          label="Match the treadmill"
          description="Its distance sets your stride for future runs."
          form={{
            label: 'Distance on the treadmill',
            unit: units,
            hint: 'This run stays as it was recorded.',
            read: (text) => readTreadmillDistance(text, steps, units),
          }}
        />
      </Card>
    </Section>
  );
}
