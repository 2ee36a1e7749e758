import { isInProgress } from '@domain/match/localMatch';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { MyGamesScreen } from '@ui/features/availability/screens/MyGamesScreen';
import { FixturesScreen } from '@ui/features/fixtures/screens/FixturesScreen';
import { MeScreen } from '@ui/features/profile/screens/MeScreen';
import { useIsReferee } from '@ui/features/referee/hooks/useAssignments';
import { useLocalMatches } from '@ui/features/referee/hooks/useLocalMatches';
import { RefereeHomeScreen } from '@ui/features/referee/screens/RefereeHomeScreen';
import { SquadScreen } from '@ui/features/squad/screens/SquadScreen';
import { useTheme } from '@ui/shared/theme/theme';
import type { ReactNode } from 'react';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { isWide } = useTheme();
  const isReferee = useIsReferee();
  const hasMatchInProgress = useLocalMatches({ isSubscribed: false }).some(isInProgress);
  return (
    <Tab.Navigator
      initialRouteName={isReferee && hasMatchInProgress ? 'Referee' : 'Fixtures'}
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="Fixtures" component={FixturesScreen} />
      <Tab.Screen name="MyGames" component={MyGamesScreen} />
      <Tab.Screen name="Squad" component={SquadScreen} />
      {isReferee && <Tab.Screen name="Referee" component={RefereeHomeScreen} />}
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
