import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

/** Without it, an error in a screen would end the process and the recording with it. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen footer={<Button label="Retry" onPress={resetErrorBoundary} />}>
      <EmptyState
        icon={CircleAlert}
        title="This screen tripped"
        message="Your runs are safe, and a run in progress is still recording."
      />
    </Screen>
  );
}
