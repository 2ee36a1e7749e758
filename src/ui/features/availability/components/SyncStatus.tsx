import { selectIsOnline } from '@data/store/connectionSlice';
import { IconLabel } from '@ui/shared/components/IconLabel';
import { useAppSelector } from '@ui/shared/hooks/useRuntime';
import type { ColorName } from '@ui/shared/theme/colors';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

const DISPLAY_DELAY_MS = 700;

/** The state of a write that is still in the queue. */
export function SyncStatus({ color = 'textSecondary' }: { color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <IconLabel
      icon={isOnline ? 'sync' : 'clock-outline'}
      color={color}
      label={t(isOnline ? 'availability.syncing' : 'availability.waiting')}
    />
  );
}

/** A SyncStatus that waits, so that a quick sync does not move the content below it. */
export function DelayedSyncStatus(): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DISPLAY_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isVisible && <SyncStatus />;
}
