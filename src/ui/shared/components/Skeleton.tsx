import { Fragment, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/tokens';
import { Card, ListGroup } from './Card';
import { Column, Row } from './Stack';

interface SkeletonBlockProps {
  height: number;
  width?: ViewStyle['width'];
  radius?: number;
}

export function SkeletonBlock({
  height,
  width = '100%',
  radius = RADIUS.control,
}: SkeletonBlockProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{ height, width, flexShrink: 1, borderRadius: radius, backgroundColor: colors.border }}
    />
  );
}

/** The container of a loading state. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Column gap="md">{children}</Column>
    </View>
  );
}

export function repeatElement(count: number, element: ReactElement): ReactElement[] {
  return Array.from({ length: count }, (_value, index) => (
    <Fragment key={index}>{element}</Fragment>
  ));
}

export function RowsSkeleton(): ReactNode {
  return (
    <ListGroup>
      {repeatElement(
        7,
        <Row gap="md" style={styles.row}>
          <SkeletonBlock height={36} width={36} radius={RADIUS.pill} />
          <Column fill gap="sm">
            <SkeletonBlock height={14} width="60%" />
            <SkeletonBlock height={12} width="30%" />
          </Column>
        </Row>,
      )}
    </ListGroup>
  );
}

/** The loading state of a ListGroup, below a summary card of `headerHeight` if there is one. */
export function ListSkeleton({ headerHeight }: { headerHeight?: number }): ReactNode {
  return (
    <Skeleton>
      {headerHeight !== undefined && <SkeletonBlock height={headerHeight} radius={RADIUS.card} />}
      <RowsSkeleton />
    </Skeleton>
  );
}

/** The loading state of a hero above dated cards. */
export function AgendaSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={240} radius={RADIUS.hero} />
      <SkeletonBlock height={16} width="40%" />
      {repeatElement(
        3,
        <Card>
          <Row gap="md">
            <SkeletonBlock height={58} width={56} />
            <Column fill gap="sm">
              <SkeletonBlock height={16} width="70%" />
              <SkeletonBlock height={14} width="50%" />
            </Column>
          </Row>
          <SkeletonBlock height={TOUCH_TARGET.comfortable} />
        </Card>,
      )}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, paddingHorizontal: SPACING.lg, overflow: 'hidden' },
  row: { padding: SPACING.md },
});
