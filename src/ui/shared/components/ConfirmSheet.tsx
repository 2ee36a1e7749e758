import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../hooks/useAction';
import { AppText } from './AppText';
import { Banner, ErrorBanner } from './Banner';
import { Button, type ButtonVariant } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  /** Names the consequence. */
  message: string;
  warning?: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: ButtonVariant;
  /** The sheet closes when this succeeds, and shows the error when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  warning,
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirmation = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={variant}
            isBusy={confirmation.isRunning}
            onPress={confirmation.run}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="outline" onPress={onClose} />
        </>
      }
    >
      <ErrorBanner message={confirmation.errorText} />
      {warning && !confirmation.errorText ? (
        <Banner tone="warning" icon="cloud-off-outline" message={warning} />
      ) : null}
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}
