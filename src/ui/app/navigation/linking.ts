import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';
import { validate as isUuid } from 'uuid';

import type { StackParamList } from './routes';

const LINK_PREFIX = 'wfsquad://';

/** Accepts only a screen name followed by UUIDs, because an ID becomes part of an API path. */
function isValidLink(url: string): boolean {
  const [screenName = '', ...ids] = url.slice(LINK_PREFIX.length).split('/');
  return url.startsWith(LINK_PREFIX) && /^[a-z-]+$/.test(screenName) && ids.every(isUuid);
}

export const linking: LinkingOptions<StackParamList> = {
  prefixes: [LINK_PREFIX],
  filter: isValidLink,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Fixtures: 'fixtures',
          MyGames: 'my-games',
          Squad: 'squad/:squadId?/:fixtureId?',
          Referee: 'referee',
          Me: 'me',
        },
      },
      FixtureDetail: 'fixtures/:fixtureId',
      Thread: 'threads/:squadId',
    },
  },
};

/** Returns the action that opens a deep link, or undefined for an invalid one. */
export function getLinkAction(url: string): NavigationAction | undefined {
  const state = isValidLink(url)
    ? getStateFromPath(url.slice(LINK_PREFIX.length), linking.config)
    : undefined;
  return state && getActionFromState(state, linking.config);
}
