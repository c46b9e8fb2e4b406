import { lookOf, type Gains } from '@kilopaw/rules';
import type { ReactElement } from 'react';

import { useAccount } from '@/features/account/hooks/use-account';
import { FormChange } from '@/features/pet/components/form-change';

export function NewForms({ gains }: { gains: Gains }): ReactElement[] {
  const { ownedItems } = useAccount();
  const grownPets = gains.pets.filter(({ before, after }) => after.form > before.form);

  return grownPets.map(({ before, after }) => (
    <FormChange
      key={after.id}
      name={after.name}
      look={lookOf(after, ownedItems)}
      fromForm={before.form}
    />
  ));
}
