import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';

import { useRecorderState } from '../hooks/use-recorder';

/** Renders nothing while the run is being stored as it should. */
export function StorageNotice({ advice }: { advice: string }): ReactElement | null {
  const isStorageFailing = useRecorderState((state) => state.isStorageFailing);
  if (!isStorageFailing) return null;

  return <Notice tone="danger" title="Storage is full or failing" message={advice} />;
}
