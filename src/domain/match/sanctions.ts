import type { CardColour } from '@apiTypes';

import { MINUTE_MS, SECOND_MS } from '../time';
import type { MatchAction } from './matchActions';
import type { LoggedEvent, MatchDetails, MatchState } from './matchState';

interface Dismissal {
  card: LoggedEvent;
  /** Playing time until the player may return. It is negative afterwards. */
  remainingMs: number;
}

function isSamePlayer(a: MatchAction, b: MatchAction): boolean {
  return a.team === b.team && (a.player?.id ?? a.playerLabel) === (b.player?.id ?? b.playerLabel);
}

function hasCard(
  { standingEvents }: MatchState,
  player: MatchAction,
  colour: CardColour | undefined,
): boolean {
  return standingEvents.some(
    event => event.type === 'card' && event.cardColour === colour && isSamePlayer(event, player),
  );
}

/** Reports whether `card` would be the second yellow or second blue of a player who has no red. */
export function isSecondCaution(state: MatchState, card: MatchAction): boolean {
  return hasCard(state, card, card.cardColour) && !hasCard(state, card, 'red');
}

/** Returns the countdown of the latest blue card of each player who has no red. */
export function listDismissals(
  match: MatchDetails,
  state: MatchState,
  clockMs: number,
): Dismissal[] {
  const { secondHalf } = state;
  // The second half restarts the clock at the half length, whatever the first half really lasted.
  const getPlayingMs = (atClockMs: number, sequence: number): number =>
    secondHalf && sequence > secondHalf.startSequence
      ? atClockMs + secondHalf.firstHalfSeconds * SECOND_MS - match.halfLengthMinutes * MINUTE_MS
      : atClockMs;
  const durationMs = (match.temporaryDismissalMinutes ?? 0) * MINUTE_MS;
  const blueCards = state.standingEvents.filter(
    event => event.cardColour === 'blue' && !hasCard(state, event, 'red'),
  );

  return blueCards
    .filter(
      card => !blueCards.some(other => other.sequence > card.sequence && isSamePlayer(other, card)),
    )
    .map(card => {
      const servedMs =
        getPlayingMs(clockMs, Infinity) -
        getPlayingMs(card.clockSeconds * SECOND_MS, card.sequence);
      return { card, remainingMs: durationMs - Math.max(0, servedMs) };
    });
}
