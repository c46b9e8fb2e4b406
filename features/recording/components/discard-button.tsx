import { sourceTag, type Run } from '@kilopaw/rules';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useAccount } from '@/features/account/hooks/use-account';

import { useRecorder } from '../hooks/use-recorder';
import type { FinishedRun } from '../store/recorder-types';

export function DiscardButton({ finished }: { finished: FinishedRun }): ReactElement {
  const recorder = useRecorder();
  const { runs } = useAccount();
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
        message={warningFor(finished, runs)}
        confirmLabel="Discard run"
        cancelLabel="Keep it"
        onConfirm={discard}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

function warningFor({ runId, hadWatch }: FinishedRun, runs: Run[]): string {
  const duplicate = runs.find((run) => run.duplicateOf === runId && !run.hidden);
  const sentences = ['It is deleted for good, with anything that it earned.'];
  if (hadWatch) sentences.push('Your watch’s recording of it is discarded too.');
  if (duplicate) sentences.push(`The ${sourceTag(duplicate)} recording counts in its place.`);
  return sentences.join(' ');
}
