import type { CardColour, Team } from '@apiTypes';
import { readDeviceTime } from '@data/matchEventLog/matchLog';
import { getRoster } from '@domain/match/localMatch';
import type { MatchAction } from '@domain/match/matchActions';
import { readMatchClock } from '@domain/match/matchClock';
import type { LocalMatch, MatchState } from '@domain/match/matchState';
import { isSecondCaution } from '@domain/match/sanctions';
import { type Action, useAction } from '@ui/shared/hooks/useAction';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import { useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';

export const UNKNOWN_PLAYER_ID = 'unknown';

export interface CardValues {
  cardColour: CardColour;
  team: Team;
  playerId: string;
  shirtNumber: string;
}

interface CardForm {
  control: Control<CardValues>;
  /** The match clock when the sheet opened, which is the card's time. */
  clockMs: number;
  /** The complete card, once a player is chosen. */
  card?: MatchAction;
  /** True after a second yellow or blue was recorded, while the red is on offer. */
  offersRed: boolean;
  submission: Action<[MatchAction]>;
}

function buildCard(
  match: LocalMatch,
  { cardColour, team, playerId, shirtNumber }: CardValues,
): MatchAction | undefined {
  const card = { type: 'card', cardColour, team } as const;
  if (playerId === UNKNOWN_PLAYER_ID) {
    return /^\d{1,3}$/.test(shirtNumber.trim())
      ? { ...card, playerLabel: `#${Number(shirtNumber)}` }
      : undefined;
  }
  const person = getRoster(match, team).find(player => player.person.id === playerId)?.person;
  return person && { ...card, player: { kind: person.kind, id: person.id } };
}

export function useCardForm(match: LocalMatch, state: MatchState, onDone: () => void): CardForm {
  const { matchLog, services } = useRuntime();
  const [openedAt] = useState(() => readDeviceTime(services.clock));
  const [offersRed, setOffersRed] = useState(false);
  const { control } = useForm<CardValues>({
    defaultValues: { cardColour: 'yellow', team: 'home', playerId: '', shirtNumber: '' },
  });
  const [cardColour, team, playerId, shirtNumber] = useWatch({
    control,
    name: ['cardColour', 'team', 'playerId', 'shirtNumber'],
  });
  const submission = useAction(async (card: MatchAction) => {
    const isSecond = isSecondCaution(state, card);
    await matchLog.recordAction(match, card, openedAt);
    if (isSecond) {
      setOffersRed(true);
    } else {
      onDone();
    }
  });
  return {
    control,
    clockMs: readMatchClock(state, openedAt).clockMs,
    card: buildCard(match, { cardColour, team, playerId, shirtNumber }),
    offersRed,
    submission,
  };
}
