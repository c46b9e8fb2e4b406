import {
  distanceFigure,
  FORM_METERS,
  FORM_NAMES,
  formatCountOf,
  formatDistanceLeft,
  formatRunDate,
  lookOf,
  type Pet,
  type Run,
} from '@kilopaw/rules';
import { format } from 'date-fns/format';
import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Space } from '@/constants/theme';
import { useAccount } from '@/features/account/hooks/use-account';
import { CoatTag } from '@/features/pet/components/coat-tag';
import { PetPortrait } from '@/features/pet/components/pet-portrait';

import { storyOf } from '../utils/pet-story';

const PORTRAIT_POINTS = 104;

type PetStoryProps = { pet: Pet; onOpenRun: (runId: string) => void };

export function PetStory({ pet, onOpenRun }: PetStoryProps): ReactElement {
  const { user, runs, ownedItems } = useAccount();
  const { runCount, firstRun, forms } = storyOf(pet, runs);

  return (
    <>
      <View style={styles.portrait}>
        <PetPortrait look={lookOf(pet, ownedItems)} size={PORTRAIT_POINTS} />
        <View style={styles.facts}>
          <CoatTag coat={pet.coat} />
          <Figure
            label={`Together, in ${formatCountOf(runCount, 'run')}`}
            value={distanceFigure(pet.meters, user.units)}
            unit={user.units}
          />
        </View>
      </View>
      <Card>
        <Row
          left={<Icon icon={Heart} color="accent" />}
          label="Adopted"
          description={format(pet.adoptedAt, 'd MMM yyyy')}
        />
        <Chapter
          icon={Footprints}
          label="First run"
          run={firstRun}
          hasHappened={firstRun !== undefined}
          wayAhead="Whenever you are ready"
          onOpenRun={onOpenRun}
        />
        {forms.map(({ form, isReached, run }) => (
          <Chapter
            key={form}
            icon={Sparkles}
            label={`${isReached ? 'Became' : 'Becomes'} a ${FORM_NAMES[form].toLowerCase()}`}
            run={run}
            hasHappened={isReached}
            wayAhead={`In ${formatDistanceLeft(FORM_METERS[form] - pet.meters, user.units)}`}
            onOpenRun={onOpenRun}
          />
        ))}
      </Card>
    </>
  );
}

type ChapterProps = Pick<PetStoryProps, 'onOpenRun'> & {
  icon: LucideIcon;
  label: string;
  run: Run | undefined;
  hasHappened: boolean;
  wayAhead: string;
};

function Chapter({
  icon,
  label,
  run,
  hasHappened,
  wayAhead,
  onOpenRun,
}: ChapterProps): ReactElement {
  if (!hasHappened) {
    return (
      <Row
        disabled
        left={<Icon icon={icon} color="faint" />}
        label={label}
        description={wayAhead}
      />
    );
  }
  return (
    <Row
      left={<Icon icon={icon} color="accent" />}
      label={label}
      description={run && formatRunDate(run)}
      onPress={run && (() => onOpenRun(run.id))}
    />
  );
}

const styles = StyleSheet.create({
  portrait: { flexDirection: 'row', alignItems: 'center', gap: Space.lg },
  facts: { flex: 1, alignItems: 'flex-start', gap: Space.sm },
});
