import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Size } from '@/constants/theme';
import { describeShareFailure } from '@/features/runs/utils/share-failure';

import { useExportAccount } from '../hooks/use-export-account';

export function DataSection(): ReactElement {
  const navigation = useNavigation();
  const { mutate: exportAccount, isPending, error } = useExportAccount();

  return (
    <Section icon={ShieldCheck} title="Your data">
      <Card>
        <Row
          label="Export everything"
          description={
            isPending ? 'Gathering your runs…' : 'A zip of your account, with each route as GPX.'
          }
          right={
            isPending ? (
              <ActivityIndicator size={Size.iconSmall} />
            ) : (
              <Icon icon={Download} size={Size.iconSmall} color="textMuted" />
            )
          }
          disabled={isPending}
          onPress={() => exportAccount()}
        />
        <Row
          label="Privacy"
          description="What is stored, and where."
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
      {error && (
        <Notice
          tone="danger"
          title="The export did not finish"
          message={describeShareFailure(error)}
        />
      )}
    </Section>
  );
}
