import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

import type { StandIns } from '../stand-ins';

const LINES_SHOWN = 4;

export function SpeechControls({ standIns }: { standIns: StandIns }): ReactElement {
  const { lines } = useStore(standIns.speech.transcript);
  return (
    <Section icon={Volume2} title="Last spoken">
      <Card padded>
        <Text variant="caption">
          {lines.slice(-LINES_SHOWN).join('\n') || 'Nothing yet. Cues are turned on in Profile.'}
        </Text>
      </Card>
    </Section>
  );
}
