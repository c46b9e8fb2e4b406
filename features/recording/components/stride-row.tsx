import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Row } from '@/components/ui/row';
import { useAccount } from '@/features/account/hooks/use-account';

import { strideFigure } from '../utils/stride-input';
import { StrideForm, type StrideFormProps } from './stride-form';

type StrideRowProps = {
  label: string;
  description: string;
  form: Omit<StrideFormProps, 'onSaved'>;
};

/** Shows the stride, and opens a sheet that changes it. */
export function StrideRow({ label, description, form }: StrideRowProps): ReactElement {
  const { strideMeters } = useAccount().user;
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);

  return (
    <>
      <Row
        label={label}
        description={description}
        value={`${strideFigure(strideMeters)} m`}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} title={label} onClose={close}>
        <StrideForm {...form} onSaved={close} />
      </BottomSheet>
    </>
  );
}
