import { AppText } from '@ui/shared/components/AppText';
import { ListGroup } from '@ui/shared/components/Card';
import { ListRow } from '@ui/shared/components/ListRow';
import { StackScreen } from '@ui/shared/components/Screen';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const TOPICS = [
  { key: 'name', icon: 'account-outline' },
  { key: 'email', icon: 'email-outline' },
  { key: 'phone', icon: 'phone-outline' },
  { key: 'answers', icon: 'calendar-check' },
  { key: 'messages', icon: 'forum-outline' },
  { key: 'children', icon: 'human-child' },
  { key: 'deletion', icon: 'delete-outline' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('privacy.title')}>
      <ScrollBody>
        <AppText color="textSecondary">{t('privacy.introduction')}</AppText>
        <ListGroup>
          {TOPICS.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`privacy.${key}.title`)}
              subtitle={t(`privacy.${key}.text`)}
            />
          ))}
        </ListGroup>
      </ScrollBody>
    </StackScreen>
  );
}
