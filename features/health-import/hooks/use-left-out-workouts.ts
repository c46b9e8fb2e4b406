import { useAccount } from '@/features/account/hooks/use-account';
import { useDevice } from '@/hooks/use-services';

import { LOOK_BACK_MS } from '../store/import-log';
import { listLeftOut, type LeftOutWorkout } from '../utils/left-out';
import { useImportState } from './use-health-import';

export function useLeftOutWorkouts(): LeftOutWorkout[] {
  const { clock } = useDevice();
  const { runs, user } = useAccount();
  const skipped = useImportState((state) => state.skipped);
  const checkedAt = useImportState((state) => state.log.checkedAt);
  if (checkedAt === undefined) return [];

  return listLeftOut({ skipped, runs, units: user.units, clock }, checkedAt - LOOK_BACK_MS);
}
