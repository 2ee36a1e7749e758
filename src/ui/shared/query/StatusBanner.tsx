import { isRefusal } from '@data/api/apiError';
import { selectIsOnline } from '@data/store/connectionSlice';
import { noticeDismissed } from '@data/store/noticesSlice';
import { formatDeviceTime, formatTimestamp } from '@domain/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../components/Banner';
import { useNow } from '../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../hooks/useRuntime';
import { describeErrorCode } from '../i18n/describeError';
import { SPACING } from '../theme/tokens';
import { type QueryState, refetchQueries } from './queryState';

interface StatusBannerProps {
  queries: QueryState[];
}

/** The one banner of a screen: the oldest notice, or else the age of data that could not be refreshed. */
export function StatusBanner({ queries }: StatusBannerProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const nowMs = useNow();
  const notice = useAppSelector(state => state.notices.items[0]);
  const isOnline = useAppSelector(selectIsOnline);

  if (notice) {
    const date = notice.fixtureStartsAt && formatTimestamp(notice.fixtureStartsAt, 'shortDate');
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        message={t(`common.notice.${notice.kind}`, {
          date,
          reason: describeErrorCode(notice.errorCode),
        })}
        action={{ label: t('common.ok'), onPress: () => dispatch(noticeDismissed()) }}
        style={styles.banner}
      />
    );
  }
  const staleTimes = queries
    .filter(query => !isOnline || (query.error !== undefined && !isRefusal(query.error)))
    .flatMap(query => query.fulfilledTimeStamp ?? []);
  if (staleTimes.length === 0) {
    return null;
  }
  const time = formatDeviceTime(Math.min(...staleTimes), nowMs);
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={t(isOnline ? 'common.unreachableSince' : 'common.offlineSince', { time })}
      action={{
        label: t('common.retry'),
        isBusy: queries.some(query => query.isFetching),
        onPress: () => void refetchQueries(queries),
      }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
