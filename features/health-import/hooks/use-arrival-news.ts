import { useAccount } from '@/features/account/hooks/use-account';

import { newsOf, type ArrivalNews } from '../utils/arrivals';
import { useImportState } from './use-health-import';

export function useArrivalNews(): ArrivalNews | null {
  const account = useAccount();
  const arrivals = useImportState((state) => state.log.arrivals);
  return arrivals ? newsOf(arrivals, account) : null;
}
