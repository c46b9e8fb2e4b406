import type { RunMode } from '@kilopaw/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useDevice } from '@/hooks/use-services';

import type { SensorAccess } from '../store/run-sensors';
import { useRecorder } from './use-recorder';
import { useSensorAccess } from './use-sensor-access';

type PreRun = {
  mode: RunMode;
  chooseMode(mode: RunMode): void;
  access: SensorAccess;
  go(): void;
  isStarting: boolean;
  hasFailed: boolean;
};

export function usePreRun(): PreRun {
  const { haptics } = useDevice();
  const recorder = useRecorder();
  const [mode, setMode] = useState<RunMode>('outdoor');
  const access = useSensorAccess(mode);
  const start = useMutation({
    mutationFn: () => recorder.start(mode),
    onSuccess: () => haptics.play('control'),
  });

  return {
    mode,
    chooseMode(chosen) {
      start.reset();
      setMode(chosen);
    },
    access,
    go: () => start.mutate(),
    isStarting: start.isPending,
    hasFailed: start.isError,
  };
}
