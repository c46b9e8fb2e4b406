import { formatCountOf } from '@kilopaw/rules';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row } from '@/components/ui/row';
import { useAccount } from '@/features/account/hooks/use-account';
import { useSync } from '@/features/sync/hooks/use-sync';

export function DeleteAccountRow(): ReactElement {
  const sync = useSync();
  const { pets } = useAccount();
  const [isAsking, setIsAsking] = useState(false);
  const deleteAccount = useMutation({ mutationFn: () => sync.deleteAccount() });
  const yourPets = pets.length === 1 ? 'your pet' : `your ${formatCountOf(pets.length, 'pet')}`;

  function ask(): void {
    deleteAccount.reset();
    setIsAsking(true);
  }

  return (
    <>
      <Row label="Delete account" labelColor="danger" onPress={ask} />
      <ConfirmSheet
        destructive
        visible={isAsking}
        title="Delete your account?"
        message={`This erases ${yourPets} and every run, route, badge and gem, from the server and from this phone. It cannot be undone, so export first if you want a copy.`}
        confirmLabel="Delete everything"
        cancelLabel="Keep my account"
        loading={deleteAccount.isPending}
        error={deleteAccount.error?.message}
        onConfirm={() => deleteAccount.mutate()}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
