import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import Clock from 'lucide-react-native/icons/clock';
import FastForward from 'lucide-react-native/icons/fast-forward';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { PillToggle } from '@/components/ui/pill-toggle';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useRunPhase } from '@/features/recording/hooks/use-run-phase';

import type { StandIns } from '../stand-ins';
import { TOP_SPEED, type TimeFlow } from '../time-flow';
import { ActionButtons } from './action-buttons';

const SPEEDS = [0, 1, 10, 60, TOP_SPEED].map((speed) => ({ value: speed, label: `${speed}×` }));
const MORNING = { hours: 9, minutes: 0, seconds: 0 };

type ClockControlsProps = { standIns: StandIns; timeFlow: TimeFlow };

export function ClockControls({ standIns, timeFlow }: ClockControlsProps): ReactElement {
  const { clock } = standIns;
  const { speed, now, isOnCourse } = useStore(timeFlow);
  const isLive = useRunPhase() === 'live';

  function skipFiveMinutes(): void {
    clock.advance(5 * millisecondsInMinute);
  }

  function skipToTomorrow(): void {
    const morning = set(addDays(clock.now(), 1), MORNING);
    clock.advance(morning.getTime() - clock.now());
  }

  const time = (
    <Text variant="figureSmall" color="textMuted">
      {format(now, 'd MMM HH:mm:ss')}
    </Text>
  );

  return (
    <Section icon={Clock} title="Clock" right={time}>
      <Card padded>
        <Text variant="caption">{describeNextStep(isLive, isOnCourse)}</Text>
        <Button
          compact
          icon={FastForward}
          label="Run to the finish"
          disabled={!isOnCourse}
          onPress={() => timeFlow.setState({ speed: TOP_SPEED })}
        />
        <ActionButtons
          actions={{
            'Skip 5 minutes': skipFiveMinutes,
            ...(!isLive && { 'Skip to tomorrow': skipToTomorrow }),
          }}
        />
        <PillToggle
          label="Clock speed"
          options={SPEEDS}
          value={speed}
          onChange={(value) => timeFlow.setState({ speed: value })}
        />
      </Card>
    </Section>
  );
}

function describeNextStep(isLive: boolean, isOnCourse: boolean): string {
  if (isOnCourse) return 'The runner is out on the course.';
  if (isLive) return 'Hold Stop in the app to end the run.';
  return 'Press Start run, then Go, and a runner sets off.';
}
