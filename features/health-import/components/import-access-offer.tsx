import type { ReactElement } from 'react';

import { useAccount } from '@/features/account/hooks/use-account';

import { useHealthImport, useImportState } from '../hooks/use-health-import';
import { ImportProblemNotice } from './import-problem-notice';

/** The setting follows the account to a new phone, but the permission does not. */
export function ImportAccessOffer(): ReactElement | null {
  const { dismissAccessOffer } = useHealthImport();
  const isOn = useAccount().user.healthImport;
  const problem = useImportState((state) => state.problem);
  const isDismissed = useImportState((state) => state.log.isAccessOfferDismissed);
  const lacksAccess = problem === 'not-granted' || problem === 'refused';
  if (!isOn || !lacksAccess || isDismissed) return null;

  return <ImportProblemNotice problem={problem} onDismiss={dismissAccessOffer} />;
}
