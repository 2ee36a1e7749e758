import type { MatchEventType } from '@apiTypes';
import type { MatchEvent } from '@apiTypes';
import { isActionAllowed, type MatchAction } from '@domain/match/matchActions';
import type { MatchDetails, MatchState } from '@domain/match/matchState';
import { Button } from '@ui/shared/components/Button';
import { ListGroup } from '@ui/shared/components/Card';
import { CardSymbol } from '@ui/shared/components/CardSymbol';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { ListRow } from '@ui/shared/components/ListRow';
import type { ReactNode } from 'react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { describeEvent } from '../matchText';

const EVENT_ICONS: Partial<Record<MatchEventType, IconName>> = {
  goal: 'soccer',
  pause: 'pause',
  resume: 'play',
  end: 'flag-checkered',
};

interface EventLogProps {
  match: MatchDetails;
  state: MatchState;
  /** Absent for a read-only log. */
  onAction?: (action: MatchAction) => void;
}

export function EventLog({ match, state, onAction }: EventLogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {state.standingEvents.length === 0 && (
        <ListRow
          icon="whistle"
          title={t('referee.emptyLogTitle')}
          subtitle={t('referee.emptyLogMessage')}
        />
      )}
      {[...state.standingEvents].reverse().map(event => (
        <EventRow
          key={event.id}
          {...describeEvent(match, state, event)}
          eventId={event.id}
          type={event.type}
          cardColour={event.cardColour}
          onAction={
            isActionAllowed(state, { type: 'undo', targetEventId: event.id }) ? onAction : undefined
          }
        />
      ))}
    </ListGroup>
  );
}

interface EventRowProps
  extends Pick<MatchEvent, 'type' | 'cardColour'>, Pick<EventLogProps, 'onAction'> {
  eventId: string;
  title: string;
  subtitle: string;
}

const EventRow = memo(function EventRow({
  eventId,
  type,
  cardColour,
  title,
  subtitle,
  onAction,
}: EventRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={
        cardColour ? (
          <CardSymbol colour={cardColour} />
        ) : (
          <Icon name={EVENT_ICONS[type] ?? 'whistle'} />
        )
      }
      trailing={
        onAction && (
          <Button
            label={t('referee.events.undo')}
            accessibilityLabel={`${t('referee.events.undo')} ${title}`}
            variant="text"
            onPress={() => onAction({ type: 'undo', targetEventId: eventId })}
          />
        )
      }
    />
  );
});
