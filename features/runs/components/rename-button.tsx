import { runTitle, runTitleSchema, type Run } from '@kilopaw/rules';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { NotSavedNotice } from '@/features/sync/components/not-saved-notice';

import { useEditRun } from '../hooks/use-edit-run';

export function RenameButton({ run }: { run: Run }): ReactElement {
  const edit = useEditRun(run.id);
  const [isOpen, setIsOpen] = useState(false);
  // Kept outside the sheet, so that closing it by accident loses nothing typed.
  const [draft, setDraft] = useState<string>();
  const text = draft ?? run.title ?? '';
  const title = runTitleSchema.safeParse(text);
  const defaultTitle = runTitle({ ...run, title: undefined });

  function finish(): void {
    setIsOpen(false);
    setDraft(undefined);
  }

  function save(): void {
    if (title.success) edit.mutate({ title: title.data }, { onSuccess: finish });
  }

  return (
    <>
      <IconButton icon={Pencil} label="Rename" onPress={() => setIsOpen(true)} />
      <BottomSheet visible={isOpen} title="Rename this run" onClose={() => setIsOpen(false)}>
        <TextField
          autoFocus
          label="Title"
          placeholder={defaultTitle}
          hint={`Leave it empty for “${defaultTitle}”.`}
          error={title.error?.issues[0]?.message}
          returnKeyType="done"
          value={text}
          onChangeText={setDraft}
          onSubmitEditing={save}
        />
        {edit.isError && <NotSavedNotice />}
        <Button label="Save" loading={edit.isPending} onPress={save} />
      </BottomSheet>
    </>
  );
}
