import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useDevice } from '@/hooks/use-services';

import { useHealthImport, useImportState } from '../hooks/use-health-import';

/** The setting follows the account to a new phone, but the permission does not. */
export function ImportAccessOffer(): ReactElement | null {
  const { health } = useDevice();
  const healthImport = useHealthImport();
  const isOffered = useImportState(
    ({ problem, log }) => problem === 'not-granted' && !log.isAccessOfferDismissed,
  );
  if (!isOffered) return null;

  return (
    <Notice
      icon={HeartPulse}
      title="Keep importing on this phone?"
      message={`Runs from your other apps count again once Kilopaw may read ${health.name}.`}
    >
      <Button compact label="Allow access" onPress={healthImport.turnOn} />
      <Button compact variant="quiet" label="Not now" onPress={healthImport.dismissAccessOffer} />
    </Notice>
  );
}
