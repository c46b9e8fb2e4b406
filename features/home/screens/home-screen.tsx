import { canAdopt, FINAL_FORM, formatDistance, lookOf } from '@kilopaw/rules';
import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GemCount } from '@/components/pixel/gem-count';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/theme';
import { useAccount, useActivePet } from '@/features/account/hooks/use-account';
import { ImportAccessOffer } from '@/features/health-import/components/import-access-offer';
import { ImportArrivals } from '@/features/health-import/components/import-arrivals';
import { CoatTag } from '@/features/pet/components/coat-tag';
import { GrowthBar } from '@/features/pet/components/growth-bar';
import { PetScene } from '@/features/pet/scene/pet-scene';

import { useRefresh } from '../hooks/use-refresh';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { user, pets, runs, ownedItems } = useAccount();
  const pet = useActivePet();
  const refresh = useRefresh();
  const isGrowing = pet.meters > 0 && pet.form < FINAL_FORM;

  return (
    <Screen
      onRefresh={refresh}
      contentStyle={styles.content}
      footer={
        <Button label="Start run" icon={Play} onPress={() => navigation.navigate('PreRun')} />
      }
    >
      <View style={styles.group}>
        <ScreenHeader title={pet.name} right={<GemCount gems={user.gems} />} />
        <View style={styles.tags}>
          <CoatTag coat={pet.coat} />
          {isGrowing && <Tag label={`${formatDistance(pet.meters, user.units)} together`} />}
        </View>
      </View>
      <ImportAccessOffer />
      <ImportArrivals />
      <PetScene
        showWeather
        name={pet.name}
        look={lookOf(pet, ownedItems)}
        place="outdoor"
        secondsPerKm={null}
        style={styles.scene}
      />
      <View style={styles.group}>
        <GrowthBar pet={pet} units={user.units} />
        {runs.length === 0 && <Text color="textMuted">Your first run starts the bar.</Text>}
        {canAdopt(pets) && (
          <Text variant="caption" color="textMuted">
            Fully grown. You can adopt again in Profile.
          </Text>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: Space.lg },
  group: { gap: Space.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: Space.sm },
  scene: { flex: 1, minHeight: 160 },
});
