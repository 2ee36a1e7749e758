import type { Fixture } from '@apiTypes';

import type { RootState } from '../store/store';
import { availabilityApi } from './availabilityApi';
import { publicApi } from './publicApi';

/** Returns the most recently updated copy of a fixture in any cached list. */
export function selectCachedFixture(state: RootState, fixtureId: string): Fixture | undefined {
  const games = availabilityApi.endpoints.listMyGames.select()(state).data ?? [];
  return publicApi.util
    .selectCachedArgsForQuery(state, 'listFixtures')
    .flatMap(gradeId => publicApi.endpoints.listFixtures.select(gradeId)(state).data ?? [])
    .concat(games.map(game => game.fixture))
    .filter(fixture => fixture.id === fixtureId)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))[0];
}
