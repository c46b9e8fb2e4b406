import type { RunMode } from '@kilopaw/rules';
import Footprints from 'lucide-react-native/icons/footprints';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { useAccount } from '@/features/account/hooks/use-account';
import { useAnnouncement } from '@/hooks/use-announcement';

import { useGpsReady } from '../hooks/use-gps-ready';
import { strideFigure } from '../utils/stride-input';

const GPS_READY = 'GPS ready';

/** For a mode whose permission has been given. */
export function Readiness({ mode }: { mode: RunMode }): ReactElement {
  return <Card>{mode === 'outdoor' ? <GpsRow /> : <StepsRow />}</Card>;
}

function GpsRow(): ReactElement {
  const isReady = useGpsReady();
  useAnnouncement(isReady ? GPS_READY : undefined);

  return isReady ? (
    <Row
      left={<Icon icon={LocateFixed} color="success" />}
      label={GPS_READY}
      description="You can lock the screen as you run."
    />
  ) : (
    <Row
      left={<Icon icon={Locate} color="warning" />}
      label="Finding GPS…"
      description="It is quickest under open sky."
    />
  );
}

function StepsRow(): ReactElement {
  const { strideMeters } = useAccount().user;
  return (
    <Row
      left={<Icon icon={Footprints} color="success" />}
      label="Keep your phone on you"
      description={`Each step counts as ${strideFigure(strideMeters)} m.`}
    />
  );
}
