import '@ui/shared/i18n/i18n';

import { loadRuntime, type Runtime } from '@data/runtime';
import type { Services } from '@data/services/services';
import { startWatchers } from '@data/watchers';
import { RefereeEffects } from '@ui/features/referee/components/RefereeEffects';
import { RuntimeContext, useAppSelector } from '@ui/shared/hooks/useRuntime';
import { ThemeProvider } from '@ui/shared/theme/theme';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from './ErrorBoundary';
import { AppNavigation } from './navigation/AppNavigation';
import { UserDataSubscription } from './UserDataSubscription';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ErrorBoundary>
            <RuntimeProvider services={services}>
              <ThemedNavigation />
              <UserDataSubscription />
              <RefereeEffects />
            </RuntimeProvider>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RuntimeProvider({ services, children }: PropsWithChildren<AppProps>): ReactNode {
  const [runtime, setRuntime] = useState<Runtime>();
  const [loadError, setLoadError] = useState<Error>();
  useEffect(() => {
    loadRuntime(services).then(setRuntime, setLoadError);
  }, [services]);
  useEffect(() => runtime && startWatchers(runtime), [runtime]);

  if (loadError) {
    throw loadError;
  }
  return (
    runtime && (
      <RuntimeContext value={runtime}>
        <StoreProvider store={runtime.store}>{children}</StoreProvider>
      </RuntimeContext>
    )
  );
}

function ThemedNavigation(): ReactNode {
  const themeMode = useAppSelector(state => state.preferences.themeMode);
  const textSize = useAppSelector(state => state.preferences.textSize);
  return (
    <ThemeProvider themeMode={themeMode} textSize={textSize}>
      <AppNavigation />
    </ThemeProvider>
  );
}
