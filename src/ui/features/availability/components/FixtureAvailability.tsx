import type { Fixture, Game } from '@apiTypes';
import { selectIsSignedIn } from '@data/store/sessionSlice';
import { isAvailabilityOpen } from '@domain/availability';
import { useAppNavigation } from '@ui/app/navigation/routes';
import { ApprovalNotice } from '@ui/features/auth/components/ApprovalNotice';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { Row } from '@ui/shared/components/Stack';
import { useNow } from '@ui/shared/hooks/useNow';
import { useUser } from '@ui/shared/hooks/useProfile';
import { useAppSelector } from '@ui/shared/hooks/useRuntime';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueuedAvailability } from '../hooks/useQueuedAvailability';
import { AnswerButtons } from './AnswerButtons';
import { GameAnswer } from './GameAnswer';
import { GameBadges } from './GameBadges';

interface FixtureAvailabilityProps {
  fixture: Fixture;
  games: Game[];
}

/** The answer buttons of Fixture Detail: one row for each of the user's people in either squad. */
export function FixtureAvailability({ fixture, games }: FixtureAvailabilityProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const user = useUser();
  const isOpen = isAvailabilityOpen(fixture, useNow());

  if (!isSignedIn && isOpen) {
    return (
      <Card>
        <AppText variant="label">{t('availability.question')}</AppText>
        <AnswerButtons
          accessibilityLabel={t('availability.question')}
          onAnswer={() => navigation.navigate('SignIn')}
        />
        <AppText variant="caption">{t('availability.guestHint')}</AppText>
      </Card>
    );
  }
  if (user?.membership?.status === 'pending' && isOpen) {
    return <ApprovalNotice user={user} />;
  }
  return games
    .filter(game => game.fixture.id === fixture.id)
    .map(game => <PersonAnswerCard key={game.person.id} storedGame={{ ...game, fixture }} />);
}

function PersonAnswerCard({ storedGame }: { storedGame: Game }): ReactNode {
  const game = useQueuedAvailability(storedGame, storedGame.fixture.id);
  const isParent = useUser()?.roles.includes('parent');

  return (
    <Card>
      {(game.selected || isParent) && (
        <Row wrap>
          <GameBadges game={game} />
        </Row>
      )}
      <GameAnswer game={game} hasQuestion />
    </Card>
  );
}
