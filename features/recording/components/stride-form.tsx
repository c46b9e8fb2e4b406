import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { NotSavedNotice } from '@/features/sync/components/not-saved-notice';
import { useUpdateSettings } from '@/features/sync/hooks/use-update-settings';

import type { StrideInput } from '../utils/stride-input';

export type StrideFormProps = {
  label: string;
  unit: string;
  hint: string;
  initialText?: string;
  read: (text: string) => StrideInput;
  onSaved: () => void;
};

/** One number, from which the stride of future runs is set. */
export function StrideForm({
  label,
  unit,
  hint,
  initialText = '',
  read,
  onSaved,
}: StrideFormProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const save = useUpdateSettings();

  function change(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  function submit(): void {
    const input = read(text);
    if ('error' in input) setError(input.error);
    else save.mutate({ strideMeters: input.strideMeters }, { onSuccess: onSaved });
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
