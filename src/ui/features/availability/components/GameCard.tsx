import { useAppNavigation } from '@ui/app/navigation/routes';
import { StatusBadge } from '@ui/features/fixtures/components/StatusBadge';
import {
  describeFixture,
  describeOpponent,
  describeTimeAndVenue,
} from '@ui/features/fixtures/fixtureText';
import { Card } from '@ui/shared/components/Card';
import { DatedSummary } from '@ui/shared/components/DatedSummary';
import { Column, layoutStyles, Row } from '@ui/shared/components/Stack';
import { Touchable } from '@ui/shared/components/Touchable';
import { useTheme } from '@ui/shared/theme/theme';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MyGame } from '../hooks/useMyGames';
import { GameAnswer } from './GameAnswer';
import { GameBadges } from './GameBadges';

/** Takes the game's fields as props, so that answering one game re-renders no other. */
export const GameCard = memo(function GameCard(game: MyGame): ReactNode {
  const navigation = useAppNavigation();
  const { isLargeText } = useTheme();
  const { fixture } = game;
  const badges = (
    <>
      {fixture.status !== 'scheduled' && <StatusBadge fixture={fixture} />}
      <GameBadges game={game} />
    </>
  );
  return (
    <Card>
      <Row align="flex-start">
        <Touchable
          role="button"
          aria-label={describeFixture(fixture)}
          onPress={() => navigation.push('FixtureDetail', { fixtureId: fixture.id })}
          style={layoutStyles.fill}
        >
          <DatedSummary
            timestamp={fixture.startsAt}
            title={describeOpponent(fixture, game.squadId)}
            subtitle={describeTimeAndVenue(fixture)}
          />
        </Touchable>
        {!isLargeText && (
          <Column gap="xs" align="flex-end" style={styles.badges}>
            {badges}
          </Column>
        )}
      </Row>
      {isLargeText && <Row wrap>{badges}</Row>}
      <GameAnswer game={game} />
    </Card>
  );
});

const styles = StyleSheet.create({ badges: { maxWidth: '35%' } });
