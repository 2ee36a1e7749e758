import { getSquad } from '@domain/fixtures';
import { formatClock } from '@domain/match/matchClock';
import type { MatchDetails, MatchState } from '@domain/match/matchState';
import { listDismissals } from '@domain/match/sanctions';
import { AppText } from '@ui/shared/components/AppText';
import { Badge } from '@ui/shared/components/Badge';
import { ListGroup } from '@ui/shared/components/Card';
import { CardSymbol } from '@ui/shared/components/CardSymbol';
import { ListRow } from '@ui/shared/components/ListRow';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMatchClock } from '../hooks/useMatchClock';
import { describePlayer } from '../matchText';

/** How long, in playing time, a finished countdown stays listed. */
const RETURN_NOTICE_MS = 30_000;

export function DismissalList({
  match,
  state,
}: {
  match: MatchDetails;
  state: MatchState;
}): ReactNode {
  const { t } = useTranslation();
  const { clockMs } = useMatchClock(state);
  const dismissals = listDismissals(match, state, clockMs).filter(
    ({ remainingMs }) => remainingMs > -RETURN_NOTICE_MS,
  );
  return (
    dismissals.length > 0 && (
      <ListGroup>
        {dismissals.map(({ card, remainingMs }) => (
          <ListRow
            key={card.id}
            leading={<CardSymbol colour="blue" />}
            title={describePlayer(match, card)}
            subtitle={
              card.team && t('referee.temporaryDismissal', getSquad(match.fixture, card.team))
            }
            trailing={
              remainingMs > 0 ? (
                <AppText variant="score">{formatClock(remainingMs)}</AppText>
              ) : (
                <Badge tone="solid" icon="check" label={t('referee.mayReturn')} />
              )
            }
          />
        ))}
      </ListGroup>
    )
  );
}
