import { lookOf, type Gains } from '@kilopaw/rules';
import type { ReactElement } from 'react';

import { useAccount } from '@/features/account/hooks/use-account';
import { FormChange } from '@/features/pet/components/form-change';

import { formChangesIn } from '../utils/form-changes';

export function NewForms({ gains }: { gains: Gains }): ReactElement[] {
  const { ownedItems } = useAccount();

  return formChangesIn(gains).map(({ before, after }) => (
    <FormChange
      key={after.id}
      name={after.name}
      look={lookOf(after, ownedItems)}
      fromForm={before.form}
    />
  ));
}
