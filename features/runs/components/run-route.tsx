import type { Run } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useHasElapsed } from '@/hooks/use-has-elapsed';

import { useRunRoute } from '../hooks/use-run-route';
import { RouteFrame } from './route-frame';
import { RouteLine } from './route-line';

const ROUTE_HEIGHT = 220;
const SLOW_AFTER_MS = 5000;

/** A run's route, loaded on demand. Nothing for a run that has none. */
export function RunRoute({ run }: { run: Run }): ReactElement | null {
  const { data: route, error, refetch } = useRunRoute(run);
  if (!run.hasRoute) return null;
  if (route) return <RouteLine route={route} height={ROUTE_HEIGHT} />;

  return (
    <RouteFrame height={ROUTE_HEIGHT}>
      {error ? (
        <EmptyState title="The route did not load" message={error.message}>
          <Button compact variant="secondary" label="Retry" onPress={() => void refetch()} />
        </EmptyState>
      ) : (
        <RouteLoading />
      )}
    </RouteFrame>
  );
}

function RouteLoading(): ReactElement {
  const isSlow = useHasElapsed(SLOW_AFTER_MS);
  const spinner = <ActivityIndicator aria-label="Loading the route" />;
  if (!isSlow) return spinner;

  return (
    <EmptyState
      picture={spinner}
      title="Still loading the route"
      message="The connection is slow. Wait here, or come back later."
    />
  );
}
