import { explainUncounted, formatDistance } from '@kilopaw/rules';
import Car from 'lucide-react-native/icons/car';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useUnits } from '@/features/account/hooks/use-account';
import type { RunView } from '@/features/account/store/account-view';

import { useRecorderState } from '../hooks/use-recorder';

type SummaryNoticesProps = { run: RunView; isAwaitingWatch: boolean };

export function SummaryNotices({ run, isAwaitingWatch }: SummaryNoticesProps): ReactElement {
  const units = useUnits();
  const isStorageFailing = useRecorderState((state) => state.isStorageFailing);
  const { uncountedReason, rideMeters = 0 } = run;

  return (
    <>
      {isStorageFailing && (
        <Notice
          tone="danger"
          title="Storage is full or failing"
          message="Press Done, and keep Kilopaw open until this run has synced."
        />
      )}
      {isAwaitingWatch && (
        <Notice
          icon={Watch}
          title="Your watch’s recording is on its way"
          message="These are the phone’s figures. The recording that went further will count."
        />
      )}
      {uncountedReason && !isAwaitingWatch && (
        <Notice title="Saved, but not counted" message={explainUncounted(uncountedReason, units)} />
      )}
      {rideMeters > 0 && (
        <Notice
          icon={Car}
          title="A ride was left out"
          message={`${formatDistance(rideMeters, units)} looked like a vehicle, not a run.`}
        />
      )}
    </>
  );
}
