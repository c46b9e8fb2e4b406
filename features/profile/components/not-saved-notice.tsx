import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';

export function NotSavedNotice(): ReactElement {
  return (
    <Notice
      tone="danger"
      message="This phone could not save that choice, so it may not last. Free some space and choose again."
    />
  );
}
