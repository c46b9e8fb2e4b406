import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';

import { useRecorder } from '../hooks/use-recorder';

const WARNING = 'It is deleted for good, with anything that it earned.';
const WATCH_WARNING = 'Your watch’s recording of it is discarded too.';

export function DiscardButton({ hadWatch }: { hadWatch: boolean }): ReactElement {
  const recorder = useRecorder();
  const [isAsking, setIsAsking] = useState(false);

  function discard(): void {
    setIsAsking(false);
    void recorder.discard();
  }

  return (
    <>
      <Button variant="secondary" label="Discard" onPress={() => setIsAsking(true)} />
      <ConfirmSheet
        destructive
        visible={isAsking}
        title="Discard this run?"
        message={hadWatch ? `${WARNING} ${WATCH_WARNING}` : WARNING}
        confirmLabel="Discard run"
        cancelLabel="Keep it"
        onConfirm={discard}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
