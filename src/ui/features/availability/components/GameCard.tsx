import type { Game } from '@apiTypes';
import { useAppNavigation } from '@ui/app/navigation/routes';
import { StatusBadge } from '@ui/features/fixtures/components/StatusBadge';
import { describeOpponent, describeTimeAndVenue } from '@ui/features/fixtures/fixtureText';
import { Card } from '@ui/shared/components/Card';
import { DatedSummary } from '@ui/shared/components/DatedSummary';
import { Row } from '@ui/shared/components/Stack';
import { Touchable } from '@ui/shared/components/Touchable';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useQueuedAvailability } from '../hooks/useQueuedAvailability';
import { GameAnswer } from './GameAnswer';
import { describeGame, GameBadges } from './GameBadges';

export const GameCard = memo(function GameCard({ storedGame }: { storedGame: Game }): ReactNode {
  const navigation = useAppNavigation();
  const { fixture } = storedGame;
  const game = useQueuedAvailability(storedGame, fixture.id);
  return (
    <Card>
      <Touchable
        role="button"
        aria-label={describeGame(game)}
        onPress={() => navigation.push('FixtureDetail', { fixtureId: fixture.id })}
      >
        <DatedSummary
          timestamp={fixture.startsAt}
          title={describeOpponent(fixture, game.squadId)}
          subtitle={describeTimeAndVenue(fixture)}
          accessory={
            <Row wrap gap="xs" style={styles.badges}>
              {fixture.status !== 'scheduled' && <StatusBadge fixture={fixture} />}
              <GameBadges game={game} />
            </Row>
          }
        />
      </Touchable>
      <GameAnswer game={game} />
    </Card>
  );
});

const styles = StyleSheet.create({ badges: { maxWidth: '100%' } });
