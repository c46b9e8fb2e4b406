import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';

/** For a change that shows already, but that the phone failed to store. */
export function NotSavedNotice(): ReactElement {
  return (
    <Notice
      tone="danger"
      message="This phone could not save that, so it may not last. Free some space and try again."
    />
  );
}
