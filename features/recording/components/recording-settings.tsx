import { useMutation } from '@tanstack/react-query';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAccount } from '@/features/account/hooks/use-account';
import { NotSavedNotice } from '@/features/sync/components/not-saved-notice';

import { useRecorder } from '../hooks/use-recorder';
import { readStride, strideFigure } from '../utils/stride-input';
import { StrideForm } from './stride-form';

export function RecordingSettings(): ReactElement {
  const stride = strideFigure(useAccount().user.strideMeters);
  const { preferences } = useRecorder();
  const { spokenCues, autoPause } = useStore(preferences.store);
  const update = useMutation({ mutationFn: preferences.update });
  const [isEditingStride, setIsEditingStride] = useState(false);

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
        <Row
          label="Stride"
          description="The length of one step indoors."
          value={`${stride} m`}
          onPress={() => setIsEditingStride(true)}
        />
      </Card>
      {update.isError && <NotSavedNotice />}
      <BottomSheet
        visible={isEditingStride}
        title="Stride"
        onClose={() => setIsEditingStride(false)}
      >
        <StrideForm
          label="Length of one step"
          unit="m"
          hint="Indoor distance is steps × stride. Past runs stay as they are."
          initialText={stride}
          read={readStride}
          onSaved={() => setIsEditingStride(false)}
        />
      </BottomSheet>
    </Section>
  );
}
