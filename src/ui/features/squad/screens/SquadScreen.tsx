import { MemberGate } from '@ui/features/auth/components/MemberGate';
import { Crest } from '@ui/shared/components/Crest';
import { OptionPicker } from '@ui/shared/components/OptionPicker';
import { TabScreen } from '@ui/shared/components/Screen';
import { ListSkeleton } from '@ui/shared/components/Skeleton';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SquadPane } from '../components/SquadPane';
import { useSquadSelection } from '../hooks/useSquadSelection';
import { describeSquadGrade } from '../squadText';

export function SquadScreen(): ReactNode {
  const { t } = useTranslation();
  const { userSquads, userSquad, selectSquad } = useSquadSelection();
  const options = userSquads.map(option => ({
    value: option.id,
    label: option.name,
    description: describeSquadGrade(option),
    leading: <Crest owner={option} />,
  }));
  return (
    <TabScreen
      title={t('common.tabs.Squad')}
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
      <MemberGate
        icon="account-group"
        guestTitle={t('squad.guestTitle')}
        guestMessage={t('squad.guestMessage')}
        skeleton={<ListSkeleton headerHeight={200} />}
      >
        {userSquad && <SquadPane key={userSquad.id} userSquad={userSquad} />}
      </MemberGate>
    </TabScreen>
  );
}
