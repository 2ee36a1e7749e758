import { ScreenPlaceholder } from '@ui/shared/components/ScreenPlaceholder';
import { Column } from '@ui/shared/components/Stack';
import { ThemeProvider, useTheme } from '@ui/shared/theme/theme';
import { t } from 'i18next';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Offers a retry when local storage cannot be read or a screen throws. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <ThemeProvider themeMode="system" textSize="standard">
        <FailureScreen onRetry={() => this.setState({ hasFailed: false })} />
      </ThemeProvider>
    );
  }
}

function FailureScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { colors } = useTheme();

  return (
    <Column fill style={{ backgroundColor: colors.background }}>
      <ScreenPlaceholder
        icon="alert-circle-outline"
        title={t('common.failureTitle')}
        message={t('common.failureMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Column>
  );
}
