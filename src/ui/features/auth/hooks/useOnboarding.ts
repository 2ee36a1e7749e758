import type { Session, User } from '@apiTypes';
import { startSession } from '@data/session';
import { CommonActions, type RouteProp, useRoute } from '@react-navigation/native';
import {
  type OnboardingStep,
  type StackParamList,
  useAppNavigation,
} from '@ui/app/navigation/routes';
import { useRuntime } from '@ui/shared/hooks/useRuntime';

const SIGN_IN_ROUTE_NAMES = ['SignIn', 'EmailCode'];

function listOnboardingSteps(
  { user, credentialsReset }: Session,
  isSignUp: boolean,
): OnboardingStep[] {
  const steps: OnboardingStep[] = [];
  if (user.name === '') {
    steps.push('EditProfile');
  }
  if (credentialsReset) {
    steps.push('SetPassword');
  }
  if (!user.membership && (isSignUp || steps.length > 0)) {
    steps.push('JoinClub');
  }
  return steps;
}

/** Returns a function that stores a session, and replaces the sign-in screens with the first onboarding step. */
export function useCompleteSignIn(): (
  session: Session,
  options?: { isSignUp: boolean },
) => Promise<void> {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  return async (session, options) => {
    await startSession(runtime, session);
    const [firstStep, ...nextSteps] = listOnboardingSteps(session, options?.isSignUp ?? false);
    navigation.dispatch(state => {
      const routes = [
        ...state.routes.filter(route => !SIGN_IN_ROUTE_NAMES.includes(route.name)),
        ...(firstStep ? [{ name: firstStep, params: { nextSteps } }] : []),
      ];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  };
}

/** Returns a function that moves to the next onboarding step, or closes the screen when there is none. */
export function useFinishStep(): () => void {
  const navigation = useAppNavigation();
  const { params } = useRoute<RouteProp<StackParamList, OnboardingStep>>();
  return () => {
    const [nextStep, ...nextSteps] = params?.nextSteps ?? [];
    if (nextStep) {
      navigation.replace(nextStep, { nextSteps });
    } else {
      navigation.goBack();
    }
  };
}

/** Returns a function that opens Join club, after asking for a name if the user has none. */
export function useOpenJoinClub(user: User): () => void {
  const navigation = useAppNavigation();
  return () =>
    user.name === ''
      ? navigation.navigate('EditProfile', { nextSteps: ['JoinClub'] })
      : navigation.navigate('JoinClub');
}
