import type { Run } from '@kilopaw/rules';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { NotSavedNotice } from '@/features/sync/components/not-saved-notice';

import { useEditRun } from '../hooks/use-edit-run';

const HIDE = {
  icon: EyeOff,
  label: 'Hide run',
  description: 'Takes it out of your totals.',
};
const SHOW = { icon: Eye, label: 'Show run', description: 'Counts it in your totals again.' };

export function ImportActions({ run }: { run: Run }): ReactElement {
  const edit = useEditRun(run.id);
  const { icon, label, description } = run.hidden ? SHOW : HIDE;

  return (
    <>
      {edit.isError && <NotSavedNotice />}
      <Card>
        <Row
          label={label}
          description={description}
          left={<Icon icon={icon} />}
          onPress={() => edit.mutate({ hidden: !run.hidden })}
        />
      </Card>
    </>
  );
}
