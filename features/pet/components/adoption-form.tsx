import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TextField } from '@/components/ui/text-field';
import { useSignOut } from '@/features/auth/hooks/use-sign-out';
import { useSyncStatus } from '@/features/sync/hooks/use-sync-status';

import type { Adoption } from '../hooks/use-adoption';
import { useCycles } from '../hooks/use-cycles';
import { IDLE_CYCLES_PER_SECOND } from '../sprite/sheet-layout';
import { Basket, BASKET_DESCRIPTION } from './basket';
import { CoatOdds } from './coat-odds';
import { Stage } from './stage';

const STAGE_SHARE_OF_HEIGHT = 0.26;

type AdoptionFormProps = { adoption: Adoption; onBack: () => void };

export function AdoptionForm({ adoption, onBack }: AdoptionFormProps): ReactElement {
  const { height } = useWindowDimensions();
  const peeks = useCycles(IDLE_CYCLES_PER_SECOND);

  return (
    <Screen
      footer={<Button label="Adopt" loading={adoption.isAdopting} onPress={adoption.adopt} />}
    >
      {adoption.isFirstPet ? (
        <FirstPetHeader />
      ) : (
        <ScreenHeader
          title="Adopt another cub"
          subtitle="Your next runs go to the new cub."
          onBack={onBack}
        />
      )}
      {/* First, so that the keyboard cannot cover it on a small phone. */}
      <TextField
        label="Name"
        placeholder="What will you call your cub?"
        value={adoption.name}
        error={adoption.nameError}
        readOnly={adoption.isAdopting}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={adoption.setName}
      />
      <Obstacle failure={adoption.failure} />
      <Stage label={BASKET_DESCRIPTION} maxHeight={height * STAGE_SHARE_OF_HEIGHT}>
        <Basket motion="peek" cycles={peeks} />
      </Stage>
      <CoatOdds />
    </Screen>
  );
}

function FirstPetHeader(): ReactElement {
  const signOut = useSignOut();

  return (
    <>
      <ScreenHeader
        title="Adopt a cub"
        subtitle="It grows as you run."
        right={
          <Button
            label="Sign out"
            variant="quiet"
            compact
            loading={signOut.isPending}
            onPress={signOut.start}
          />
        }
      />
      {signOut.failure !== undefined && <Notice tone="danger" message={signOut.failure} />}
    </>
  );
}

function Obstacle({ failure }: { failure: Error | null }): ReactElement | null {
  const { isOffline } = useSyncStatus();

  if (isOffline) {
    return (
      <Notice
        tone="warning"
        icon={WifiOff}
        message="Adopting needs a connection. Your cub will wait for you."
      />
    );
  }
  return failure && <Notice tone="danger" message={failure.message} />;
}
