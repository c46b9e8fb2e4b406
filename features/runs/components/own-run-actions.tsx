import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Size } from '@/constants/theme';
import type { RunView } from '@/features/account/store/account-view';

import { useRunRoute } from '../hooks/use-run-route';
import { useShareGpx } from '../hooks/use-share-gpx';
import { describeShareFailure } from '../utils/share-failure';
import { trimEnds } from '../utils/trim-ends';
import { DeleteSheet } from './delete-sheet';
import { TrimSheet } from './trim-sheet';

type OwnRunActionsProps = { run: RunView; onDelete: () => void };

/** What can be done with a run that the phone or the watch recorded. */
export function OwnRunActions({ run, onDelete }: OwnRunActionsProps): ReactElement {
  const [sheet, setSheet] = useState<'trim' | 'delete'>();
  const { data: route } = useRunRoute(run);
  const share = useShareGpx(run);
  const syncWait = run.syncState === 'synced' ? undefined : 'Once this run has synced';
  const routeWait = run.hasRoute && !route ? 'Once the route has loaded' : undefined;
  const trimWait = syncWait ?? routeWait;
  const close = (): void => setSheet(undefined);

  return (
    <>
      {share.error && (
        <Notice tone="danger" title="Not shared" message={describeShareFailure(share.error)} />
      )}
      <Card>
        {run.hasRoute && (
          <Row
            label="Share as GPX"
            description={syncWait}
            left={<Icon icon={Share} />}
            right={share.isPending ? <ActivityIndicator size={Size.iconSmall} /> : undefined}
            disabled={syncWait !== undefined || share.isPending}
            onPress={() => share.mutate()}
          />
        )}
        {trimEnds(run, route).length > 0 && (
          <Row
            label="Trim the end"
            description={trimWait}
            left={<Icon icon={Scissors} />}
            disabled={trimWait !== undefined}
            onPress={() => setSheet('trim')}
          />
        )}
        <Row
          label="Delete run"
          labelColor="danger"
          left={<Icon icon={Trash} color="danger" />}
          onPress={() => setSheet('delete')}
        />
      </Card>
      {sheet === 'trim' && <TrimSheet run={run} route={route} onClose={close} />}
      {sheet === 'delete' && <DeleteSheet runId={run.id} onDelete={onDelete} onClose={close} />}
    </>
  );
}
