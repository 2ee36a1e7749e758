import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { EmailCodeScreen } from '@ui/features/auth/screens/EmailCodeScreen';
import { JoinClubScreen } from '@ui/features/auth/screens/JoinClubScreen';
import { SignInScreen } from '@ui/features/auth/screens/SignInScreen';
import { CalendarScreen } from '@ui/features/calendar/screens/CalendarScreen';
import { FixtureDetailScreen } from '@ui/features/fixtures/screens/FixtureDetailScreen';
import { SquadProfileScreen } from '@ui/features/fixtures/screens/SquadProfileScreen';
import { NotificationsScreen } from '@ui/features/notifications/screens/NotificationsScreen';
import { AppearanceScreen } from '@ui/features/profile/screens/AppearanceScreen';
import { ChildScreen } from '@ui/features/profile/screens/ChildScreen';
import { EditProfileScreen } from '@ui/features/profile/screens/EditProfileScreen';
import { PrivacyScreen } from '@ui/features/profile/screens/PrivacyScreen';
import { SetPasswordScreen } from '@ui/features/profile/screens/SetPasswordScreen';
import { MatchScreen } from '@ui/features/referee/screens/MatchScreen';
import { ThreadScreen } from '@ui/features/thread/screens/ThreadScreen';
import type { ReactNode } from 'react';

import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="FixtureDetail" component={FixtureDetailScreen} />
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
      <Stack.Screen name="JoinClub" component={JoinClubScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
      <Stack.Screen name="Child" component={ChildScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Match" component={MatchScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Calendar" component={CalendarScreen} />
      <Stack.Screen name="SquadProfile" component={SquadProfileScreen} />
      <Stack.Screen name="Thread" component={ThreadScreen} />
    </Stack.Navigator>
  );
}
