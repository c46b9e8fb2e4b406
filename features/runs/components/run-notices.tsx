import { explainUncounted, formatDistance } from '@kilopaw/rules';
import Car from 'lucide-react-native/icons/car';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useUnits } from '@/features/account/hooks/use-account';
import type { RunView } from '@/features/account/store/account-view';
import { useSync } from '@/features/sync/hooks/use-sync';

const REFUSAL_ADVICE =
  'The server would not take this run. Retry later, or delete the run if it is wrong.';

// Each renders nothing for a run that it does not apply to.

export function UncountedNotice({ run }: { run: RunView }): ReactElement | null {
  const units = useUnits();
  if (!run.uncountedReason) return null;
  return (
    <Notice title="Saved, but not counted" message={explainUncounted(run.uncountedReason, units)} />
  );
}

export function RideNotice({ run }: { run: RunView }): ReactElement | null {
  const units = useUnits();
  if (!run.rideMeters) return null;
  return (
    <Notice
      icon={Car}
      title="A ride was left out"
      message={`${formatDistance(run.rideMeters, units)} looked like a vehicle, not a run.`}
    />
  );
}

export function SyncFailureNotice({ run }: { run: RunView }): ReactElement | null {
  const sync = useSync();
  if (!run.failure) return null;
  return (
    <Notice
      tone="danger"
      title="Kept on this phone, but not synced"
      message={`${REFUSAL_ADVICE}\n\nThe server said: “${run.failure}”`}
    >
      <Button
        compact
        variant="secondary"
        label="Retry"
        onPress={() => void sync.retryRun(run.id)}
      />
    </Notice>
  );
}
