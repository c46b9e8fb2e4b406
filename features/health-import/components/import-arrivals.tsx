import { formatCountOf, lookOf, type Gains } from '@kilopaw/rules';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Size, Space } from '@/constants/theme';
import { useAccount, useUnits } from '@/features/account/hooks/use-account';
import { NewBadges } from '@/features/badges/components/new-badges';
import { FormChange } from '@/features/pet/components/form-change';
import { GrowthBar } from '@/features/pet/components/growth-bar';
import { useAnnouncement } from '@/hooks/use-announcement';

import { useArrivalNews } from '../hooks/use-arrival-news';
import { useHealthImport } from '../hooks/use-health-import';
import { arrivalHeadline } from '../store/arrival-words';
import type { ArrivalNews } from '../store/arrivals';
import { GainTags } from './gain-tags';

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
              <View style={styles.headline}>
                <Text variant="bodyStrong" style={styles.words}>
                  {headline}
                </Text>
                <Icon icon={ChevronRight} size={Size.iconSmall} color="textMuted" />
              </View>
              <GainTags gains={gains} />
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
      <GainTags gains={gains} />
      {gains.gemsMadeUp > 0 && (
        <Text variant="caption" color="textMuted">
          {formatCountOf(gains.gemsMadeUp, 'gem')} made up for gems already spent.
        </Text>
      )}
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
  news: { flex: 1, gap: Space.sm, paddingHorizontal: Space.lg, paddingVertical: Space.md },
  headline: { flexDirection: 'row', alignItems: 'center', gap: Space.xs },
  words: { flexShrink: 1 },
});
