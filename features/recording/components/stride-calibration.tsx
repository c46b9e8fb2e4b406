import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useAccount } from '@/features/account/hooks/use-account';

import { readTreadmillDistance, strideFigure } from '../utils/stride-input';
import { StrideForm } from './stride-form';

export function StrideCalibration({ steps }: { steps: number }): ReactElement {
  const { strideMeters, units } = useAccount().user;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Section icon={Ruler} title="Stride">
      <Card>
        <Row
          label="Match the treadmill"
          description="Its distance sets your stride for future runs."
          value={`${strideFigure(strideMeters)} m`}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      <BottomSheet visible={isOpen} title="Match the treadmill" onClose={() => setIsOpen(false)}>
        <StrideForm
          label="Distance on the treadmill"
          unit={units}
          hint="This run stays as it was recorded."
          read={(text) => readTreadmillDistance(text, steps, units)}
          onSaved={() => setIsOpen(false)}
        />
      </BottomSheet>
    </Section>
  );
}
