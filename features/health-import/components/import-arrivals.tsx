import { lookOf, type Gains } from '@kilopaw/rules';
import X from 'lucide-react-native/icons/x';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/theme';
import { useAccount, useUnits } from '@/features/account/hooks/use-account';
import { NewBadges } from '@/features/badges/components/new-badges';
import { FormChange } from '@/features/pet/components/form-change';
import { GrowthBar } from '@/features/pet/components/growth-bar';
import { useAnnouncement } from '@/hooks/use-announcement';

import { useArrivalNews } from '../hooks/use-arrival-news';
import { useHealthImport } from '../hooks/use-health-import';
import { arrivalHeadline, describeGains, describeGems } from '../store/arrival-words';
import type { ArrivalNews } from '../store/arrivals';

export function ImportArrivals(): ReactElement | null {
  const news = useArrivalNews();
  return news && <ArrivalCard {...news} />;
}

// The sheet opens only on a tap, so that an import never gets in the way of Start run.
function ArrivalCard({ runs, gains }: ArrivalNews): ReactElement {
  const { dismissArrivals } = useHealthImport();
  const [isOpen, setIsOpen] = useState(false);
  const headline = arrivalHeadline(runs, useUnits());
  useAnnouncement(headline);

  return (
    <>
      <Card>
        <View style={styles.card}>
          <TouchableRipple role="button" onPress={() => setIsOpen(true)} style={styles.news}>
            <>
              <Text variant="bodyStrong">{headline}</Text>
              <Text variant="caption" color="textMuted">
                {describeGains(gains)}
              </Text>
              <Text variant="label" color="accent">
                Take a look
              </Text>
            </>
          </TouchableRipple>
          <IconButton icon={X} label="Dismiss imported runs" onPress={dismissArrivals} />
        </View>
      </Card>
      <BottomSheet visible={isOpen} title={headline} onClose={dismissArrivals}>
        <ArrivalGains gains={gains} />
        <Button label="Done" onPress={dismissArrivals} />
      </BottomSheet>
    </>
  );
}

function ArrivalGains({ gains }: { gains: Gains }): ReactElement {
  const { user, ownedItems } = useAccount();
  return (
    <>
      <Text color="textMuted">{describeGems(gains)}</Text>
      {gains.pets.map(({ before, after }) => (
        <Fragment key={after.id}>
          {after.form > before.form && (
            <FormChange name={after.name} look={lookOf(after, ownedItems)} fromForm={before.form} />
          )}
          <GrowthBar pet={after} from={before} units={user.units} />
        </Fragment>
      ))}
      <NewBadges codes={gains.newBadges} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: Space.md },
  news: { flex: 1, gap: Space.xxs, paddingHorizontal: Space.lg, paddingVertical: Space.md },
});
