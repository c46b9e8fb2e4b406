import { format } from 'date-fns/format';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/card';
import { PillToggle } from '@/components/ui/pill-toggle';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';

import type { StandIns } from '../stand-ins';
import type { TimeFlow } from '../time-flow';

const SPEEDS = [0, 1, 10, 60, 600].map((speed) => ({ value: speed, label: `${speed}×` }));

export function PhoneControls({
  standIns,
  timeFlow,
}: {
  standIns: StandIns;
  timeFlow: TimeFlow;
}): ReactElement {
  const { network, lifecycle, storage } = standIns;
  const { speed, now } = useStore(timeFlow);
  const { isOffline } = useStore(network.store);
  const [isLocked, setIsLocked] = useState(!lifecycle.isForeground());
  const [isFull, setIsFull] = useState(storage.isFull());

  function lockScreen(locked: boolean): void {
    setIsLocked(locked);
    lifecycle.setForeground(!locked);
  }

  function fillStorage(full: boolean): void {
    setIsFull(full);
    storage.setFull(full);
  }

  return (
    <Section
      icon={Smartphone}
      title="Phone and clock"
      right={
        <Text variant="figureSmall" color="textMuted">
          {format(now, 'd MMM HH:mm:ss')}
        </Text>
      }
    >
      <PillToggle
        label="Clock speed"
        options={SPEEDS}
        value={speed}
        onChange={(value) => timeFlow.setState({ speed: value })}
      />
      <Card>
        <SwitchRow label="Offline" value={isOffline} onChange={network.setOffline} />
        <SwitchRow label="Screen locked" value={isLocked} onChange={lockScreen} />
        <SwitchRow label="Storage full" value={isFull} onChange={fillStorage} />
      </Card>
    </Section>
  );
}
