import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';

import type { StandIns } from '../stand-ins';

export function PhoneControls({ standIns }: { standIns: StandIns }): ReactElement {
  const { network, lifecycle, storage } = standIns;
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
    <Section icon={Smartphone} title="Phone">
      <Card>
        <SwitchRow label="Offline" value={isOffline} onChange={network.setOffline} />
        <SwitchRow label="Screen locked" value={isLocked} onChange={lockScreen} />
        <SwitchRow label="Storage full" value={isFull} onChange={fillStorage} />
      </Card>
    </Section>
  );
}
