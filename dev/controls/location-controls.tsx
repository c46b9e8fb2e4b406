import { formatMilestone } from '@kilopaw/rules';
import { getDocumentAsync } from 'expo-document-picker';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';

import { parseRecordingFile, type RecordingFile } from '../replay/recording-file';
import type { StandIns } from '../stand-ins';
import { COURSES, type CourseCode } from '../stand-ins/courses';
import { ChoiceRow } from './choice-row';

const COURSE_CHOICES = Object.fromEntries(
  Object.entries(COURSES).map(([code, { name, meters }]) => [
    `${name} ${formatMilestone(meters, 'km')}`,
    code as CourseCode,
  ]),
);
const PACES = { '3:30': 210, '5:00': 300, '7:00': 420, '12:00': 720, Car: 100 };
const SIGNALS = { Good: 'good', Weak: 'weak', Lost: 'lost' } as const;
const PERMISSIONS = {
  Allowed: 'granted',
  Denied: 'denied',
  Approximate: 'approximate',
  'Switched off': 'switched-off',
} as const;

export function LocationControls({ standIns }: { standIns: StandIns }): ReactElement {
  const { set, conditions } = standIns.location;
  const { course, recording, secondsPerKm, isStanding, signal, access } = useStore(conditions);
  const [error, setError] = useState<string>();

  function loadRecording(): void {
    setError(undefined);
    pickRecording().then(
      (picked) => set({ recording: picked ?? recording }),
      (failure: Error) => setError(failure.message),
    );
  }

  return (
    <Section icon={MapPin} title="Location">
      <Card>
        <ChoiceRow
          label="Course"
          choices={COURSE_CHOICES}
          value={recording ? undefined : course}
          onChange={(chosen) => set({ course: chosen, recording: null })}
        />
        <Row
          label="Load a recording"
          description="Plays from Go at its own pace. A pause in it plays as a gap in the signal, with the clock running."
          value={recording?.name}
          onPress={loadRecording}
        />
        <ChoiceRow
          label="Minutes a kilometre"
          choices={PACES}
          value={secondsPerKm}
          onChange={(chosen) => set({ secondsPerKm: chosen })}
        />
        <SwitchRow
          label="Stand still"
          value={isStanding}
          onChange={(isOn) => set({ isStanding: isOn })}
        />
        <ChoiceRow
          label="Signal"
          choices={SIGNALS}
          value={signal}
          onChange={(chosen) => set({ signal: chosen })}
        />
        <ChoiceRow
          label="Location permission"
          choices={PERMISSIONS}
          value={access}
          onChange={(chosen) => set({ access: chosen })}
        />
      </Card>
      {error !== undefined && (
        <Notice tone="danger" title="That file did not load" message={error} />
      )}
    </Section>
  );
}

async function pickRecording(): Promise<RecordingFile | null> {
  const { assets } = await getDocumentAsync({ type: 'application/json' });
  const file = assets?.[0];
  if (!file) return null;

  const response = await fetch(file.uri);
  return { ...parseRecordingFile(await response.text()), name: file.name };
}
