import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ScreenHeader } from '@/components/ui/screen-header';
import { Space } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import type { StandIns } from '../stand-ins';
import type { TimeFlow } from '../time-flow';
import { ClockControls } from './clock-controls';
import { HealthControls } from './health-controls';
import { LocationControls } from './location-controls';
import { PhoneControls } from './phone-controls';
import { SpeechControls } from './speech-controls';
import { StepsControls } from './steps-controls';
import { WatchLinkControls } from './watch-link-controls';

export type DevPanelProps = { standIns: StandIns; timeFlow: TimeFlow };

export function DevPanel({ standIns, timeFlow }: DevPanelProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <ScreenHeader
        title="Dev controls"
        subtitle="The world around the phone. Reloading kills the app."
      />
      <ClockControls standIns={standIns} timeFlow={timeFlow} />
      <PhoneControls standIns={standIns} />
      <LocationControls standIns={standIns} />
      <StepsControls standIns={standIns} />
      <HealthControls standIns={standIns} />
      <WatchLinkControls standIns={standIns} />
      <SpeechControls standIns={standIns} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: Space.gutter, gap: Space.xl },
});
