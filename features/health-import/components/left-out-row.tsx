import { formatCount, formatDistance, sourceTag } from '@kilopaw/rules';
import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useUnits } from '@/features/account/hooks/use-account';
import { formatRunStart } from '@/features/runs/utils/format-run-start';

import { LOOK_BACK_DAYS } from '../store/import-log';
import type { LeftOutWorkout } from '../utils/left-out';

const MOST_LISTED = 50;

export function LeftOutRow({ workouts }: { workouts: LeftOutWorkout[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const unlistedCount = workouts.length - MOST_LISTED;

  return (
    <>
      <Row
        label="Skipped workouts"
        value={formatCount(workouts.length)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} title="Skipped workouts" onClose={() => setIsOpen(false)}>
        <Text color="textMuted">From the last {LOOK_BACK_DAYS} days.</Text>
        <Card>
          {workouts.slice(0, MOST_LISTED).map((workout) => (
            <WorkoutRow key={workout.externalId} workout={workout} />
          ))}
        </Card>
        {unlistedCount > 0 && (
          <Text variant="caption" color="textMuted" align="center">
            And {formatCount(unlistedCount)} more before these.
          </Text>
        )}
      </BottomSheet>
    </>
  );
}

function WorkoutRow({ workout }: { workout: LeftOutWorkout }): ReactElement {
  const units = useUnits();
  return (
    <Row
      label={sourceTag(workout)}
      description={`${formatRunStart(workout)}\n${workout.why}`}
      value={workout.meters > 0 ? formatDistance(workout.meters, units) : undefined}
    />
  );
}
