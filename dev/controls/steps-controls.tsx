import Footprints from 'lucide-react-native/icons/footprints';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';

import type { StandIns } from '../stand-ins';
import { ChoiceRow } from './choice-row';

const CADENCES = { '0': 0, '110': 110, '170': 170, '200': 200 };
const PERMISSIONS = { Allowed: 'granted', Denied: 'denied', 'No sensor': 'unavailable' } as const;

export function StepsControls({ standIns }: { standIns: StandIns }): ReactElement {
  const { set, add, conditions } = standIns.steps;
  const { stepsPerMinute, access } = useStore(conditions);
  const [text, setText] = useState('6410');
  const digits = text.replace(/[\s,]/g, '');
  const isWholeNumber = /^\d+$/.test(digits);

  return (
    <Section icon={Footprints} title="Pedometer">
      <Card>
        <ChoiceRow
          label="Cadence"
          choices={CADENCES}
          value={stepsPerMinute}
          onChange={(chosen) => set({ stepsPerMinute: chosen })}
        />
        <ChoiceRow
          label="Motion permission"
          choices={PERMISSIONS}
          value={access}
          onChange={(chosen) => set({ access: chosen })}
        />
      </Card>
      <Card padded>
        <TextField
          label="An exact number of steps"
          inputMode="numeric"
          hint="Let time pass too, or the run is too fast to count."
          error={isWholeNumber ? undefined : 'Enter a whole number.'}
          value={text}
          onChangeText={setText}
        />
        <Button
          compact
          variant="secondary"
          label="Add steps"
          disabled={!isWholeNumber}
          onPress={() => add(Number(digits))}
        />
      </Card>
    </Section>
  );
}
