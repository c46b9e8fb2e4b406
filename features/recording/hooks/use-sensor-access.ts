import type { RunMode } from '@kilopaw/rules';
import { useQuery } from '@tanstack/react-query';

import { useDevice } from '@/hooks/use-services';

import { sensorFor, type SensorAccess } from '../store/run-sensors';

// Android's quick settings switch location on without the app ever leaving the front.
const RECHECK_MS = 1000;

/** Asks once for a mode's permission, then follows what the runner does in Settings. */
export function useSensorAccess(mode: RunMode): SensorAccess {
  const sensor = sensorFor(useDevice(), mode);
  const { data, isError } = useQuery({
    queryKey: ['sensor-access', mode],
    queryFn({ client, queryKey }): Promise<SensorAccess> {
      const hasAsked = client.getQueryData(queryKey) !== undefined;
      return hasAsked ? sensor.access() : sensor.requestAccess();
    },
    refetchInterval: RECHECK_MS,
    gcTime: 0,
  });
  return data ?? (isError ? 'denied' : 'undetermined');
}
