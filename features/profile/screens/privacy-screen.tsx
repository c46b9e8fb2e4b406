import { useNavigation } from '@react-navigation/native';
import Hand from 'lucide-react-native/icons/hand';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

import { FROM_HEALTH, ON_THE_PHONE, ON_THE_SERVER, YOUR_SAY } from '../utils/privacy-facts';

const SECTIONS = [
  { icon: Server, title: 'On Kilopaw’s server', facts: ON_THE_SERVER },
  { icon: HeartPulse, title: 'Health data', facts: FROM_HEALTH },
  { icon: Smartphone, title: 'On this phone', facts: ON_THE_PHONE },
  { icon: Hand, title: 'Your say', facts: YOUR_SAY },
];

/** Needs no account: Welcome and Health Connect's permission sheet both link here. */
export function PrivacyScreen(): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen header={<ScreenHeader title="Privacy" onBack={navigation.goBack} />}>
      <Text>
        Kilopaw keeps what it needs to grow your pet and bring your runs to a new phone. It has no
        ads, analytics or trackers, and it shows your runs to nobody but you.
      </Text>
      {SECTIONS.map(({ icon, title, facts }) => (
        <Section key={title} icon={icon} title={title}>
          <Card>
            {facts.map((fact) => (
              <Row key={fact.label} {...fact} />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
