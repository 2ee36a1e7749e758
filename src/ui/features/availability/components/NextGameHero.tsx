import type { Game } from '@apiTypes';
import { getSides } from '@domain/fixtures';
import { countDaysUntil, formatTimestamp } from '@domain/time';
import { useAppNavigation } from '@ui/app/navigation/routes';
import { describeOpponent, describeVenue } from '@ui/features/fixtures/fixtureText';
import { AppText } from '@ui/shared/components/AppText';
import { Crest } from '@ui/shared/components/Crest';
import { Hero } from '@ui/shared/components/Hero';
import { Column, Row } from '@ui/shared/components/Stack';
import { Touchable } from '@ui/shared/components/Touchable';
import { SPACING } from '@ui/shared/theme/tokens';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useQueuedAvailability } from '../hooks/useQueuedAvailability';
import { GameAnswer } from './GameAnswer';
import { describeGame, GameBadges } from './GameBadges';

function describeCountdown(dayCount: number): string {
  if (dayCount <= 0) {
    return t('fixtures.today');
  }
  return dayCount === 1 ? t('availability.tomorrow') : t('availability.inDays', { dayCount });
}

export function NextGameHero({
  storedGame,
  nowMs,
}: {
  storedGame: Game;
  nowMs: number;
}): ReactNode {
  const navigation = useAppNavigation();
  const { fixture, squadId } = storedGame;
  const game = useQueuedAvailability(storedGame, fixture.id);
  const { own, opponent } = getSides(fixture, squadId);
  return (
    <Hero variant="card">
      <Row wrap justify="space-between">
        <AppText variant="overline" color="onHeroSecondary" role="heading">
          {t('availability.nextGame')} ·{' '}
          {describeCountdown(countDaysUntil(fixture.startsAt, nowMs))}
        </AppText>
        <GameBadges game={game} isOnHero />
      </Row>
      <Touchable
        role="button"
        aria-label={describeGame(game)}
        onPress={() => navigation.push('FixtureDetail', { fixtureId: fixture.id })}
      >
        <AppText variant="display" color="onHero">
          {formatTimestamp(fixture.startsAt, 'dateAndTime')}
        </AppText>
        <Row style={styles.opponent}>
          <Crest owner={opponent} size={42} isOnHero />
          <Column fill>
            <AppText variant="heading" color="onHero">
              {describeOpponent(fixture, squadId)}
            </AppText>
            <AppText variant="caption" color="onHeroSecondary">
              {own.name} · {describeVenue(fixture)}
            </AppText>
          </Column>
        </Row>
      </Touchable>
      <GameAnswer game={game} hasQuestion isOnHero />
    </Hero>
  );
}

const styles = StyleSheet.create({ opponent: { paddingVertical: SPACING.xs } });
