import { format } from 'date-fns/format';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { useAccount } from '@/features/account/hooks/use-account';
import { HealthImportSection } from '@/features/health-import/components/health-import-section';
import { RecordingSettings } from '@/features/recording/components/recording-settings';
import { WatchSection } from '@/features/watch/components/watch-section';

import { BeltCard } from '../components/belt-card';
import { DataSection } from '../components/data-section';
import { DeleteAccountRow } from '../components/delete-account-row';
import { DisplaySection } from '../components/display-section';
import { PetsSection } from '../components/pets-section';
import { SignOutRow } from '../components/sign-out-row';

export function ProfileScreen(): ReactElement {
  const { user } = useAccount();

  return (
    <Screen>
      <ScreenHeader
        title="Profile"
        subtitle={`In good company since ${format(user.createdAt, 'MMMM yyyy')}`}
      />
      <BeltCard />
      <PetsSection />
      <DisplaySection />
      <RecordingSettings />
      <HealthImportSection />
      <WatchSection />
      <DataSection />
      <Section icon={UserRound} title="Account">
        <Card>
          <SignOutRow />
          <DeleteAccountRow />
        </Card>
      </Section>
    </Screen>
  );
}
