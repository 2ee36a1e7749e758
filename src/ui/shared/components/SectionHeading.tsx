import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Row } from './Stack';

export function SectionHeading({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <Row wrap justify="space-between">
      <AppText variant="overline" role="heading">
        {title}
      </AppText>
      {detail ? <AppText variant="overline">{detail}</AppText> : null}
    </Row>
  );
}
