import { describeSquadGrade } from '@ui/features/squad/squadText';
import { AppText } from '@ui/shared/components/AppText';
import { ListGroup } from '@ui/shared/components/Card';
import { Crest } from '@ui/shared/components/Crest';
import { StackScreen } from '@ui/shared/components/Screen';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { useUser } from '@ui/shared/hooks/useProfile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarRow } from '../components/CalendarRow';

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const userSquads = useUser()?.squads ?? [];
  return (
    <StackScreen title={t('calendar.title')}>
      <ScrollBody>
        <AppText color="textSecondary">{t('calendar.chooseSquad')}</AppText>
        <ListGroup>
          {userSquads.map(userSquad => (
            <CalendarRow
              key={userSquad.id}
              squadId={userSquad.id}
              leading={<Crest owner={userSquad} />}
              title={userSquad.name}
              subtitle={describeSquadGrade(userSquad)}
            />
          ))}
        </ListGroup>
      </ScrollBody>
    </StackScreen>
  );
}
