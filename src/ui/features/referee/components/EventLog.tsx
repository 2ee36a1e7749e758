import type { MatchEventType } from '@apiTypes';
import { isActionAllowed, type MatchAction } from '@domain/match/matchActions';
import type { MatchDetails, MatchState } from '@domain/match/matchState';
import { Button } from '@ui/shared/components/Button';
import { ListGroup } from '@ui/shared/components/Card';
import { CardSymbol } from '@ui/shared/components/CardSymbol';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { ListRow } from '@ui/shared/components/ListRow';
import type { ReactNode } from 'react';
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
      {[...state.standingEvents].reverse().map(event => {
        const text = describeEvent(match, state, event);
        const undo: MatchAction = { type: 'undo', targetEventId: event.id };
        return (
          <ListRow
            key={event.id}
            {...text}
            leading={
              event.cardColour ? (
                <CardSymbol colour={event.cardColour} />
              ) : (
                <Icon name={EVENT_ICONS[event.type] ?? 'whistle'} />
              )
            }
            trailing={
              onAction &&
              isActionAllowed(state, undo) && (
                <Button
                  label={t('referee.events.undo')}
                  accessibilityLabel={`${t('referee.events.undo')} ${text.title}`}
                  variant="text"
                  onPress={() => onAction(undo)}
                />
              )
            }
          />
        );
      })}
    </ListGroup>
  );
}
