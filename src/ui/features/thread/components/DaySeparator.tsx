import { countDaysUntil } from '@domain/time';
import { describeDate } from '@ui/features/fixtures/fixtureText';
import { Badge } from '@ui/shared/components/Badge';
import { Row } from '@ui/shared/components/Stack';
import { useNow } from '@ui/shared/hooks/useNow';
import { SPACING } from '@ui/shared/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export function DaySeparator({ timestamp }: { timestamp: string }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow();
  const namesByDaysAgo = [t('fixtures.today'), t('thread.yesterday')];
  return (
    <Row justify="center" style={styles.separator}>
      <Badge
        tone="neutral"
        label={namesByDaysAgo[-countDaysUntil(timestamp, nowMs)] ?? describeDate(timestamp, nowMs)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ separator: { paddingTop: SPACING.md } });
