import type { ReactNode } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

export function FieldError({ message }: { message?: string }): ReactNode {
  useAnnouncement(message);
  return message ? (
    <Row gap="xs" role="alert">
      <Icon name="alert-circle-outline" color="danger" size={18} isInline />
      <AppText variant="caption" color="danger">
        {message}
      </AppText>
    </Row>
  ) : null;
}
