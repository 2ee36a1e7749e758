import type { RosterPlayer } from '@apiTypes';
import { formatScore, getSquad } from '@domain/fixtures';
import { toLoggedFixture } from '@domain/match/localMatch';
import type { MatchAction } from '@domain/match/matchActions';
import { formatClock, formatMinute } from '@domain/match/matchClock';
import {
  computeMatchState,
  type LocalMatch,
  type LoggedEvent,
  type MatchDetails,
  type MatchState,
} from '@domain/match/matchState';
import { SECOND_MS } from '@domain/time';
import { describeFixture } from '@ui/features/fixtures/fixtureText';
import { t } from 'i18next';

export function describePlayer(match: MatchDetails, { player, playerLabel }: MatchAction): string {
  const listed = [...match.homeRoster, ...match.awayRoster].find(
    ({ person }) => person.id === player?.id,
  );
  return listed?.person.name ?? playerLabel ?? t('referee.formerMember');
}

export function describeEvent(
  match: MatchDetails,
  state: MatchState,
  event: LoggedEvent,
): { title: string; subtitle: string } {
  const subtitle = event.team
    ? `${formatMinute(event.clockSeconds)} ${getSquad(match.fixture, event.team).name}`
    : formatClock(event.clockSeconds * SECOND_MS);
  if (event.cardColour) {
    return {
      title: `${t(`fixtures.cards.${event.cardColour}`)} · ${describePlayer(match, event)}`,
      subtitle,
    };
  }
  if (event.type === 'goal') {
    const { score } = computeMatchState(
      state.standingEvents.filter(({ sequence }) => sequence <= event.sequence),
    );
    return {
      title: `${t('referee.events.goal')} · ${formatScore(score.home, score.away)}`,
      subtitle,
    };
  }
  return {
    title: t(
      `referee.events.${event.sequence === state.secondHalf?.startSequence ? 'secondHalf' : event.type}`,
    ),
    subtitle,
  };
}

export function hideChildName(event: LoggedEvent): LoggedEvent {
  return event.player?.kind === 'child'
    ? { ...event, player: undefined, playerLabel: t('referee.juniorPlayer') }
    : event;
}

/** Returns the log as text that can leave the app: a child is "Junior player". */
export function describePublicLog(match: LocalMatch): string {
  const state = computeMatchState(match.events);
  const lines = state.standingEvents.map(event => {
    const { title, subtitle } = describeEvent(match, state, hideChildName(event));
    return `${subtitle}: ${title}`;
  });
  return [describeFixture(toLoggedFixture(match)), ...lines].join('\n');
}

/** Returns a player's cards so far, or else whether they are picked. */
export function describeRosterPlayer(
  standingEvents: LoggedEvent[],
  { person, selected }: RosterPlayer,
): string | undefined {
  const cardNames = standingEvents.flatMap(({ player, cardColour }) =>
    cardColour && player?.id === person.id ? t(`fixtures.cards.${cardColour}`) : [],
  );
  if (cardNames.length > 0) {
    return cardNames.join(' · ');
  }
  return selected ? t('availability.picked') : undefined;
}
