import { useMutation } from '@tanstack/react-query';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAccount } from '@/features/account/hooks/use-account';
import { NotSavedNotice } from '@/features/sync/components/not-saved-notice';

import { useRecorder } from '../hooks/use-recorder';
import { readStride, strideFigure } from '../utils/stride-input';
import { StrideRow } from './stride-row';

export function RecordingSettings(): ReactElement {
  const stride = strideFigure(useAccount().user.strideMeters);
  const { preferences } = useRecorder();
  const { spokenCues, autoPause } = useStore(preferences.store);
  const update = useMutation({ mutationFn: preferences.update });

  return (
    <Section icon={Timer} title="Recording">
      <Card>
        <SwitchRow
          label="Spoken cues"
          description="Each split, pause and new form, over your music."
          value={spokenCues}
          onChange={(isOn) => update.mutate({ spokenCues: isOn })}
        />
        <SwitchRow
          label="Auto-pause"
          description="Outdoors, the clock waits while you stand still."
          value={autoPause}
          onChange={(isOn) => update.mutate({ autoPause: isOn })}
        />
        <StrideRow
          label="Stride"
          description="The length of one step indoors."
          form={{
            label: 'Length of one step',
            unit: 'm',
            hint: 'Indoor distance is steps × stride. Past runs stay as they are.',
            initialText: stride,
            read: readStride,
          }}
        />
      </Card>
      {update.isError && <NotSavedNotice />}
    </Section>
  );
}
