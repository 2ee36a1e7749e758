import type { LinkingOptions } from '@react-navigation/native';
import { validate as isUuid } from 'uuid';

import type { StackParamList } from './routes';

export const LINK_PREFIX = 'wfsquad://';

/** Accepts `<screen>` and `<screen>/<UUID>` only, because an ID becomes part of an API path. */
export function isValidLink(url: string): boolean {
  const match = /^wfsquad:\/\/[a-z-]+(?:\/(.+))?$/.exec(url);
  return match !== null && (match[1] === undefined || isUuid(match[1]));
}

export const linking: LinkingOptions<StackParamList> = {
  prefixes: [LINK_PREFIX],
  filter: isValidLink,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Fixtures: 'fixtures', MyGames: 'my-games', Squad: 'squad', Me: 'me' } },
      FixtureDetail: 'fixtures/:fixtureId',
    },
  },
};
