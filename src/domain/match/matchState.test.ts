import vectors from '../../../server/api/match-state-vectors.json';
import { computeMatchState, getMatchStatus } from './matchState';

it.each(vectors)('derives the shared result of $name', ({ events, expected }) => {
  const state = computeMatchState(
    events.map((event, index) => ({
      ...event,
      id: index + 1,
      targetEventId: event.targetSequence,
    })),
  );

  expect({
    status: getMatchStatus(state),
    homeScore: state.score.home,
    awayScore: state.score.away,
  }).toEqual(expected);
});
