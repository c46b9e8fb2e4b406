import { formatCountOf } from '@kilopaw/rules';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/theme';
import { useUnits } from '@/features/account/hooks/use-account';
import { NewBadges } from '@/features/badges/components/new-badges';
import { NewForms } from '@/features/runs/components/new-forms';
import { RunRewards } from '@/features/runs/components/run-rewards';
import { useAnnouncement } from '@/hooks/use-announcement';

import { useArrivalNews } from '../hooks/use-arrival-news';
import { useHealthImport } from '../hooks/use-health-import';
import { arrivalHeadline, milestonesIn } from '../utils/arrival-words';
import type { ArrivalNews } from '../utils/arrivals';

export function ImportArrivals(): ReactElement | null {
  const news = useArrivalNews();
  return news && <ArrivalCard {...news} />;
}

// The sheet opens only on a tap, so that an import never gets in the way of Start run.
function ArrivalCard({ runs, gains }: ArrivalNews): ReactElement {
  const { dismissArrivals } = useHealthImport();
  const [isOpen, setIsOpen] = useState(false);
  const headline = arrivalHeadline(runs, useUnits());
  const highlights = [`+${formatCountOf(gains.gems, 'gem')}`, ...milestonesIn(gains)];
  useAnnouncement(headline);

  return (
    <>
      <Card>
        <View style={styles.card}>
          <TouchableRipple role="button" onPress={() => setIsOpen(true)} style={styles.news}>
            <>
              <Text variant="label">{headline}</Text>
              <Text variant="caption" color="accent">
                {highlights.join(' · ')}
              </Text>
            </>
          </TouchableRipple>
          <IconButton icon={X} label="Dismiss imported runs" onPress={dismissArrivals} />
        </View>
      </Card>
      <BottomSheet visible={isOpen} title={headline} onClose={dismissArrivals}>
        <NewForms gains={gains} />
        <RunRewards runs={runs} gains={gains} />
        <NewBadges codes={gains.newBadges} />
        <Button label="Done" onPress={dismissArrivals} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: Space.sm },
  news: { flex: 1, gap: Space.xxs, padding: Space.md },
});
