import { lookOf } from '@kilopaw/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RefreshControl, SectionList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Space } from '@/constants/theme';
import { useAccount, useActivePet } from '@/features/account/hooks/use-account';
import { PetPortrait } from '@/features/pet/components/pet-portrait';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

import { MonthHeading } from '../components/month-heading';
import { RunRow } from '../components/run-row';
import { RunsOverview } from '../components/runs-overview';
import { runMonths } from '../utils/run-months';

const MOUNTED_SCREENFULS = 9;
const PORTRAIT_POINTS = 168;

export function RunsScreen({ onRefresh }: { onRefresh: () => Promise<void> }): ReactElement {
  const { runs, user } = useAccount();
  const pullToRefresh = usePullToRefresh(onRefresh);

  return (
    <Screen scroll={false}>
      <SectionList
        testID="run-list"
        sections={runMonths(runs)}
        keyExtractor={(run) => run.id}
        renderSectionHeader={({ section }) => <MonthHeading month={section} units={user.units} />}
        renderItem={({ item, index, section }) => (
          <RunRow
            run={item}
            units={user.units}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          />
        )}
        ListHeaderComponent={RunsOverview}
        ListEmptyComponent={NoRuns}
        refreshControl={<RefreshControl {...pullToRefresh} />}
        stickySectionHeadersEnabled={false}
        windowSize={MOUNTED_SCREENFULS}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

function NoRuns(): ReactElement {
  const navigation = useNavigation();
  const { ownedItems } = useAccount();
  const pet = useActivePet();

  return (
    <EmptyState
      picture={<PetPortrait look={lookOf(pet, ownedItems)} size={PORTRAIT_POINTS} />}
      title="No runs yet."
      message={`${pet.name} is ready when you are.`}
    >
      <Button label="Go for a run" onPress={() => navigation.navigate('PreRun')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: Space.gutter },
});
