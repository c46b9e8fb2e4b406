import type { Gains } from '@kilopaw/rules';
import type { ReactElement } from 'react';

import { useUnits } from '@/features/account/hooks/use-account';
import type { RunView } from '@/features/account/store/account-view';
import { NewBadges } from '@/features/badges/components/new-badges';
import { NewForms } from '@/features/runs/components/new-forms';
import { RunFigures } from '@/features/runs/components/run-figures';
import { RunRewards } from '@/features/runs/components/run-rewards';
import { RunRoute } from '@/features/runs/components/run-route';
import { RunSplits } from '@/features/runs/components/run-splits';

import { StrideCalibration } from './stride-calibration';

export function RunSummary({ run, gains }: { run: RunView; gains: Gains }): ReactElement {
  const units = useUnits();
  const { steps = 0 } = run;

  return (
    <>
      <NewForms gains={gains} />
      <RunFigures run={run} units={units} />
      {run.counted && <RunRewards runs={[run]} gains={gains} />}
      <NewBadges codes={gains.newBadges} />
      <RunRoute run={run} />
      <RunSplits run={run} />
      {run.mode === 'indoor' && steps > 0 && <StrideCalibration steps={steps} />}
    </>
  );
}
