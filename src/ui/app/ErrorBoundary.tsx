import { ScreenPlaceholder } from '@ui/shared/components/ScreenPlaceholder';
import { Column } from '@ui/shared/components/Stack';
import { lightColors } from '@ui/shared/theme/colors';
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
      <Column fill style={{ backgroundColor: lightColors.background }}>
        <ScreenPlaceholder
          icon="alert-circle-outline"
          title={t('common.failureTitle')}
          message={t('common.failureMessage')}
          action={{ label: t('common.retry'), onPress: () => this.setState({ hasFailed: false }) }}
        />
      </Column>
    );
  }
}
