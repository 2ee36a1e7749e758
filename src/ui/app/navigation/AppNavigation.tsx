import { expiryHandled } from '@data/store/sessionSlice';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useAppDispatch, useAppSelector, useRuntime } from '@ui/shared/hooks/useRuntime';
import { useTheme } from '@ui/shared/theme/theme';
import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { getLinkAction, linking } from './linking';
import { RootStack } from './RootStack';
import type { StackParamList } from './routes';

export function AppNavigation(): ReactNode {
  const { colors, isDark } = useTheme();
  const { push } = useRuntime().services;
  const dispatch = useAppDispatch();
  const navigation = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  const [isMatchOpen, setIsMatchOpen] = useState(false);
  const hasExpired = useAppSelector(state => state.session.hasExpired);

  useEffect(() => {
    // A 401 never interrupts an open match: Sign in opens when the referee leaves it.
    if (hasExpired && isReady && !isMatchOpen) {
      dispatch(expiryHandled());
      navigation.dispatch(StackActions.popTo('Tabs'));
      navigation.navigate('SignIn', { hasExpired });
    }
  }, [dispatch, hasExpired, isMatchOpen, isReady, navigation]);

  useEffect(() => {
    if (isReady) {
      return push.onOpen(link => {
        const action = getLinkAction(link);
        if (action) {
          navigation.dispatch(action);
        }
      });
    }
  }, [isReady, navigation, push]);

  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.background } };
  }, [colors, isDark]);
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      onReady={() => setIsReady(true)}
      onStateChange={() => setIsMatchOpen(navigation.getCurrentRoute()?.name === 'Match')}
    >
      <RootStack />
    </NavigationContainer>
  );
}
