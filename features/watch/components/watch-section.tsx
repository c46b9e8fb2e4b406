import { useMutation } from '@tanstack/react-query';
import WatchIcon from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import type { WatchConnection } from '@/device/watch-link/types';
import { NotSavedNotice } from '@/features/sync/components/not-saved-notice';

import { useWatch } from '../hooks/use-watch';
import { hasWatchApp, type InboxProblem } from '../store/watch-state';

const CONNECTION_ROWS: Record<WatchConnection, { label: string; description: string }> = {
  unpaired: {
    label: 'No watch paired',
    description: 'With Kilopaw on your watch, your phone can stay at home.',
  },
  'not-installed': {
    label: 'Not on your watch yet',
    description: 'Install Kilopaw from the app store on your watch.',
  },
  installed: {
    label: 'Ready on your watch',
    description: 'Its runs come over whenever it is near this phone.',
  },
  reachable: {
    label: 'Connected',
    description: 'Start, pause and stop a run from your phone or your watch.',
  },
};

const PROBLEM_MESSAGES: Record<InboxProblem, string> = {
  newer: 'Your watch has a newer Kilopaw. Update this app to bring the run over.',
  malformed: 'It did not arrive in one piece. Open Kilopaw on your watch to send it again.',
  'not-stored': 'This phone could not save it. Free some space, then try again.',
};

export function WatchSection(): ReactElement {
  const watch = useWatch();
  const state = useStore(watch.store);
  const { connection, inboxProblem, joinsPhoneRuns } = state;
  const choose = useMutation({ mutationFn: watch.setJoinsPhoneRuns });

  return (
    <Section icon={WatchIcon} title="Watch">
      <Card>
        {connection ? (
          <Row {...CONNECTION_ROWS[connection]} />
        ) : (
          <Row label="Looking for a watch…" />
        )}
        {hasWatchApp(state) && (
          <SwitchRow
            label="Join phone runs"
            description="Adds heart rate. Turn it off if another app records on your watch."
            value={joinsPhoneRuns}
            onChange={choose.mutate}
          />
        )}
      </Card>
      {choose.isError && <NotSavedNotice />}
      {inboxProblem && (
        <Notice
          tone="warning"
          title="A run is waiting on your watch"
          message={PROBLEM_MESSAGES[inboxProblem]}
        >
          {inboxProblem === 'not-stored' && (
            <Button compact variant="secondary" label="Retry" onPress={watch.refresh} />
          )}
        </Notice>
      )}
    </Section>
  );
}
