import { lookOf, type Gains } from '@kilopaw/rules';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useAccount } from '@/features/account/hooks/use-account';
import type { RunView } from '@/features/account/store/account-view';
import { NewBadges } from '@/features/badges/components/new-badges';
import { FormChange } from '@/features/pet/components/form-change';
import { RouteLine } from '@/features/runs/components/route-line';
import { RunFigures } from '@/features/runs/components/run-figures';
import { Splits } from '@/features/runs/components/splits';
import { useSync } from '@/features/sync/hooks/use-sync';

import { RunRewards } from './run-rewards';
import { StrideCalibration } from './stride-calibration';

const ROUTE_POINTS = 220;

export function RunSummary({ run, gains }: { run: RunView; gains: Gains }): ReactElement {
  const { user, ownedItems } = useAccount();
  const sync = useSync();
  const { data: route } = useQuery({
    queryKey: ['route', run.id, run.meters],
    queryFn: () => sync.loadRoute(run.id),
    enabled: run.hasRoute,
  });
  const grown = gains.pets.find(({ before, after }) => after.form > before.form);
  const { steps = 0 } = run;

  return (
    <>
      {grown && (
        <FormChange
          name={grown.after.name}
          look={lookOf(grown.after, ownedItems)}
          fromForm={grown.before.form}
        />
      )}
      <RunFigures run={run} units={user.units} />
      {run.counted && <RunRewards run={run} gains={gains} />}
      <NewBadges codes={gains.newBadges} />
      {route && <RouteLine route={route} height={ROUTE_POINTS} />}
      <Splits run={run} route={route} units={user.units} />
      {run.mode === 'indoor' && steps > 0 && <StrideCalibration steps={steps} />}
    </>
  );
}
