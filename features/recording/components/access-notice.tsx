import type { RunMode } from '@kilopaw/rules';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useDevice } from '@/hooks/use-services';

import type { SensorAccess } from '../store/run-sensors';

type Explanation = { title: string; message: string };

const EXPLANATIONS: Record<RunMode, Partial<Record<SensorAccess, Explanation>>> = {
  outdoor: {
    denied: {
      title: 'Outdoor runs need your location',
      message: 'GPS measures how far you go. Kilopaw uses it only for the runs that you start.',
    },
    approximate: {
      title: 'Outdoor runs need your precise location',
      message: 'An approximate one is too vague to measure a run. Turn on precise location.',
    },
    'switched-off': {
      title: 'Location is switched off',
      message: 'GPS measures how far you go. Switch location on in your phone’s settings.',
    },
  },
  indoor: {
    denied: {
      title: 'Indoor runs need your steps',
      message: 'Steps measure how far you go on a treadmill. Allow motion or physical activity.',
    },
    unavailable: {
      title: 'This phone cannot count steps',
      message: 'It has no step sensor. A watch can still record your indoor runs.',
    },
  },
};

type AccessNoticeProps = {
  mode: RunMode;
  access: SensorAccess;
  /** Another way out than Settings. */
  children?: ReactNode;
};

/** Says why a mode cannot record. Renders nothing when it can. */
export function AccessNotice({ mode, access, children }: AccessNoticeProps): ReactElement | null {
  const { system } = useDevice();
  const explanation = EXPLANATIONS[mode][access];
  if (!explanation) return null;

  return (
    <Notice tone="warning" {...explanation}>
      {access !== 'unavailable' && (
        <Button compact label="Open Settings" onPress={() => void system.openSettings()} />
      )}
      {children}
    </Notice>
  );
}
