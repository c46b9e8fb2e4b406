import { formatCountOf, inStartOrder } from '@kilopaw/rules';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { nameOfAndroidApp } from '@/device/health/source-names';
import type { Workout } from '@/device/health/types';
import { useAccountIfAny } from '@/features/account/hooks/use-account';

import type { StandIns } from '../stand-ins';
import { ChoiceRow } from './choice-row';

const APPS = {
  Garmin: 'com.garmin.android.apps.connectmobile',
  Strava: 'com.strava',
  Nike: 'com.nike.plusgps',
};
const CONDITIONS = {
  Working: 'working',
  Missing: 'missing',
  Outdated: 'outdated',
  Locked: 'locked',
  Throwing: 'throwing',
  Silent: 'silent',
} as const;

export function HealthControls({ standIns }: { standIns: StandIns }): ReactElement {
  const { health } = standIns;
  const { condition, hidesAnswer, willAllow } = useStore(health.store);

  return (
    <Section icon={HeartPulse} title="Health store">
      <WorkoutControls standIns={standIns} />
      <Card>
        <ChoiceRow
          label="Store"
          choices={CONDITIONS}
          value={condition}
          onChange={(chosen) => health.set({ condition: chosen })}
        />
        <SwitchRow
          label="Allow health access when asked"
          description="A change also takes back the last answer, as on a new phone."
          value={willAllow}
          onChange={(chosen) => health.set({ willAllow: chosen, access: 'unasked' })}
        />
        <SwitchRow
          label="Hide the answer, as iOS does"
          value={hidesAnswer}
          onChange={(chosen) => health.set({ hidesAnswer: chosen })}
        />
      </Card>
    </Section>
  );
}

function WorkoutControls({ standIns }: { standIns: StandIns }): ReactElement {
  const { clock, health, lifecycle } = standIns;
  const [sourceId, setSourceId] = useState(APPS.Garmin);
  const workouts = useStore(health.store, (memory) => memory.workouts);
  const runs = useAccountIfAny()?.runs ?? [];
  const lastWorkout = workouts.at(-1);
  const lastOwnRun = inStartOrder(runs).findLast((run) => run.source !== 'import');

  // The runner was in the other app meanwhile, and comes back to Kilopaw.
  function add(workout: Partial<Workout>): void {
    lifecycle.setForeground(false);
    health.addWorkout({ ...workout, sourceId, sourceName: nameOfAndroidApp(sourceId) });
    lifecycle.setForeground(true);
  }

  function addAfterAnHour(workout: Partial<Workout>): void {
    clock.advance(millisecondsInHour);
    add(workout);
  }

  const actions: Record<string, () => void> = {
    '10K': () => addAfterAnHour({}),
    'Treadmill 5K': () => addAfterAnHour({ meters: 5000, isIndoor: true }),
    'Typed in': () => addAfterAnHour({ isTypedIn: true }),
  };
  if (lastWorkout) {
    const { startedAt, endedAt, meters, isTypedIn } = lastWorkout;
    actions['Duplicate of the last'] = () => add({ startedAt, endedAt, meters, isTypedIn });
  }
  if (lastOwnRun) {
    actions['Overlap my last run'] = () =>
      add({
        startedAt: Date.parse(lastOwnRun.startedAt) - millisecondsInMinute,
        endedAt: Date.parse(lastOwnRun.endedAt),
        meters: lastOwnRun.meters,
      });
  }

  return (
    <Card>
      <Row
        label={`Holds ${formatCountOf(workouts.length, 'workout')}`}
        description="Turn on import in Profile. A new workout moves the clock on an hour."
      />
      <ChoiceRow label="From" choices={APPS} value={sourceId} onChange={setSourceId} />
      <ChoiceRow
        label="Add workout"
        choices={actions}
        value={undefined}
        onChange={(action) => action()}
      />
    </Card>
  );
}
