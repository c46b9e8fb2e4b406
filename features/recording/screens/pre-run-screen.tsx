import type { RunMode } from '@kilopaw/rules';
import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { PillToggle, type PillOption } from '@/components/ui/pill-toggle';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Space } from '@/constants/theme';
import { useAccount } from '@/features/account/hooks/use-account';

import { AccessNotice } from '../components/access-notice';
import { Readiness } from '../components/readiness';
import { RunScene } from '../components/run-scene';
import { usePreRun } from '../hooks/use-pre-run';

const MODES: PillOption<RunMode>[] = [
  { value: 'outdoor', label: 'Outdoor', icon: Trees },
  { value: 'indoor', label: 'Indoor', icon: House },
];

export function PreRunScreen(): ReactElement {
  const navigation = useNavigation();
  const { activePet } = useAccount();
  const { mode, chooseMode, access, go, isStarting, hasFailed } = usePreRun();
  const otherMode = mode === 'outdoor' ? 'indoor' : 'outdoor';

  return (
    <Screen
      contentStyle={styles.content}
      header={
        <ScreenHeader
          title="New run"
          subtitle={activePet && `${activePet.name} is ready when you are.`}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <>
          <PillToggle label="Where you run" options={MODES} value={mode} onChange={chooseMode} />
          <Button label="Go" disabled={access !== 'granted'} loading={isStarting} onPress={go} />
        </>
      }
    >
      <RunScene petId={activePet?.id} mode={mode} secondsPerKm={null} />
      {access === 'granted' && <Readiness mode={mode} />}
      <AccessNotice mode={mode} access={access}>
        <Button
          compact
          variant="secondary"
          label={`Run ${otherMode}s`}
          onPress={() => chooseMode(otherMode)}
        />
      </AccessNotice>
      {hasFailed && (
        <Notice
          tone="danger"
          title="The run did not start"
          message="Your phone would not start its sensor. Press Go to try again."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: Space.md, paddingVertical: Space.sm },
});
