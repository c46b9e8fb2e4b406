import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';

export function ConsequenceList({ sentences }: { sentences: string[] }): ReactElement {
  return (
    <Card>
      {sentences.map((sentence, index) => (
        <Row key={index} label={sentence} />
      ))}
    </Card>
  );
}
