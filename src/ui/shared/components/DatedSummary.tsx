import { formatTimestamp } from '@domain/time';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

interface DatedSummaryProps extends PropsWithChildren {
  timestamp: string;
  title: string;
  subtitle: string;
  /** Badges that follow the title. */
  accessory?: ReactNode;
}

/** A calendar tile beside a title. With large text, the date is a line above the title. */
export function DatedSummary({
  timestamp,
  title,
  subtitle,
  accessory,
  children,
}: DatedSummaryProps): ReactNode {
  const { isLargeText } = useTheme();
  const styles = useStyles();
  return (
    <Row gap="md">
      {!isLargeText && (
        <View style={styles.tile}>
          <AppText variant="caption">{formatTimestamp(timestamp, 'weekday')}</AppText>
          <AppText variant="score">{formatTimestamp(timestamp, 'dayOfMonth')}</AppText>
        </View>
      )}
      <Column fill gap="xs" align="flex-start">
        {isLargeText && (
          <AppText variant="labelSmall" color="primary">
            {formatTimestamp(timestamp, 'shortDate')}
          </AppText>
        )}
        <Row wrap gap="xs" style={styles.titleRow}>
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </Row>
        <AppText variant="caption">{subtitle}</AppText>
        {children}
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  titleRow: { alignSelf: 'stretch' },
  title: { flexGrow: 1 },
  tile: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    minWidth: 56,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.elevated,
  },
}));
