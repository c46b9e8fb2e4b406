import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import type { RunView } from '@/features/account/store/account-view';
import { RideNotice, UncountedNotice } from '@/features/runs/components/run-notices';

import { StorageNotice } from './storage-notice';

type SummaryNoticesProps = { run: RunView; isAwaitingWatch: boolean };

export function SummaryNotices({ run, isAwaitingWatch }: SummaryNoticesProps): ReactElement {
  return (
    <>
      <StorageNotice advice="Press Done, and keep Kilopaw open until this run has synced." />
      {isAwaitingWatch && (
        <Notice
          icon={Watch}
          title="Your watch’s recording is on its way"
          message="These are the phone’s figures. The recording that went further will count."
        />
      )}
      {!isAwaitingWatch && <UncountedNotice run={run} />}
      <RideNotice run={run} />
    </>
  );
}
