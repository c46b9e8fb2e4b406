import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { NotSavedNotice } from '@/features/sync/components/not-saved-notice';
import { useSync } from '@/features/sync/hooks/use-sync';

import type { StrideInput } from '../utils/stride-input';

type StrideFormProps = {
  label: string;
  unit: string;
  hint: string;
  initialText?: string;
  read: (text: string) => StrideInput;
  onSaved: () => void;
};

/** One number, from which the stride of future runs is set. */
export function StrideForm(props: StrideFormProps): ReactElement {
  const { label, unit, hint, initialText = '', read, onSaved } = props;
  const sync = useSync();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const save = useMutation({
    mutationFn: (strideMeters: number) => sync.updateSettings({ strideMeters }),
    onSuccess: onSaved,
  });

  function change(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  function submit(): void {
    const input = read(text);
    if ('error' in input) setError(input.error);
    else save.mutate(input.strideMeters);
  }

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode="decimal"
        label={label}
        suffix={unit}
        hint={hint}
        error={error}
        value={text}
        onChangeText={change}
        onSubmitEditing={submit}
      />
      {save.isError && <NotSavedNotice />}
      <Button label="Save" loading={save.isPending} onPress={submit} />
    </>
  );
}
