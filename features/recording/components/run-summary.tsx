import { lookOf, type Gains } from '@kilopaw/rules';
import type { ReactElement } from 'react';

import { useAccount } from '@/features/account/hooks/use-account';
import type { RunView } from '@/features/account/store/account-view';
import { NewBadges } from '@/features/badges/components/new-badges';
import { FormChange } from '@/features/pet/components/form-change';
import { RunFigures } from '@/features/runs/components/run-figures';
import { RunRoute, RunSplits } from '@/features/runs/components/run-route';

import { RunRewards } from './run-rewards';
import { StrideCalibration } from './stride-calibration';

export function RunSummary({ run, gains }: { run: RunView; gains: Gains }): ReactElement {
  const { user, ownedItems } = useAccount();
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
      <RunRoute run={run} />
      <RunSplits run={run} />
      {run.mode === 'indoor' && steps > 0 && <StrideCalibration steps={steps} />}
    </>
  );
}
