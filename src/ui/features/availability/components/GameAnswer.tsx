import type { Game } from '@apiTypes';
import { queueAnswer } from '@data/sync/availabilityQueues';
import { isAvailabilityOpen } from '@domain/availability';
import { getFirstName } from '@domain/text';
import { formatTimestamp } from '@domain/time';
import { AppText } from '@ui/shared/components/AppText';
import { IconLabel } from '@ui/shared/components/IconLabel';
import { Column, Row } from '@ui/shared/components/Stack';
import { useNow } from '@ui/shared/hooks/useNow';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WithSyncState } from '../hooks/useQueuedAvailability';
import { AnswerButtons } from './AnswerButtons';
import { DelayedSyncStatus, SyncStatus } from './SyncStatus';

interface GameAnswerProps {
  game: WithSyncState<Game>;
  /** Shows "Can you play?" above the buttons. */
  hasQuestion?: boolean;
  isOnHero?: boolean;
}

/** One person's answer buttons, with their lock and sync state. */
export function GameAnswer({ game, hasQuestion, isOnHero }: GameAnswerProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { fixture, person } = game;
  const isOpen = isAvailabilityOpen(fixture, useNow());
  const question =
    person.kind === 'child'
      ? t('availability.childQuestion', { name: getFirstName(person.name) })
      : t('availability.question');
  const statusColor = isOnHero ? 'onHeroSecondary' : 'textSecondary';
  const showsQuestion = isOpen && hasQuestion;
  return (
    <Column gap="sm">
      {showsQuestion && (
        <Row wrap justify="space-between">
          <AppText variant="label" color={isOnHero ? 'onHero' : 'text'}>
            {question}
          </AppText>
          {game.isQueued && <SyncStatus color={statusColor} />}
        </Row>
      )}
      {!isOpen && <IconLabel icon="lock" color={statusColor} label={t('availability.closed')} />}
      <AnswerButtons
        accessibilityLabel={`${question} ${formatTimestamp(fixture.startsAt, 'shortDate')}`}
        selectedAnswer={game.answer}
        isDisabled={!isOpen}
        isOnHero={isOnHero}
        onAnswer={answer => queueAnswer(runtime, fixture, person, answer)}
      />
      {!showsQuestion && game.isQueued && <DelayedSyncStatus />}
    </Column>
  );
}
