import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Fixtures: undefined;
  MyGames: undefined;
  Squad: { squadId?: string; fixtureId?: string } | undefined;
  Referee: undefined;
  Me: undefined;
};

export type OnboardingStep = 'EditProfile' | 'SetPassword' | 'JoinClub';

/** Present when a screen is a step that follows sign-in. */
type OnboardingParams = { nextSteps: OnboardingStep[] } | undefined;

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  FixtureDetail: { fixtureId: string };
  SignIn: { hasExpired: boolean } | undefined;
  EmailCode: { email: string };
  JoinClub: OnboardingParams;
  EditProfile: OnboardingParams;
  SetPassword: OnboardingParams;
  Child: { childId: string } | undefined;
  Appearance: undefined;
  Privacy: undefined;
  Notifications: undefined;
  Calendar: undefined;
  Thread: { squadId: string };
  SquadProfile: { gradeId: string; squadId: string };
  Match: { fixtureId: string };
};

export type ScreenPropsOf<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export function useAppNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
