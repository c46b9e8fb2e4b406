import type { RunMode } from '@kilopaw/rules';
import Footprints from 'lucide-react-native/icons/footprints';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Watch from 'lucide-react-native/icons/watch';
import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

import { useRecorder } from '../hooks/use-recorder';
import { useSensorAccess } from '../hooks/use-sensor-access';
import type { LiveRun } from '../store/recorder-types';
import { AccessNotice } from './access-notice';
import { StorageNotice } from './storage-notice';

const WEAK_SENSOR_NOTICES = {
  outdoor: {
    icon: LocateOff,
    title: 'GPS is weak',
    message: 'Keep going. Distance catches up when the signal returns.',
  },
  indoor: {
    icon: Footprints,
    title: 'No steps are arriving',
    message: 'Keep the phone in a pocket, a hand or an armband.',
  },
};

export function LiveNotices({ live }: { live: LiveRun }): ReactElement {
  return (
    <>
      <StorageNotice advice="Recording goes on, but keep Kilopaw open until this run has synced." />
      {live.pausedBy === 'recovery' && (
        <Notice
          title="Your run is safe"
          message="Kilopaw was closed for a while, so the run is paused where it left off."
        />
      )}
      {live.sensor === 'blocked' && <BlockedSensorNotice mode={live.mode} />}
      {live.sensor === 'weak' && !live.pausedBy && (
        <Notice tone="warning" {...WEAK_SENSOR_NOTICES[live.mode]} />
      )}
      {live.sensor === 'off' && live.watch === 'out-of-reach' && (
        <Notice
          icon={Watch}
          title="Your watch is out of reach"
          message="It keeps recording, and sends the run when it is back."
        />
      )}
    </>
  );
}

function BlockedSensorNotice({ mode }: { mode: RunMode }): ReactElement {
  const recorder = useRecorder();
  const access = useSensorAccess(mode);

  useEffect(() => {
    if (access === 'granted') void recorder.restartSensor();
  }, [access, recorder]);

  if (access !== 'granted') return <AccessNotice mode={mode} access={access} />;
  return (
    <Notice tone="danger" title="Measuring has stopped" message="Your run so far is safe.">
      <Button compact label="Retry" onPress={() => void recorder.restartSensor()} />
    </Notice>
  );
}
