import type { RoutePoint, Run } from '@kilopaw/rules';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useAccount } from '@/features/account/hooks/use-account';

import { useTrim } from '../hooks/use-trim';
import { consequencesOfTrimming } from '../utils/consequences';
import { ConsequenceList } from './consequence-list';
import { RouteLine } from './route-line';
import { TrimControls } from './trim-controls';

const PREVIEW_HEIGHT = 170;
const NO_ROUTE_MESSAGE = 'With no route, distance comes off at the run’s average pace.';

type TrimSheetProps = { run: Run; route: RoutePoint[] | undefined; onClose: () => void };

/** One sheet in two steps: choose the new end, then confirm what that changes. */
export function TrimSheet({ run, route, onClose }: TrimSheetProps): ReactElement {
  const account = useAccount();
  const trim = useTrim(run, route, onClose);
  const [consequences, setConsequences] = useState<string[]>();
  const { units } = account.user;

  if (consequences) {
    return (
      <ConfirmSheet
        visible
        destructive
        title="Trim this run?"
        message="The end that you cut off cannot be brought back."
        confirmLabel="Trim"
        loading={trim.save.isPending}
        error={trim.save.error?.message}
        onConfirm={trim.save.mutate}
        onClose={onClose}
      >
        <ConsequenceList sentences={consequences} />
      </ConfirmSheet>
    );
  }

  return (
    <ConfirmSheet
      visible
      title="Where did the run end?"
      message={route ? undefined : NO_ROUTE_MESSAGE}
      confirmLabel="End it here"
      onConfirm={() => setConsequences(consequencesOfTrimming(account, run.id, trim.preview))}
      onClose={onClose}
    >
      {route && (
        <RouteLine
          route={route}
          height={PREVIEW_HEIGHT}
          endsAt={Date.parse(trim.preview.endedAt)}
        />
      )}
      <TrimControls trim={trim} units={units} />
    </ConfirmSheet>
  );
}
