import { useMutation } from '@tanstack/react-query';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import type { Clock } from '@/device/clock/types';
import { useAccount } from '@/features/account/hooks/use-account';
import { formatRunStart } from '@/features/runs/utils/format-run-start';
import { useDevice } from '@/hooks/use-services';

import { useHealthImport, useImportState } from '../hooks/use-health-import';
import { useLeftOutWorkouts } from '../hooks/use-left-out-workouts';
import { ImportProblemNotice } from './import-problem-notice';
import { LeftOutRow } from './left-out-row';

export function HealthImportSection(): ReactElement {
  const { health } = useDevice();
  const healthImport = useHealthImport();
  const isOn = useAccount().user.healthImport;
  const problem = useImportState((state) => state.problem);
  const leftOut = useLeftOutWorkouts();
  const turnOn = useMutation({ mutationFn: healthImport.turnOn });
  const isAsking = turnOn.isPending && !isOn;

  return (
    <Section icon={HeartPulse} title="Health import">
      <Card>
        <SwitchRow
          label="Import runs"
          description={
            isAsking ? `Waiting for ${health.name}…` : `From other apps, through ${health.name}.`
          }
          value={isOn}
          disabled={isAsking}
          onChange={(shouldImport) => (shouldImport ? turnOn.mutate() : healthImport.turnOff())}
        />
        {isOn && <LastCheckRow />}
        {isOn && leftOut.length > 0 && <LeftOutRow workouts={leftOut} />}
      </Card>
      {problem && <ImportProblemNotice key={problem} problem={problem} />}
    </Section>
  );
}

function LastCheckRow(): ReactElement {
  const { clock } = useDevice();
  const healthImport = useHealthImport();
  const isChecking = useImportState((state) => state.isChecking);
  const checkedAt = useImportState((state) => state.log.checkedAt);

  return (
    <Row
      label="Last checked"
      description={
        checkedAt === undefined ? 'Not yet on this phone' : formatMoment(checkedAt, clock)
      }
      right={
        <Button
          compact
          variant="secondary"
          label="Check now"
          loading={isChecking}
          onPress={healthImport.check}
        />
      }
    />
  );
}

function formatMoment(at: number, clock: Clock): string {
  return formatRunStart({
    startedAt: new Date(at).toISOString(),
    utcOffsetMinutes: clock.utcOffsetMinutes(at),
  });
}
