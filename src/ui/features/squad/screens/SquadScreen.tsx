import { MemberGate } from '@ui/features/auth/components/MemberGate';
import { PermissionRow } from '@ui/features/notifications/components/PermissionRow';
import { RefusedPostCard } from '@ui/features/thread/components/RefusedPostCard';
import { ThreadActions } from '@ui/features/thread/components/ThreadActions';
import { ThreadLink } from '@ui/features/thread/components/ThreadLink';
import { ThreadPane } from '@ui/features/thread/components/ThreadPane';
import { AppText } from '@ui/shared/components/AppText';
import { Crest } from '@ui/shared/components/Crest';
import { OptionPicker } from '@ui/shared/components/OptionPicker';
import { TabScreen } from '@ui/shared/components/Screen';
import { ListSkeleton } from '@ui/shared/components/Skeleton';
import { Column, layoutStyles, Row } from '@ui/shared/components/Stack';
import { createStylesHook, useTheme } from '@ui/shared/theme/theme';
import { RADIUS, SPACING } from '@ui/shared/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SquadPane } from '../components/SquadPane';
import { useSquadSelection } from '../hooks/useSquadSelection';
import { describeSquadGrade } from '../squadText';

export function SquadScreen(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useTheme();
  const styles = useStyles();
  const { userSquads, userSquad, fixtureId, selectSquad, selectFixture } = useSquadSelection();
  const options = userSquads.map(option => ({
    value: option.id,
    label: option.name,
    description: describeSquadGrade(option),
    leading: <Crest owner={option} />,
  }));
  const hasThreadPane = isWide && userSquad?.isMember;
  return (
    <TabScreen
      title={t('common.tabs.Squad')}
      isFullWidth={hasThreadPane}
      accessory={
        userSquad && (
          <OptionPicker
            title={t('common.tabs.Squad')}
            options={options}
            value={userSquad.id}
            onChange={selectSquad}
          />
        )
      }
    >
      <RefusedPostCard />
      <MemberGate
        icon="account-group"
        guestTitle={t('squad.guestTitle')}
        guestMessage={t('squad.guestMessage')}
        skeleton={<ListSkeleton headerHeight={200} />}
      >
        {userSquad && (
          <View key={userSquad.id} style={[layoutStyles.fill, layoutStyles.row]}>
            <SquadPane userSquad={userSquad} fixtureId={fixtureId} onSelectFixture={selectFixture}>
              {userSquad.isMember && !hasThreadPane && <ThreadLink squadId={userSquad.id} />}
              <PermissionRow />
            </SquadPane>
            {hasThreadPane && (
              <Column fill style={styles.threadPane}>
                <Row justify="space-between" style={styles.threadHeader}>
                  <AppText variant="heading" role="heading">
                    {t('thread.title')}
                  </AppText>
                  <ThreadActions squadId={userSquad.id} />
                </Row>
                <ThreadPane userSquad={userSquad} />
              </Column>
            )}
          </View>
        )}
      </MemberGate>
    </TabScreen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  threadPane: {
    overflow: 'hidden',
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderColor: colors.border,
  },
  threadHeader: {
    paddingLeft: SPACING.lg,
    padding: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
